import * as Location from "expo-location";
import * as Notifications from "expo-notifications";
import { PermissionsAndroid, Platform } from "react-native";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { createPermissions } from "../../src/platform/permissions";
import { createFakeBleManager } from "../fakes/fakeBleManager";

jest.mock("expo-location");
jest.mock("expo-notifications", () => ({
  ...require("../fakes/fakeExpoNotifications").createFakeExpoNotifications(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const createFixture = (systemName, systemVersion) => {
  jest.replaceProperty(Platform, "OS", systemName);
  jest.spyOn(Platform, "Version", "get").mockReturnValue(systemVersion);
  const { adapterLink, clock, keyValueStorage } = createFakePlatform();
  const manager = createFakeBleManager({ clock, peripheralLink: adapterLink });
  const createManager = jest.fn(() => manager);
  const permissions = createPermissions({ createManager, keyValueStorage });
  return { clock, manager, createManager, permissions };
};

/** Makes the Android prompt answer `isGranted`, and returns the set of granted permissions. */
const mockAndroidPrompt = (isGranted) => {
  const grantedNames = new Set();
  jest
    .spyOn(PermissionsAndroid, "check")
    .mockImplementation(async (name) => grantedNames.has(name));
  jest
    .spyOn(PermissionsAndroid, "requestMultiple")
    .mockImplementation(async (names) => {
      if (isGranted) names.forEach((name) => grantedNames.add(name));
    });
  return grantedNames;
};

afterEach(() => jest.restoreAllMocks());

describe("bluetooth on iOS", () => {
  test("getStatus does not create the manager before the first request", async () => {
    const { createManager, permissions } = createFixture("ios", "18.0");

    expect(await permissions.getStatus("bluetooth")).toBe("undetermined");
    expect(createManager).not.toHaveBeenCalled();
  });

  test.each([
    ["PoweredOn", "granted"],
    ["PoweredOff", "granted"],
    ["Unauthorized", "denied"],
  ])(
    "request waits for state %s and resolves to %s",
    async (state, expectedStatus) => {
      const { clock, manager, permissions } = createFixture("ios", "18.0");
      const statusPromise = permissions.request("bluetooth");
      await clock.advance(10);

      manager.setState(state);

      expect(await statusPromise).toBe(expectedStatus);
    },
  );
});

describe("bluetooth on Android", () => {
  test.each([
    [31, ["BLUETOOTH_SCAN", "BLUETOOTH_CONNECT"]],
    [30, ["ACCESS_FINE_LOCATION"]],
  ])("API level %i requests %j", async (apiLevel, expectedNames) => {
    const { permissions } = createFixture("android", apiLevel);
    const grantedNames = mockAndroidPrompt(true);

    expect(await permissions.request("bluetooth")).toBe("granted");
    expect([...grantedNames]).toEqual(
      expectedNames.map((name) => `android.permission.${name}`),
    );
  });

  test("is undetermined before a refused request and denied after it", async () => {
    const { permissions } = createFixture("android", 34);
    mockAndroidPrompt(false);
    expect(await permissions.getStatus("bluetooth")).toBe("undetermined");

    await permissions.request("bluetooth");

    expect(await permissions.getStatus("bluetooth")).toBe("denied");
  });
});

describe("notifications on Android", () => {
  beforeEach(() => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: "denied",
      canAskAgain: true,
    });
  });

  test("is undetermined before a refused request and denied after it", async () => {
    const { permissions } = createFixture("android", 33);

    expect(await permissions.getStatus("notifications")).toBe("undetermined");
    expect(await permissions.request("notifications")).toBe("denied");
  });

  test("request creates the channel before it prompts", async () => {
    const calls = [];
    Notifications.setNotificationChannelAsync.mockImplementation(async () =>
      calls.push("channel"),
    );
    Notifications.requestPermissionsAsync.mockImplementation(async () =>
      calls.push("prompt"),
    );

    await createFixture("android", 33).permissions.request("notifications");

    expect(calls).toEqual(["channel", "prompt"]);
  });
});

test("location requests the foreground permission only", async () => {
  Location.getForegroundPermissionsAsync.mockResolvedValue({
    status: "granted",
  });

  await createFixture("ios", "18.0").permissions.request("location");

  expect(Location.requestForegroundPermissionsAsync).toHaveBeenCalled();
  expect(Location.requestBackgroundPermissionsAsync).not.toHaveBeenCalled();
});
