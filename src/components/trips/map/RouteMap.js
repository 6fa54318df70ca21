import { useOnlineMaps } from "../../../hooks/useOnlineMaps";
import { RouteDrawing } from "./RouteDrawing";
import { StreetMap } from "./StreetMap";

// A pin extends upwards from its position.
const DEFAULT_INSETS = { top: 24, bottom: 0 };

/**
 * Fills its parent with the route of a trip `detail`: on the street map when
 * that is available, else as a drawing. `insets` are the heights that other
 * views cover. Pins respond to taps only when `isInteractive`.
 */
export const RouteMap = ({
  detail,
  insets = DEFAULT_INSETS,
  isInteractive = false,
}) => {
  const { maps } = useOnlineMaps();
  const mapProps = { detail, insets, isInteractive };
  return maps ? (
    <StreetMap maps={maps} {...mapProps} />
  ) : (
    <RouteDrawing {...mapProps} />
  );
};
