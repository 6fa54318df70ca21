import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";
import { Touchable } from "../common/Touchable";

export const PlacesLink = () => {
  const navigation = useNavigation();
  const palette = usePalette();
  return (
    <Touchable
      onPress={() => navigation.navigate("Places")}
      style={[styles.link, { backgroundColor: palette.field }]}
    >
      <Icon name="map-marker-radius-outline" size={20} />
      <AppText variant="label" style={styles.label}>
        Places and regular trips
      </AppText>
      <Icon name="chevron-right" size={20} color="secondary" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: 16,
    borderRadius: RADII.row,
  },
  label: { flex: 1 },
});
