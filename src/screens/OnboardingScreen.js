import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { AppText } from "../components/common/AppText";
import { Button } from "../components/common/Button";
import { ListRow } from "../components/common/ListRow";
import { ScreenFrame } from "../components/common/ScreenFrame";
import { AppIdentity } from "../components/onboarding/AppIdentity";
import { PermissionRow } from "../components/onboarding/PermissionRow";
import { CARD_GAP, GUTTER, RADII } from "../constants/layout";
import { INDEPENDENCE_MESSAGE } from "../constants/messages";
import { usePalette } from "../contexts/PaletteContext";
import { useUpdatePreferences } from "../hooks/useUpdatePreferences";

export const OnboardingScreen = ({ navigation }) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const updatePreferences = useUpdatePreferences();
  const sheetStyle = {
    backgroundColor: palette.card,
    paddingBottom: Math.max(insets.bottom, GUTTER),
  };

  const completeOnboarding = (nextRouteName) => {
    updatePreferences.mutate({ hasCompletedOnboarding: true });
    navigation.reset({
      index: 1,
      routes: [{ name: "Tabs" }, { name: nextRouteName }],
    });
  };

  return (
    <ScreenFrame isScrollable={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <AppIdentity caption="Hybrid driving coach" />
        <AppText isCentered style={styles.pitch}>
          Burn less gas. No account, no ads, and your data stays on your phone.
        </AppText>
        <ListRow
          icon="car-hatchback"
          tone="success"
          title="Toyota and Lexus hybrids"
          subtitle="Prius, Camry, RAV4, ES, RX and more. No plug-ins."
          onPress={() => navigation.navigate("CompatibleCars")}
        />
        <PermissionRow name="bluetooth" />
        <PermissionRow name="location" />
        <AppText variant="caption" isCentered>
          {INDEPENDENCE_MESSAGE}
        </AppText>
      </ScrollView>
      <View style={[styles.sheet, sheetStyle]}>
        <Button
          label="I have an adapter"
          onPress={() => completeOnboarding("Pairing")}
        />
        <Button
          variant="outline"
          label="No adapter"
          onPress={() => completeOnboarding("AdapterGuide")}
        />
      </View>
    </ScreenFrame>
  );
};

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    justifyContent: "center",
    gap: CARD_GAP,
    padding: GUTTER,
  },
  pitch: { paddingHorizontal: 8, paddingBottom: 4 },
  sheet: {
    gap: 10,
    paddingHorizontal: 28,
    paddingTop: 20,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    boxShadow: "0 -4px 16px #0000001A",
  },
});
