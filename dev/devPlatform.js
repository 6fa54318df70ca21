import { Platform } from "react-native";
import { files } from "../src/platform/files";
import { portableMembers } from "../src/platform/portableMembers";
import { createFakeAppState, createFakeNetwork } from "./fakes/fakeDeviceState";
import { createFakeFeedbackSender } from "./fakes/fakeFeedbackSender";
import { createFakeLocation } from "./fakes/fakeLocation";
import { createFakeReminderScheduler } from "./fakes/fakeReminderScheduler";
import { addPermissionCheck } from "./fakes/permissionCheckedLink";
import { createBrowserFiles } from "./standIns/browserFiles";
import { CalendarPickerModal } from "./standIns/CalendarPickerModal";
import { DRAWN_MAPS } from "./standIns/drawnMaps";
import { startSimulatedGps } from "./standIns/simulatedGps";
import { createStoredPermissions } from "./standIns/storedPermissions";

/** Returns a platform with real storage, and stand-ins for all hardware and remote services. */
export const createDevPlatform = ({ clock, simulator }) => {
  const appState = createFakeAppState();
  const permissions = createStoredPermissions(portableMembers.keyValueStorage);
  const network = createFakeNetwork();
  const location = createFakeLocation({ permissions, appState });

  portableMembers.appState.subscribe(appState.setActive);
  startSimulatedGps({
    clock,
    getSpeedKmh: () => simulator.getVehicleState().speedKmh,
    onFix: location.emitFix,
  });

  return {
    ...portableMembers,
    appState,
    clock,
    permissions,
    network,
    location,
    adapterLink: addPermissionCheck(simulator.adapterLink, permissions),
    reminderScheduler: createFakeReminderScheduler({ clock, permissions }),
    feedbackSender: createFakeFeedbackSender(network),
    files: Platform.OS === "web" ? createBrowserFiles() : files,
    maps: DRAWN_MAPS,
    DatePickerModal: CalendarPickerModal,
  };
};
