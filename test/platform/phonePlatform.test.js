import { openDatabaseAsync } from "expo-sqlite";
import { defineTask } from "expo-task-manager";
import { BleManager } from "react-native-ble-plx";
import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { createPhonePlatform } from "../../src/platform/phonePlatform";
import { getAppServices } from "../../src/services/appServices";

jest.mock("expo-constants", () => ({
  expoConfig: require("../../app.config")(),
}));
jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(
    require("../../dev/fakes/sqlJsDatabase").createSqlJsOpener(),
  ),
}));
jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-notifications", () => ({
  ...require("../fakes/fakeExpoNotifications").createFakeExpoNotifications(),
  getPermissionsAsync: async () => ({ status: "undetermined" }),
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  ...require("../fakes/fakeExpoLocation").createFakeExpoLocation(),
  getForegroundPermissionsAsync: async () => ({ status: "undetermined" }),
}));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("react-native-ble-plx", () => ({ BleManager: jest.fn() }));
jest.mock("react-native-maps", () => ({}));
jest.mock("react-native-modal-datetime-picker", () => "DatePickerModal");

const listMemberPaths = (platform) =>
  Object.entries(platform).flatMap(([name, member]) =>
    member && typeof member === "object"
      ? Object.keys(member).map((key) => `${name}.${key}`)
      : name,
  );

test("the fake platform has every member of the phone platform", () => {
  // AsyncStorage has more methods than the interface.
  const { keyValueStorage, ...platform } = createPhonePlatform();

  expect(listMemberPaths(createFakePlatform())).toEqual(
    expect.arrayContaining(listMemberPaths(platform)),
  );
});

test("defines the location task without rendering", () => {
  defineTask.mockClear();

  createPhonePlatform();

  expect(defineTask).toHaveBeenCalledTimes(1);
});

test("each database handle has its own native connection", async () => {
  await createPhonePlatform().openDatabase(":memory:");

  expect(openDatabaseAsync).toHaveBeenLastCalledWith(":memory:", {
    useNewConnection: true,
  });
});

test("the services of a new install start without creating a BleManager", async () => {
  const { refreshStore } = await getAppServices(createPhonePlatform());

  expect(refreshStore.getState().error).toBeNull();
  expect(BleManager).not.toHaveBeenCalled();
});
