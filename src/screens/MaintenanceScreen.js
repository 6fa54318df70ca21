import { SelectedCarView } from "../components/common/SelectedCarView";
import { StackScreen } from "../components/common/StackScreen";
import { MaintenanceView } from "../components/maintenance/MaintenanceView";

export const MaintenanceScreen = () => (
  <StackScreen title="Maintenance">
    <SelectedCarView>{(car) => <MaintenanceView car={car} />}</SelectedCarView>
  </StackScreen>
);
