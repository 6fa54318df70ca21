import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { CARD_GAP, GUTTER, TAB_BAR } from "../constants/layout";

export const useTabBarBottomMargin = () =>
  Math.max(useSafeAreaInsets().bottom, TAB_BAR.minBottomMargin);

/** Returns the `contentContainerStyle` that keeps a list clear of the tab bar and the home bar. */
export const useContentStyle = () => {
  const isInsideTabs = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomMargin = useTabBarBottomMargin();
  return {
    flexGrow: 1,
    gap: CARD_GAP,
    paddingHorizontal: GUTTER,
    paddingTop: 4,
    paddingBottom:
      bottomMargin + CARD_GAP + (isInsideTabs ? TAB_BAR.height : 0),
  };
};
