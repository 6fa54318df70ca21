import { useState } from "react";
import { Pressable, StyleSheet, View } from "react-native";
import { SheetModal } from "../../src/components/common/SheetModal";
import { PaletteProvider } from "../../src/contexts/PaletteContext";
import { PhoneControls } from "./PhoneControls";
import { SampleHistoryButton } from "./SampleHistoryButton";
import { SimulationControls } from "./SimulationControls";

export const DevPanel = ({ platform, simulation, onRemountApp }) => {
  const [isOpen, setIsOpen] = useState(false);
  const closePanel = () => setIsOpen(false);
  return (
    <PaletteProvider>
      <Pressable
        role="button"
        aria-label="Open dev panel"
        onPress={() => setIsOpen(true)}
        style={styles.handle}
      >
        <View style={styles.handleBar} />
      </Pressable>
      {isOpen ? (
        <SheetModal title="Dev panel" onClose={closePanel}>
          <SampleHistoryButton
            platform={platform}
            onLoaded={closePanel}
            onSkipOnboarding={onRemountApp}
          />
          <SimulationControls simulation={simulation} />
          <PhoneControls platform={platform} />
        </SheetModal>
      ) : null}
    </PaletteProvider>
  );
};

const styles = StyleSheet.create({
  // Narrower than the screens' gutter, so that it covers no control.
  handle: { position: "absolute", top: "45%", left: 0, width: 14, height: 64 },
  handleBar: {
    flex: 1,
    width: 5,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: "#8E8E9399",
  },
});
