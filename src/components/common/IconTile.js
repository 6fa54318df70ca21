import { StyleSheet } from "react-native";
import { AppText } from "./AppText";
import { Card } from "./Card";
import { TintedIcon } from "./TintedIcon";

/** A centred icon, value and label. Tiles share a `<Row alignItems="stretch">` equally. */
export const IconTile = ({
  icon,
  tone,
  value,
  valueVariant = "value",
  label,
  onPress,
}) => (
  <Card
    accessible
    aria-label={`${label}: ${value}`}
    onPress={onPress}
    style={styles.tile}
  >
    <TintedIcon name={icon} tone={tone} />
    <AppText variant={valueVariant} isCentered style={styles.value}>
      {value}
    </AppText>
    <AppText
      variant="secondary"
      isCentered
      numberOfLines={1}
      adjustsFontSizeToFit
    >
      {label}
    </AppText>
  </Card>
);

const styles = StyleSheet.create({
  tile: { flex: 1, alignItems: "center", gap: 2, paddingHorizontal: 6 },
  // The automatic margin aligns the labels of tiles whose values differ in size.
  value: { marginVertical: "auto", paddingTop: 8 },
});
