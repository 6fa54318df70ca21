import { AboutScreen } from "../screens/AboutScreen";
import { AdapterGuideScreen } from "../screens/AdapterGuideScreen";
import { BatteryHealthScreen } from "../screens/BatteryHealthScreen";
import { CompatibleCarsScreen } from "../screens/CompatibleCarsScreen";
import { ConditionScreen } from "../screens/ConditionScreen";
import { DemoScreen } from "../screens/DemoScreen";
import { DiagnosticsScreen } from "../screens/DiagnosticsScreen";
import { FeedbackScreen } from "../screens/FeedbackScreen";
import { MaintenanceScreen } from "../screens/MaintenanceScreen";
import { MonthlyCostsScreen } from "../screens/MonthlyCostsScreen";
import { OnboardingScreen } from "../screens/OnboardingScreen";
import { PairingScreen } from "../screens/PairingScreen";
import { PlacesScreen } from "../screens/PlacesScreen";
import { ReviewHistoryScreen } from "../screens/ReviewHistoryScreen";
import { SettingsScreen } from "../screens/SettingsScreen";
import { TripDetailScreen } from "../screens/TripDetailScreen";
import { TripHabitScreen } from "../screens/TripHabitScreen";
import { TripMapScreen } from "../screens/TripMapScreen";
import { TripMonthScreen } from "../screens/TripMonthScreen";
import { WearPartScreen } from "../screens/WearPartScreen";
import { WeeklyReviewScreen } from "../screens/WeeklyReviewScreen";
import { TabNavigator } from "./TabNavigator";

export const SCREENS_BY_ROUTE = {
  Tabs: TabNavigator,
  Onboarding: OnboardingScreen,
  CompatibleCars: CompatibleCarsScreen,
  AdapterGuide: AdapterGuideScreen,
  Demo: DemoScreen,
  Pairing: PairingScreen,
  Settings: SettingsScreen,
  Feedback: FeedbackScreen,
  About: AboutScreen,
  TripDetail: TripDetailScreen,
  TripHabit: TripHabitScreen,
  TripMap: TripMapScreen,
  TripMonth: TripMonthScreen,
  Places: PlacesScreen,
  WeeklyReview: WeeklyReviewScreen,
  ReviewHistory: ReviewHistoryScreen,
  BatteryHealth: BatteryHealthScreen,
  Diagnostics: DiagnosticsScreen,
  Condition: ConditionScreen,
  Maintenance: MaintenanceScreen,
  WearPart: WearPartScreen,
  MonthlyCosts: MonthlyCostsScreen,
};
