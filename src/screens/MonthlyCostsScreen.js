import { QueryView } from "../components/common/QueryView";
import { StackScreen } from "../components/common/StackScreen";
import { MonthCostCard } from "../components/costs/MonthCostCard";
import { MonthlyTotalsCard } from "../components/costs/MonthlyTotalsCard";
import { useCostOverview } from "../hooks/useCostOverview";

export const MonthlyCostsScreen = ({ route }) => {
  const overviewQuery = useCostOverview(route.params.carId);
  const months = overviewQuery.data?.months ?? [];

  return (
    <StackScreen title="Month by month">
      <QueryView query={overviewQuery}>
        {() => (
          <>
            {months.length > 1 ? <MonthlyTotalsCard months={months} /> : null}
            {[...months].reverse().map((month, index) => (
              <MonthCostCard
                key={month.monthStart}
                month={month}
                isCurrent={index === 0}
              />
            ))}
          </>
        )}
      </QueryView>
    </StackScreen>
  );
};
