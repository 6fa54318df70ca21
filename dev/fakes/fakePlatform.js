import { randomUUID } from "node:crypto";
import { version } from "../../package.json";
import { createAdapterSimulator } from "../simulator/adapterSimulator";
import { FakeDatePickerModal } from "./fakeComponents";
import {
  createFakeAppState,
  createFakeKeepAwake,
  createFakeNetwork,
} from "./fakeDeviceState";
import { createFakeFeedbackSender } from "./fakeFeedbackSender";
import { createFakeFiles } from "./fakeFiles";
import { createFakeLocation } from "./fakeLocation";
import { createFakePermissions } from "./fakePermissions";
import { createFakeReminderScheduler } from "./fakeReminderScheduler";
import { addPermissionCheck } from "./permissionCheckedLink";
import { createSqlJsOpener } from "./sqlJsDatabase";
import { createVirtualClock } from "./virtualClock";

const createFakeKeyValueStorage = () => {
  const valuesByKey = new Map();
  return {
    getItem: async (key) => valuesByKey.get(key) ?? null,
    setItem: async (key, value) => {
      if (typeof value !== "string") {
        throw new TypeError(`The value of key "${key}" must be a string`);
      }
      valuesByKey.set(key, value);
    },
    removeItem: async (key) => {
      valuesByKey.delete(key);
    },
  };
};

const createFakeSpeech = () => {
  const spokenTexts = [];
  return {
    speak: (text) => {
      spokenTexts.push(text);
    },
    stop: () => {},
    spokenTexts,
  };
};

/**
 * Returns a platform for Node, with a virtual clock, real SQL and every
 * permission granted. `overrides` replaces members, also for the fakes that
 * depend on them. `{ ...platform }` is a relaunch on the same storage.
 */
export const createFakePlatform = (overrides = {}) => {
  const {
    clock = createVirtualClock(),
    permissions = createFakePermissions(),
    network = createFakeNetwork(),
    appState = createFakeAppState(),
    adapterLink = addPermissionCheck(
      createAdapterSimulator({ clock }).adapterLink,
      permissions,
    ),
    ...otherOverrides
  } = overrides;

  return {
    clock,
    permissions,
    network,
    appState,
    adapterLink,
    location: createFakeLocation({ permissions, appState }),
    reminderScheduler: createFakeReminderScheduler({ clock, permissions }),
    feedbackSender: createFakeFeedbackSender(network),
    files: createFakeFiles(),
    openDatabase: createSqlJsOpener(),
    keyValueStorage: createFakeKeyValueStorage(),
    speech: createFakeSpeech(),
    keepAwake: createFakeKeepAwake(),
    hideSplashScreen: () => {},
    createId: () => randomUUID(),
    appVersion: version,
    DatePickerModal: FakeDatePickerModal,
    maps: null,
    ...otherOverrides,
  };
};
