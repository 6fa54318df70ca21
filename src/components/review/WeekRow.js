import { useNavigation } from "@react-navigation/native";
import { useFormatter } from "../../hooks/useFormatter";
import { ListRow } from "../common/ListRow";
import { describeWeekTotals, formatWeekRange } from "./reviewText";

export const WeekRow = ({ review }) => {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { carId, weekStart, isInProgress } = review;
  return (
    <ListRow
      title={isInProgress ? "This week so far" : formatWeekRange(weekStart)}
      subtitle={describeWeekTotals(review, formatter)}
      value={formatter.formatEconomy(review)}
      onPress={() => navigation.navigate("WeeklyReview", { carId, weekStart })}
    />
  );
};
