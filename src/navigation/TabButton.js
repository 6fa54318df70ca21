import { StyleSheet, View } from "react-native";
import { AppText } from "../components/common/AppText";
import { Icon } from "../components/common/Icon";
import { Touchable } from "../components/common/Touchable";
import { FONT_FAMILIES } from "../constants/typography";
import { usePalette } from "../contexts/PaletteContext";
import { formatCount } from "../utils/numberFormat";

const TAB_ICONS = {
  Drive: "speedometer",
  Trips: "map-marker-path",
  Review: "chart-box",
  Car: "car",
  Costs: "wallet",
};

export const TabButton = ({ name, badgeCount, isSelected, onPress }) => {
  const palette = usePalette();
  const color = isSelected ? "primaryText" : "secondaryText";

  return (
    <Touchable
      role="tab"
      aria-selected={isSelected}
      aria-label={
        badgeCount ? `${name}, ${formatCount(badgeCount, "service")} due` : name
      }
      onPress={onPress}
      style={styles.tab}
    >
      <Icon name={TAB_ICONS[name]} color={color} />
      <AppText
        variant="caption"
        color={color}
        maxFontSizeMultiplier={1.2}
        style={isSelected && styles.selectedLabel}
      >
        {name}
      </AppText>
      {badgeCount ? (
        <View style={[styles.badge, { backgroundColor: palette.errorFill }]}>
          <AppText variant="caption" color="onFill" allowFontScaling={false}>
            {badgeCount}
          </AppText>
        </View>
      ) : null}
    </Touchable>
  );
};

const styles = StyleSheet.create({
  tab: { flex: 1, alignItems: "center", justifyContent: "center", gap: 2 },
  selectedLabel: { fontFamily: FONT_FAMILIES.semibold },
  badge: {
    position: "absolute",
    top: 5,
    left: "56%",
    minWidth: 18,
    height: 18,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 4,
    borderRadius: 9,
  },
});
