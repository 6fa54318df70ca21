import { createContext, useContext } from "react";
import { useColorScheme } from "react-native";
import { DARK_PALETTE, LIGHT_PALETTE } from "../constants/palettes";

const PaletteContext = createContext(LIGHT_PALETTE);

export const PaletteProvider = ({ children }) => {
  const palette = useColorScheme() === "dark" ? DARK_PALETTE : LIGHT_PALETTE;
  return <PaletteContext value={palette}>{children}</PaletteContext>;
};

export const usePalette = () => useContext(PaletteContext);
