import AsyncStorage from "@react-native-async-storage/async-storage";
import Constants from "expo-constants";
import { randomUUID } from "expo-crypto";
import * as SplashScreen from "expo-splash-screen";
import { openDatabaseAsync } from "expo-sqlite";
import { appState } from "./appState";
import { keepAwake } from "./keepAwake";
import { speech } from "./speech";

// By default, handles with the same name share one native connection: two
// ":memory:" handles would be one database, and on Android the garbage
// collection of a failed start's handle would close that of the retry.
const DATABASE_OPTIONS = { useNewConnection: true };

/**
 * The platform members that need no hardware, permission or key.
 *
 * - `openDatabase(name)` resolves to an expo-sqlite handle, of which the app
 *   uses `execAsync`, `runAsync`, `getFirstAsync`, `getAllAsync` and `closeAsync`.
 * - `keyValueStorage` has the async `getItem`, `setItem` and `removeItem`.
 * - `createId()` returns a random UUID.
 * - `hideSplashScreen()` reveals the app once its first screen can be drawn.
 */
export const portableMembers = {
  openDatabase: (name) => openDatabaseAsync(name, DATABASE_OPTIONS),
  keyValueStorage: AsyncStorage,
  createId: () => randomUUID(),
  hideSplashScreen: () => SplashScreen.hide(),
  appVersion: Constants.expoConfig.version,
  appState,
  keepAwake,
  speech,
};
