import { SelectedCarView } from "../components/common/SelectedCarView";
import { StackScreen } from "../components/common/StackScreen";
import { WearPartView } from "../components/maintenance/WearPartView";

export const WearPartScreen = ({ route }) => (
  <StackScreen title="Part">
    <SelectedCarView>
      {(car) => <WearPartView car={car} partId={route.params.partId} />}
    </SelectedCarView>
  </StackScreen>
);
