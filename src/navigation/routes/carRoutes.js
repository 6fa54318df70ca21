import { BatteryHealthScreen } from "../../screens/BatteryHealthScreen";
import { ConditionScreen } from "../../screens/ConditionScreen";
import { DiagnosticsScreen } from "../../screens/DiagnosticsScreen";
import { MaintenanceScreen } from "../../screens/MaintenanceScreen";
import { WearPartScreen } from "../../screens/WearPartScreen";

export const CAR_ROUTES = {
  BatteryHealth: BatteryHealthScreen,
  Diagnostics: DiagnosticsScreen,
  Condition: ConditionScreen,
  Maintenance: MaintenanceScreen,
  WearPart: WearPartScreen,
};
