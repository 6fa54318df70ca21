import { useController } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import {
  MAX_PLACE_RADIUS_M,
  MIN_PLACE_RADIUS_M,
} from "../../services/places/placeEditing";
import { AppText } from "../common/AppText";
import { FieldFrame } from "../common/FieldFrame";
import { IconButton } from "../common/IconButton";
import { ProgressBar } from "../common/ProgressBar";
import { Row } from "../common/Row";
import { formatRadius } from "./radiusText";

const RADIUS_STEP_M = 25;

/** A stepper for the form field "radiusM". */
export const RadiusField = () => {
  const formatter = useFormatter();
  const {
    field: { value: radiusM, onChange },
  } = useController({ name: "radiusM" });

  return (
    <FieldFrame
      label="Radius"
      hint="Make it wide enough to cover anywhere you park."
    >
      <Row>
        <IconButton
          icon="minus-circle-outline"
          label="Smaller radius"
          isDisabled={radiusM <= MIN_PLACE_RADIUS_M}
          onPress={() =>
            onChange(Math.max(radiusM - RADIUS_STEP_M, MIN_PLACE_RADIUS_M))
          }
        />
        <View aria-live="polite" style={styles.value}>
          <AppText variant="section" isCentered>
            {formatRadius(formatter, radiusM)}
          </AppText>
          <ProgressBar progress={radiusM / MAX_PLACE_RADIUS_M} label="Radius" />
        </View>
        <IconButton
          icon="plus-circle-outline"
          label="Larger radius"
          isDisabled={radiusM >= MAX_PLACE_RADIUS_M}
          onPress={() =>
            onChange(Math.min(radiusM + RADIUS_STEP_M, MAX_PLACE_RADIUS_M))
          }
        />
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  value: { flex: 1, gap: 6 },
});
