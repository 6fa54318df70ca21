import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { BarChart, LineChart } from "react-native-chart-kit/v2";
import { Circle, Rect } from "react-native-svg";
import { FONT_FAMILIES } from "../../constants/typography";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";

const CHART_HEIGHT = 220;
const AREA_FILL = { fromOpacity: 0.22, toOpacity: 0 };

const buildChartTheme = (palette) => ({
  background: "transparent",
  plotBackground: "transparent",
  grid: palette.border,
  axis: palette.track,
  text: palette.text,
  mutedText: palette.secondaryText,
  series: [palette.primary],
  typography: {
    fontFamily: FONT_FAMILIES.regular,
    axisLabelSize: 12,
    legendLabelSize: 12,
  },
});

/**
 * A react-native-chart-kit chart of `type` "line" or "bar" that fills the
 * width of its parent. `unitLabel` captions the y axis, and `description` is
 * read by screen readers in place of the drawing. `getPointTone(row, seriesKey)`
 * may return a palette key, such as "error" past a limit, to mark a point or bar.
 * Other props (`data`, `xKey`, `yKey`, `series`, `referenceLines`, `yDomain`,
 * `formatXLabel`, `formatYLabel`, `legend`, `area`) go to the library.
 */
export const TrendChart = ({
  type = "line",
  unitLabel,
  description,
  getPointTone,
  ...chartProps
}) => {
  const palette = usePalette();
  const [width, setWidth] = useState(null);

  const getMarkColor = ({ dataIndex, seriesKey }) =>
    palette[getPointTone?.(chartProps.data[dataIndex], seriesKey)];

  const renderDot = (dot) => {
    const markColor = getMarkColor(dot);
    return (
      <Circle
        cx={dot.x}
        cy={dot.y}
        r={markColor ? 5 : 3}
        fill={markColor ?? dot.color}
      />
    );
  };

  const renderBar = ({ bar, fill }) => (
    <Rect
      x={bar.x}
      y={bar.y}
      width={bar.width}
      height={bar.height}
      rx={3}
      fill={getMarkColor(bar) ?? fill}
    />
  );

  const sharedProps = {
    width,
    height: CHART_HEIGHT,
    theme: buildChartTheme(palette),
    showHorizontalGridLines: true,
    ...chartProps,
  };
  const chart =
    type === "bar" ? (
      <BarChart renderBar={renderBar} {...sharedProps} />
    ) : (
      <LineChart
        renderDot={renderDot}
        labelStrategy="skip"
        areaFill={AREA_FILL}
        {...sharedProps}
        series={(chartProps.series ?? [{ yKey: chartProps.yKey }]).map(
          (series) => ({ strokeWidth: 2, ...series }),
        )}
      />
    );

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      style={styles.container}
    >
      <AppText variant="caption">{unitLabel}</AppText>
      <View
        aria-hidden
        style={styles.plot}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      >
        {width ? chart : null}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { alignSelf: "stretch" },
  plot: { height: CHART_HEIGHT, pointerEvents: "none" },
});
