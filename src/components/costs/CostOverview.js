import { useNavigation } from "@react-navigation/native";
import { useFormatter } from "../../hooks/useFormatter";
import { ListRow } from "../common/ListRow";
import { SectionHeader } from "../common/SectionHeader";
import { CostPerMileCard } from "./CostPerMileCard";
import { describeMonthlyChange, getDistanceUnitName } from "./costText";
import { ExpenseActions } from "./ExpenseActions";
import { ForecastCard } from "./ForecastCard";
import { TrueCostCard } from "./TrueCostCard";

const getChangeIconProps = (differenceMinor = 0) => {
  if (differenceMinor > 0) return { icon: "trending-up", tone: "warning" };
  if (differenceMinor < 0) return { icon: "trending-down", tone: "success" };
  return { icon: "calendar-month", tone: "primary" };
};

export const CostOverview = ({ carId, overview, onAddExpense }) => {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { trackedMonths, averageMonth, monthlyChange, forecast } = overview;

  return (
    <>
      <TrueCostCard averageMonth={averageMonth} months={trackedMonths} />
      <ExpenseActions onAddExpense={onAddExpense} />
      <ListRow
        {...getChangeIconProps(monthlyChange?.differenceMinor)}
        title="Month by month"
        subtitle={
          monthlyChange && describeMonthlyChange(monthlyChange, formatter)
        }
        onPress={() => navigation.navigate("MonthlyCosts", { carId })}
      />
      <SectionHeader title={`Cost per ${getDistanceUnitName(formatter)}`} />
      <CostPerMileCard averageMonth={averageMonth} months={trackedMonths} />
      <SectionHeader title="12-month forecast" />
      <ForecastCard forecast={forecast} />
    </>
  );
};
