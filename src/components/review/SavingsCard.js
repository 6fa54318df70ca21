import { StyleSheet } from "react-native";
import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { describeSavedFuel } from "../trips/tripText";

/** The fuel and money saved in a period, or the extra gas. `formatOptions` go to the formatter. */
export const SavingsCard = ({ title, savings, formatOptions }) => {
  const formatter = useFormatter();

  const isExtra = savings.gallonsSaved < 0;
  const moneyText = formatter.formatQuantity(
    "moneyMinor",
    Math.abs(savings.moneySavedMinor),
    formatOptions,
  );
  const fuelText = describeSavedFuel(
    formatter,
    savings.gallonsSaved,
    formatOptions,
  );

  return (
    <Card
      accessible
      aria-label={`${title}: ${moneyText}, ${fuelText}`}
      style={styles.card}
    >
      <AppText variant="label" color="secondaryText">
        {title}
      </AppText>
      <AppText
        variant="value"
        color={isExtra ? "warningText" : "successText"}
        numberOfLines={1}
        adjustsFontSizeToFit
      >
        {moneyText}
      </AppText>
      <AppText variant="secondary" color="text">
        {fuelText}
      </AppText>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1, gap: 2 },
});
