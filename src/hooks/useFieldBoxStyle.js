import { RADII } from "../constants/layout";
import { usePalette } from "../contexts/PaletteContext";

/** Returns the style of the filled box around a form control. */
export const useFieldBoxStyle = (hasError) => {
  const palette = usePalette();
  return {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
    borderRadius: RADII.row,
    borderWidth: 1,
    borderColor: hasError ? palette.error : palette.track,
    backgroundColor: palette.field,
  };
};
