import { StyleSheet, View } from "react-native";
import { LOSS_CAUSES } from "../../constants/lossCauses";
import { useFormatter } from "../../hooks/useFormatter";
import { NOT_REPORTED_TEXT } from "../car/carText";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { Notice } from "../common/Notice";
import { Row } from "../common/Row";
import { TintedIcon } from "../common/TintedIcon";
import { formatFuelAmount } from "../trips/tripText";
import { LabeledBar } from "./LabeledBar";

/** The ranked `causes` of a review, with a tip against the largest. */
export const LossCausesCard = ({ causes }) => {
  const formatter = useFormatter();
  const losses = causes.map(({ cause, gallons }) => ({
    ...LOSS_CAUSES.find(({ key }) => key === cause),
    gallons,
  }));
  const largestLoss = losses.find(({ gallons }) => gallons > 0);

  return (
    <Card style={styles.card}>
      {losses.map(({ key, name, icon, gallons }) => (
        <Row key={key}>
          <TintedIcon
            name={icon}
            size={20}
            tone={gallons > 0 ? "warning" : "secondary"}
          />
          <View style={styles.details}>
            {gallons > 0 ? (
              <LabeledBar
                label={name}
                value={formatFuelAmount(formatter, gallons)}
                progress={gallons / largestLoss.gallons}
                tone="warning"
              />
            ) : (
              <>
                <AppText>{name}</AppText>
                <AppText variant="secondary">
                  {gallons === null ? NOT_REPORTED_TEXT : "No gas lost"}
                </AppText>
              </>
            )}
          </View>
        </Row>
      ))}
      {largestLoss ? (
        <Notice icon="lightbulb-on-outline" message={largestLoss.tip} />
      ) : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: 16 },
  details: { flex: 1 },
});
