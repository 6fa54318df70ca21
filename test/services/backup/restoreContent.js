import {
  importBackup,
  pickBackup,
} from "../../../src/services/backup/backupRestore";
import { createFixturePlatform } from "../../helpers/backupFixtures";
import { createTestServices } from "../../helpers/testDatabase";

/** Returns storage with the fixture's rows, and a nickname and settings that the fixture backup lacks. */
export const createPopulatedServices = async () => {
  const services = await createTestServices(await createFixturePlatform());
  await services.database.run("DELETE FROM tripCheckpoints");
  await services.database.run("UPDATE cars SET nickname = 'Current car'");
  await services.preferences.update({ unitSystem: "uk", currencySymbol: "£" });
  return services;
};

/** Inspects a file of `content`, which is text or bytes. */
export const inspectContent = (services, content) => {
  services.platform.files.setPickedFile({ name: "backup.json", content });
  return pickBackup(services);
};

export const restoreContent = async (services, content) =>
  importBackup(services, { backup: await inspectContent(services, content) });
