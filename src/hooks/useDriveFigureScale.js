import { useWindowDimensions } from "react-native";

// Drive's base sizes fill a window of this height.
const BASE_WINDOW_HEIGHT = 640;
// Above this, "100%" no longer fits a tile on a 360 px screen.
const MAX_SCALE = 1.35;

/** Returns the factor by which Drive enlarges its figures on a tall screen. */
export const useDriveFigureScale = () =>
  Math.min(
    Math.max(useWindowDimensions().height / BASE_WINDOW_HEIGHT, 1),
    MAX_SCALE,
  );
