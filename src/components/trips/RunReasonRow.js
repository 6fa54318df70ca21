import { StyleSheet } from "react-native";
import { LOSS_CAUSES } from "../../constants/lossCauses";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { Row } from "../common/Row";
import { TintedIcon } from "../common/TintedIcon";
import { formatFuelAmount } from "./tripText";

const ICONS_BY_CAUSE = {
  ...Object.fromEntries(LOSS_CAUSES.map(({ key, icon }) => [key, icon])),
  distance: "map-marker-distance",
  driving: "traffic-light-outline",
};

const LABELS_BY_CAUSE = {
  warmup: { more: "Colder start", less: "Warmer start" },
  cold: { more: "Colder weather", less: "Milder weather" },
  ac: { more: "More A/C", less: "Less A/C" },
  braking: { more: "Harder braking", less: "Gentler braking" },
  speed: { more: "Higher speed", less: "Lower speed" },
  distance: { more: "Longer way", less: "Shorter way" },
  driving: { more: "Pedal and traffic", less: "Pedal and traffic" },
};

/** One reason for a run's difference in fuel: "Colder start: 0.02 gal more". */
export const RunReasonRow = ({ cause, differenceGal }) => {
  const formatter = useFormatter();
  const direction = differenceGal > 0 ? "more" : "less";
  const tone = differenceGal > 0 ? "warning" : "success";

  return (
    <Row>
      <TintedIcon name={ICONS_BY_CAUSE[cause]} tone={tone} size={18} />
      <AppText style={styles.text}>
        {`${LABELS_BY_CAUSE[cause][direction]}: `}
        <AppText variant="strong" color={`${tone}Text`}>
          {`${formatFuelAmount(formatter, differenceGal)} ${direction}`}
        </AppText>
      </AppText>
    </Row>
  );
};

const styles = StyleSheet.create({
  text: { flex: 1 },
});
