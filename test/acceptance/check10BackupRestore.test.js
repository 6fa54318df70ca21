import {
  createFixturePlatform,
  readAllTables,
  readStoredData,
} from "../helpers/backupFixtures";
import { confirmDeleteAll, pickRestoreFile } from "../helpers/dataActions";
import { pressButton, renderApp } from "../helpers/renderApp";

const changeEverySetting = async ({ database, preferences }) =>
  preferences.update({
    unitSystem: "metric",
    currencySymbol: "€",
    isVoiceEnabled: false,
    isServiceReminderEnabled: false,
    isWeeklyReviewReminderEnabled: false,
    selectedCarId: (await database.get("SELECT id FROM cars")).id,
  });

test("check 10: back up, delete all and restore returns every row and setting", async () => {
  const platform = await createFixturePlatform();
  const services = await renderApp({ platform, seed: changeEverySetting });
  await pressButton("Settings");
  await pressButton("Back up");
  const backupText = platform.files.readText(platform.files.sharedFiles[0].uri);
  const expectedData = await readStoredData(services);
  expect(expectedData.tables.samples.length).toBeGreaterThan(0);

  await confirmDeleteAll();
  expect(Object.values(await readAllTables(services.database)).flat()).toEqual(
    [],
  );

  await pickRestoreFile(platform, backupText);
  await pressButton("Replace my data");
  expect(await readStoredData(services)).toEqual(expectedData);
});
