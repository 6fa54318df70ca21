import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { openAppDatabase } from "../../src/database/connection";
import { openPreferences } from "../../src/services/preferences/preferences";

export const createTestDatabase = () => openAppDatabase(createFakePlatform());

/** Returns the storage part of the app's services on `platform`, with an empty database. */
export const createTestServices = async (platform = createFakePlatform()) => ({
  platform,
  database: await openAppDatabase(platform),
  preferences: await openPreferences(platform.keyValueStorage),
});
