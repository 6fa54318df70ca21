import { ScrollView } from "react-native";
import { useContentStyle } from "../../hooks/useContentStyle";
import { useCostOverview } from "../../hooks/useCostOverview";
import { EmptyState } from "../common/EmptyState";
import { QueryView } from "../common/QueryView";
import { CostViews } from "./CostViews";

export const CarCosts = ({ carId, onOpenExpense }) => {
  const overviewQuery = useCostOverview(carId);
  const contentStyle = useContentStyle();

  return (
    <QueryView query={overviewQuery}>
      {(overview) =>
        overview ? (
          <CostViews
            carId={carId}
            overview={overview}
            onOpenExpense={onOpenExpense}
          />
        ) : (
          <ScrollView contentContainerStyle={contentStyle}>
            <EmptyState
              icon="wallet-outline"
              title="No costs yet"
              message="Add fuel, insurance, service and tax to see what your car really costs, and what next year will."
              actionLabel="Add expense"
              onAction={() => onOpenExpense({ carId })}
            />
          </ScrollView>
        )
      }
    </QueryView>
  );
};
