import { BatteryHealthView } from "../components/car/BatteryHealthView";
import { SelectedCarView } from "../components/common/SelectedCarView";
import { StackScreen } from "../components/common/StackScreen";

export const BatteryHealthScreen = () => (
  <StackScreen title="Battery health">
    <SelectedCarView>
      {(car) => <BatteryHealthView car={car} />}
    </SelectedCarView>
  </StackScreen>
);
