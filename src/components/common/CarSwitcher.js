import { useState } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../constants/layout";
import { usePalette } from "../../contexts/PaletteContext";
import { useSelectedCar } from "../../hooks/useSelectedCar";
import { AppText } from "./AppText";
import { CarSwitcherModal } from "./CarSwitcherModal";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export const CarSwitcher = () => {
  const palette = usePalette();
  const { data: selectedCar } = useSelectedCar();
  const [isOpen, setIsOpen] = useState(false);
  if (!selectedCar) return null;

  return (
    <>
      <Touchable
        aria-label={`Switch car, ${selectedCar.nickname} selected`}
        onPress={() => setIsOpen(true)}
        style={[
          styles.chip,
          { borderColor: palette.primary, backgroundColor: palette.card },
        ]}
      >
        <AppText
          variant="label"
          numberOfLines={1}
          maxFontSizeMultiplier={1.4}
          style={styles.nickname}
        >
          {selectedCar.nickname}
        </AppText>
        <Icon name="chevron-down" size={18} />
      </Touchable>
      {isOpen ? (
        <CarSwitcherModal
          selectedCarId={selectedCar.id}
          onClose={() => setIsOpen(false)}
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    flexShrink: 1,
    gap: 4,
    paddingLeft: 14,
    paddingRight: 8,
    borderRadius: RADII.row,
    borderWidth: 1.5,
  },
  nickname: { flexShrink: 1 },
});
