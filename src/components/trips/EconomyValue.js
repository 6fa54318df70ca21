import { useFormatter } from "../../hooks/useFormatter";
import { AppText } from "../common/AppText";
import { Row } from "../common/Row";

/** The economy of `totals`, a `{ mpg, fuelGal }`, as the large figure of a hero card. */
export const EconomyValue = ({ totals }) => {
  const formatter = useFormatter();
  const economyText = formatter.formatEconomy(totals);
  if (totals.mpg === null)
    return <AppText variant="welcome">{economyText}</AppText>;
  return (
    <Row accessible aria-label={economyText} gap={6} alignItems="baseline">
      <AppText variant="score">
        {formatter.formatValue("economyMpg", totals.mpg)}
      </AppText>
      <AppText variant="section" color="secondaryText">
        {formatter.getUnitLabel("economyMpg")}
      </AppText>
    </Row>
  );
};
