import { View } from "react-native";
import Svg, { Path, Polyline } from "react-native-svg";
import { usePalette } from "../../../contexts/PaletteContext";
import { buildRouteSegments } from "../../../services/trips/mapFeatures";
import { getRouteStyle } from "./mapContent";

const GRID_SPACING = 32;
const OUTLINE_WIDTH = 12;
const LINE_PROPS = { fill: "none", strokeLinejoin: "round" };

const buildGridPath = ({ width, height }) => {
  const commands = [];
  for (let x = GRID_SPACING / 2; x < width; x += GRID_SPACING) {
    commands.push(`M${x} 0V${height}`);
  }
  for (let y = GRID_SPACING / 2; y < height; y += GRID_SPACING) {
    commands.push(`M0 ${y}H${width}`);
  }
  return commands.join("");
};

/** An SVG of `size` with `routePoints` over a faint grid. */
export const RouteLines = ({ routePoints, size, projectPosition }) => {
  const palette = usePalette();
  const formatPoints = (points) =>
    points
      .map(projectPosition)
      .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
      .join(" ");

  return (
    <View accessible role="img" aria-label="Drawing of the route">
      <Svg {...size}>
        <Path d={buildGridPath(size)} stroke={palette.track} strokeWidth={1} />
        <Polyline
          {...LINE_PROPS}
          points={formatPoints(routePoints)}
          stroke={palette.card}
          strokeWidth={OUTLINE_WIDTH}
        />
        {buildRouteSegments(routePoints).map(({ engineOn, points }, index) => (
          <Polyline
            key={index}
            {...LINE_PROPS}
            points={formatPoints(points)}
            stroke={palette[getRouteStyle(engineOn).tone]}
            strokeWidth={getRouteStyle(engineOn).width}
          />
        ))}
      </Svg>
    </View>
  );
};
