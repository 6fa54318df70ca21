import { DiagnosticsView } from "../components/car/DiagnosticsView";
import { SelectedCarView } from "../components/common/SelectedCarView";
import { StackScreen } from "../components/common/StackScreen";

export const DiagnosticsScreen = () => (
  <StackScreen title="Diagnostics">
    <SelectedCarView>{(car) => <DiagnosticsView car={car} />}</SelectedCarView>
  </StackScreen>
);
