import { useFormatter } from "../../hooks/useFormatter";
import { formatCalendarDate } from "../../utils/calendarDates";
import { formatNumber } from "../../utils/numberFormat";
import { Card } from "../common/Card";
import { TrendChart } from "../common/TrendChart";

export const MonthlyTotalsCard = ({ months }) => {
  const formatter = useFormatter();
  return (
    <Card>
      <TrendChart
        type="bar"
        data={months.map(({ monthStart, totalMinor }) => ({
          month: formatCalendarDate(monthStart, "MMM"),
          total: formatter.convertToDisplay("moneyMinor", totalMinor),
        }))}
        xKey="month"
        yKey="total"
        formatYLabel={(total) => formatNumber(total, 2, 0)}
        unitLabel={`${formatter.getUnitLabel("moneyMinor")} by month`}
        description="Bar chart of the monthly costs listed below"
      />
    </Card>
  );
};
