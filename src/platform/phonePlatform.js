import Constants from "expo-constants";
import { BleManager } from "react-native-ble-plx";
import DatePickerModal from "react-native-modal-datetime-picker";
import { createBleAdapterLink } from "./bluetooth/bleAdapterLink";
import { createClock } from "./clock";
import { createFeedbackSender } from "./feedbackSender";
import { files } from "./files";
import { createLocation } from "./location";
import { selectMaps } from "./maps";
import { createNetwork } from "./network";
import { createPermissions } from "./permissions";
import { portableMembers } from "./portableMembers";
import { createReminderScheduler } from "./reminderScheduler";

// The constructor returns one shared instance.
const createManager = () => new BleManager();

/**
 * Returns the platform object of a release build: every native capability that
 * the app uses. Call it once, while the entry file loads.
 */
export const createPhonePlatform = () => {
  const { feedbackRelayUrl, hasGoogleMapsKey } = Constants.expoConfig.extra;
  const { keyValueStorage } = portableMembers;
  const clock = createClock();
  const permissions = createPermissions({ createManager, keyValueStorage });

  return {
    ...portableMembers,
    clock,
    permissions,
    adapterLink: createBleAdapterLink({ createManager, clock, permissions }),
    location: createLocation(clock),
    reminderScheduler: createReminderScheduler(clock),
    feedbackSender: createFeedbackSender({ relayUrl: feedbackRelayUrl, clock }),
    network: createNetwork(),
    files,
    maps: selectMaps(hasGoogleMapsKey),
    DatePickerModal,
  };
};
