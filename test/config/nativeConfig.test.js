import { execFile } from "node:child_process";
import { existsSync } from "node:fs";
import { promisify } from "node:util";
import { version } from "../../package.json";

const ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
  EXPO_NO_DOTENV: "1",
  BROWSER: "none",
  GOOGLE_MAPS_ANDROID_API_KEY: "android-test-key",
  GOOGLE_MAPS_IOS_API_KEY: " ",
  FEEDBACK_RELAY_URL: "https://relay.invalid/feedback",
};

/** Resolves to the app config after all config plugins have run, as in `expo prebuild`. */
const introspectConfig = async (variables) => {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    { env: { ...process.env, ...ENVIRONMENT, ...variables } },
  );
  return JSON.parse(stdout);
};

let config;
let manifest;
let ios;

beforeAll(async () => {
  config = await introspectConfig();
  ({ manifest } = config._internal.modResults.android.manifest);
  ({ ios } = config._internal.modResults);
});

describe("Android manifest", () => {
  test("declares exactly the expected permissions", () => {
    const names = manifest["uses-permission"]
      .filter(({ $: attributes }) => attributes["tools:node"] !== "remove")
      .map(({ $: attributes }) => attributes["android:name"].split(".").pop());

    expect(names.sort()).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "BLUETOOTH",
      "BLUETOOTH_ADMIN",
      "BLUETOOTH_CONNECT",
      "BLUETOOTH_SCAN",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_LOCATION",
      "INTERNET",
      "RECEIVE_BOOT_COMPLETED",
      "VIBRATE",
    ]);
  });

  test("sets no maxSdkVersion, which would block the location permission", () => {
    expect(JSON.stringify(manifest["uses-permission-sdk-23"])).not.toContain(
      "maxSdkVersion",
    );
  });

  test("disables Auto Backup", () => {
    expect(manifest.application[0].$["android:allowBackup"]).toBe("false");
  });

  test("has the Maps key from the environment", () => {
    expect(manifest.application[0]["meta-data"]).toContainEqual({
      $: {
        "android:name": "com.google.android.geo.API_KEY",
        "android:value": "android-test-key",
      },
    });
  });
});

describe("iOS project", () => {
  test("has only the audio, Bluetooth and location background modes", () => {
    expect(ios.infoPlist.UIBackgroundModes.sort()).toEqual([
      "audio",
      "bluetooth-central",
      "location",
    ]);
  });

  test("has no entitlements", () => {
    expect(ios.entitlements).toEqual({});
  });

  test.each([
    "NSBluetoothAlwaysUsageDescription",
    "NSLocationWhenInUseUsageDescription",
  ])("%s is the app's own text", (key) => {
    expect(ios.infoPlist[key]).toMatch(/^Feathermile uses /);
  });

  test("has no Maps key when its variable is blank", () => {
    expect(ios.infoPlist).not.toHaveProperty("GMSApiKey");
  });

  test("has the version of package.json", () => {
    expect(ios.infoPlist.CFBundleShortVersionString).toBe(version);
  });
});

test("extra has the relay URL and the systems that have a Maps key", () => {
  expect(config.extra).toEqual({
    feedbackRelayUrl: "https://relay.invalid/feedback",
    hasGoogleMapsKey: { android: true, ios: false },
  });
});

test("every image path exists", () => {
  const imagePaths = JSON.stringify(config).match(/\.\/src\/assets[^"]+/g);

  expect(imagePaths.filter((path) => !existsSync(path))).toEqual([]);
});

test("rejects a FEEDBACK_RELAY_URL without https", async () => {
  await expect(
    introspectConfig({ FEEDBACK_RELAY_URL: "relay.invalid" }),
  ).rejects.toThrow("FEEDBACK_RELAY_URL must be an https URL");
});
