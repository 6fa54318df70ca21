const { description, version } = require("./package.json");

const APPLICATION_ID = "app.feathermile";
const IMAGE_DIRECTORY = "./src/assets/images";
const BLUETOOTH_PERMISSION_TEXT =
  "Feathermile uses Bluetooth to read speed, fuel and battery data from the OBD2 adapter in your car.";
const LOCATION_PERMISSION_TEXT =
  "Feathermile uses your location to map your trips, recognize your regular ones and keep recording while the screen is off. Your routes stay on this phone.";

const readSetting = (name) => process.env[name]?.trim() || undefined;

const readRelayUrl = () => {
  const url = readSetting("FEEDBACK_RELAY_URL");
  // Release builds of both systems block plain HTTP.
  if (url && URL.parse(url)?.protocol !== "https:") {
    throw new Error(`FEEDBACK_RELAY_URL must be an https URL, got "${url}"`);
  }
  return url;
};

/** Returns the integer that the stores order builds by: 10203 for version 1.2.3. */
const calculateBuildNumber = () =>
  version.split(".").reduce((total, part) => total * 100 + Number(part), 0);

const listPlugins = ({ androidGoogleMapsApiKey, iosGoogleMapsApiKey }) => [
  // Mods run in reverse order, so the first plugin is applied last.
  "./plugins/withoutUnusedIosCapabilities",
  [
    "react-native-ble-plx",
    {
      modes: ["central"],
      // `true` would limit the location permission to Android 11 and lower.
      // BLUETOOTH_SCAN still gets the flag, from the manifest of RxAndroidBle.
      neverForLocation: false,
      bluetoothAlwaysPermission: BLUETOOTH_PERMISSION_TEXT,
    },
  ],
  [
    "expo-location",
    {
      isIosBackgroundLocationEnabled: true,
      // A foreground service needs no "Allow all the time" permission.
      isAndroidForegroundServiceEnabled: true,
      isAndroidBackgroundLocationEnabled: false,
      locationWhenInUsePermission: LOCATION_PERMISSION_TEXT,
      // The app requests neither of the next two, but the App Store requires a
      // text for each protected API that the library links.
      locationAlwaysAndWhenInUsePermission: LOCATION_PERMISSION_TEXT,
      motionUsagePermission: "Feathermile does not use your motion activity.",
      locationAlwaysPermission: false,
    },
  ],
  [
    "expo-notifications",
    { icon: `${IMAGE_DIRECTORY}/notification-icon.png`, color: "#007AFF" },
  ],
  [
    "expo-splash-screen",
    {
      image: `${IMAGE_DIRECTORY}/splash-icon.png`,
      imageWidth: 128,
      backgroundColor: "#FFFFFF",
      dark: { backgroundColor: "#000000" },
    },
  ],
  ["react-native-maps", { androidGoogleMapsApiKey, iosGoogleMapsApiKey }],
];

module.exports = () => {
  const androidGoogleMapsApiKey = readSetting("GOOGLE_MAPS_ANDROID_API_KEY");
  const iosGoogleMapsApiKey = readSetting("GOOGLE_MAPS_IOS_API_KEY");

  return {
    name: "Feathermile",
    slug: "feathermile",
    description,
    version,
    platforms: ["android", "ios"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: `${IMAGE_DIRECTORY}/icon.png`,
    ios: {
      bundleIdentifier: APPLICATION_ID,
      buildNumber: String(calculateBuildNumber()),
      config: { usesNonExemptEncryption: false },
      // Without this mode, spoken cues are silent behind a navigation app.
      infoPlist: { UIBackgroundModes: ["audio"] },
    },
    android: {
      package: APPLICATION_ID,
      versionCode: calculateBuildNumber(),
      // Auto Backup would upload the database to the user's Google account.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
        monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
        backgroundImage: `${IMAGE_DIRECTORY}/adaptive-icon-background.png`,
      },
      // expo-task-manager schedules persisted jobs without declaring this.
      permissions: ["android.permission.RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
        // Push messages, from the Firebase library inside expo-notifications.
        "com.google.android.c2dm.permission.RECEIVE",
      ],
    },
    plugins: listPlugins({ androidGoogleMapsApiKey, iosGoogleMapsApiKey }),
    extra: {
      feedbackRelayUrl: readRelayUrl(),
      hasGoogleMapsKey: {
        android: Boolean(androidGoogleMapsApiKey),
        ios: Boolean(iosGoogleMapsApiKey),
      },
    },
  };
};
