import { SelectedCarView } from "../components/car/SelectedCarView";
import { StackScreen } from "../components/common/StackScreen";
import { MaintenanceView } from "../components/maintenance/MaintenanceView";

export const MaintenanceScreen = () => (
  <StackScreen title="Maintenance">
    <SelectedCarView>{(car) => <MaintenanceView car={car} />}</SelectedCarView>
  </StackScreen>
);
