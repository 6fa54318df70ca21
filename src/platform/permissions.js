import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { Linking, PermissionsAndroid, Platform } from "react-native";
import { waitForStableState } from "./bluetooth/bluetoothState";
import { ensureReminderChannel } from "./notificationChannel";

// Before Android 12, a Bluetooth scan needs the location permission instead.
const ANDROID_12_API_LEVEL = 31;

const listAndroidBluetoothPermissions = () => {
  const { ACCESS_FINE_LOCATION, BLUETOOTH_CONNECT, BLUETOOTH_SCAN } =
    PermissionsAndroid.PERMISSIONS;
  return Platform.Version >= ANDROID_12_API_LEVEL
    ? [BLUETOOTH_SCAN, BLUETOOTH_CONNECT]
    : [ACCESS_FINE_LOCATION];
};

const androidBluetoothPermission = {
  readStatus: async (wasRequested) => {
    const grants = await Promise.all(
      listAndroidBluetoothPermissions().map((permission) =>
        PermissionsAndroid.check(permission),
      ),
    );
    if (grants.every(Boolean)) return "granted";
    return wasRequested ? "denied" : "undetermined";
  },
  showPrompt: () =>
    PermissionsAndroid.requestMultiple(listAndroidBluetoothPermissions()),
};

// iOS prompts when the manager is created, and reports the answer as its state.
const createIosBluetoothPermission = (createManager) => ({
  readStatus: async (wasRequested) => {
    if (!wasRequested) return "undetermined";
    const state = await waitForStableState(createManager());
    return state === "Unauthorized" ? "denied" : "granted";
  },
  showPrompt: () => waitForStableState(createManager()),
});

const locationPermission = {
  readStatus: async () =>
    (await Location.getForegroundPermissionsAsync()).status,
  showPrompt: () => Location.requestForegroundPermissionsAsync(),
};

const notificationPermission = {
  readStatus: async (wasRequested) => {
    const { status, canAskAgain } = await Notifications.getPermissionsAsync();
    // Android 13 reports "denied" before the first prompt.
    const isBeforePrompt = status === "denied" && canAskAgain && !wasRequested;
    return isBeforePrompt ? "undetermined" : status;
  },
  showPrompt: async () => {
    await ensureReminderChannel();
    await Notifications.requestPermissionsAsync();
  },
};

const getRequestedKey = (name) => `permissionRequested:${name}`;

/**
 * Returns the permissions named "bluetooth", "location" and "notifications".
 *
 * - `getStatus(name)` resolves to "granted", "denied" or "undetermined".
 * - `request(name)` shows the system prompt, where the system still allows
 *   one, and resolves to the new status.
 * - `openSystemSettings()` opens the app's page in the system settings.
 *
 * `keyValueStorage` records the requests, since the system does not always
 * distinguish a denied permission from one that was never requested.
 */
export const createPermissions = ({ createManager, keyValueStorage }) => {
  const permissionsByName = {
    bluetooth:
      Platform.OS === "android"
        ? androidBluetoothPermission
        : createIosBluetoothPermission(createManager),
    location: locationPermission,
    notifications: notificationPermission,
  };

  const getStatus = async (name) => {
    const storedValue = await keyValueStorage.getItem(getRequestedKey(name));
    return permissionsByName[name].readStatus(storedValue === "true");
  };

  const request = async (name) => {
    await permissionsByName[name].showPrompt();
    await keyValueStorage.setItem(getRequestedKey(name), "true");
    return getStatus(name);
  };

  return {
    getStatus,
    request,
    openSystemSettings: () => Linking.openSettings(),
  };
};
