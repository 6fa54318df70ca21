import { AboutScreen } from "../../screens/AboutScreen";
import { AdapterGuideScreen } from "../../screens/AdapterGuideScreen";
import { CompatibleCarsScreen } from "../../screens/CompatibleCarsScreen";
import { DemoScreen } from "../../screens/DemoScreen";
import { FeedbackScreen } from "../../screens/FeedbackScreen";
import { PairingScreen } from "../../screens/PairingScreen";
import { SettingsScreen } from "../../screens/SettingsScreen";

export const SETUP_ROUTES = {
  CompatibleCars: CompatibleCarsScreen,
  AdapterGuide: AdapterGuideScreen,
  Demo: DemoScreen,
  Pairing: PairingScreen,
  Settings: SettingsScreen,
  Feedback: FeedbackScreen,
  About: AboutScreen,
};
