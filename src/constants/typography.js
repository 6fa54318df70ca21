import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";

export const FONT_FAMILIES = {
  regular: "Inter-Regular",
  semibold: "Inter-SemiBold",
  bold: "Inter-Bold",
};

export const FONT_ASSETS = {
  [FONT_FAMILIES.regular]: Inter_400Regular,
  [FONT_FAMILIES.semibold]: Inter_600SemiBold,
  [FONT_FAMILIES.bold]: Inter_700Bold,
};

const { regular, semibold, bold } = FONT_FAMILIES;
const TABULAR_FIGURES = { fontVariant: ["tabular-nums"] };

export const TEXT_VARIANTS = {
  score: { fontFamily: bold, fontSize: 48, lineHeight: 56, ...TABULAR_FIGURES },
  welcome: { fontFamily: bold, fontSize: 28, lineHeight: 34 },
  title: { fontFamily: bold, fontSize: 24, lineHeight: 30 },
  value: { fontFamily: bold, fontSize: 24, lineHeight: 30, ...TABULAR_FIGURES },
  section: { fontFamily: semibold, fontSize: 20, lineHeight: 26 },
  strong: { fontFamily: semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: regular, fontSize: 12, lineHeight: 16 },
};
