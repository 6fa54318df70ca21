import { ActivityIndicator, StyleSheet, View } from "react-native";
import { usePalette } from "../../contexts/PaletteContext";
import { AppText } from "./AppText";

export const LoadingState = ({ message }) => {
  const palette = usePalette();
  return (
    <View style={styles.container}>
      <View accessible aria-label="Loading">
        <ActivityIndicator size="large" color={palette.primary} />
      </View>
      {message ? (
        <AppText color="secondaryText" isCentered>
          {message}
        </AppText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: 16,
    padding: 24,
  },
});
