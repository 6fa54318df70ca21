import { useState } from "react";
import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { Card } from "../common/Card";
import { ChoiceChips } from "../common/ChoiceChips";
import { Notice } from "../common/Notice";
import { TrendChart } from "../common/TrendChart";

const MEASURES = [
  { value: "mpg", label: "Economy", quantity: "economyMpg", type: "line" },
  { value: "costMinor", label: "Cost", quantity: "moneyMinor", type: "bar" },
  {
    value: "distanceMi",
    label: "Distance",
    quantity: "distanceMi",
    type: "bar",
  },
];

/** Charts the monthly sums in `history`, oldest first, and highlights the last one. */
export const MonthHistoryCard = ({ history }) => {
  const formatter = useFormatter();
  const [field, setField] = useState("mpg");
  if (history.length < 2) {
    return (
      <Notice message="There are no trips in the year before this month to compare it with." />
    );
  }

  const { label, quantity, type } = MEASURES.find(
    ({ value }) => value === field,
  );
  const rows = history.map((sums) => ({
    month: formatCalendarDate(sums.monthStart, "MMM"),
    value: formatter.convertToDisplay(quantity, sums[field]),
    valueText: formatter.formatQuantity(quantity, sums[field]),
  }));
  const rowTexts = rows.map(({ month, valueText }) => `${month} ${valueText}`);

  return (
    <Card>
      <ChoiceChips
        label="Chart"
        options={MEASURES}
        value={field}
        onChange={setField}
      />
      <TrendChart
        type={type}
        data={rows}
        xKey="month"
        yKey="value"
        yDomain={{ includeZero: type === "bar", nice: true }}
        getPointTone={(row) => (row === rows.at(-1) ? "text" : null)}
        unitLabel={formatter.getUnitLabel(quantity)}
        description={`${label} by month: ${rowTexts.join(", ")}`}
      />
    </Card>
  );
};
