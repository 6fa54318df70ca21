import { useState } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { AppText } from "../common/AppText";
import { Card } from "../common/Card";
import { SegmentedControl } from "../common/SegmentedControl";
import { TrendChart } from "../common/TrendChart";
import { EconomyChart } from "./EconomyChart";

const MEASURES = [
  { value: "mpg", label: "Economy", quantity: "economyMpg" },
  { value: "costMinor", label: "Cost", quantity: "moneyMinor" },
  { value: "distanceMi", label: "Distance", quantity: "distanceMi" },
];

/** Charts one measure of `history`, the monthly totals with the oldest first. */
export const MonthHistoryCard = ({ history }) => {
  const formatter = useFormatter();
  const [field, setField] = useState("mpg");
  const { label, quantity } = MEASURES.find(({ value }) => value === field);

  const rows = history
    .filter((totals) => totals[field] !== null)
    .map((totals) => ({
      month: formatCalendarDate(totals.monthStart, "MMM"),
      value: formatter.convertToDisplay(quantity, totals[field]),
      valueText: formatter.formatQuantity(quantity, totals[field]),
    }));
  const rowTexts = rows.map(({ month, valueText }) => `${month} ${valueText}`);

  const chartProps = {
    data: rows,
    xKey: "month",
    yKey: "value",
    description: `${label} by month: ${rowTexts.join(", ")}`,
  };
  const chart =
    field === "mpg" ? (
      <EconomyChart
        periodName="month"
        getPointTone={(row) => (row === rows.at(-1) ? "primary" : null)}
        {...chartProps}
      />
    ) : (
      <TrendChart
        type="bar"
        unitLabel={`${formatter.getUnitLabel(quantity)} by month`}
        {...chartProps}
      />
    );

  return (
    <Card>
      <SegmentedControl
        label="Chart"
        options={MEASURES}
        value={field}
        onChange={setField}
      />
      {rows.length > 1 ? (
        chart
      ) : (
        <AppText variant="secondary">
          The chart appears once there is an earlier month to compare with.
        </AppText>
      )}
    </Card>
  );
};
