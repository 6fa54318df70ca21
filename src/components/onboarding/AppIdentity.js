import { StyleSheet, View } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "../common/AppText";
import { Icon } from "../common/Icon";

/** The app's mark and name above `caption`. */
export const AppIdentity = ({ caption }) => {
  const palette = usePalette();
  return (
    <View style={styles.identity}>
      <View style={[styles.mark, { backgroundColor: palette.primary }]}>
        <Icon name="feather" size={40} color="onFill" />
      </View>
      <AppText variant="welcome" role="heading">
        Feathermile
      </AppText>
      <AppText color="secondaryText">{caption}</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  identity: { alignItems: "center" },
  mark: { padding: 12, marginBottom: 10, borderRadius: RADII.tile },
});
