import { ConditionView } from "../components/car/ConditionView";
import { SelectedCarView } from "../components/common/SelectedCarView";
import { StackScreen } from "../components/common/StackScreen";

export const ConditionScreen = () => (
  <StackScreen title="Condition">
    <SelectedCarView>{(car) => <ConditionView car={car} />}</SelectedCarView>
  </StackScreen>
);
