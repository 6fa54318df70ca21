import { act, screen } from "@testing-library/react-native";
import {
  BACKUP_TEXT,
  createFixturePlatform,
  readStoredData,
} from "../../helpers/backupFixtures";
import { confirmDeleteAll, pickRestoreFile } from "../../helpers/dataActions";
import {
  enterText,
  openTab,
  pressButton,
  renderApp,
} from "../../helpers/renderApp";

let services;

beforeEach(async () => {
  services = await renderApp({ platform: await createFixturePlatform() });
  await openTab("Costs");
  await pressButton("Settings");
});

test("shows the time of the last backup", async () => {
  expect(screen.getByText("No backup yet")).toBeOnTheScreen();

  await pressButton("Back up");

  expect(screen.getByText(/^Jan 6, 2027, /)).toBeOnTheScreen();
});

test("shows what a file holds before asking", async () => {
  const { rowCounts } = JSON.parse(BACKUP_TEXT);

  await pickRestoreFile(services.platform, BACKUP_TEXT);

  expect(screen.getByLabelText(`Trips: ${rowCounts.trips}`)).toBeOnTheScreen();
});

test("changes nothing when the restore is cancelled", async () => {
  const expectedData = await readStoredData(services);
  await pickRestoreFile(services.platform, BACKUP_TEXT);

  await pressButton("Cancel");

  expect(await readStoredData(services)).toEqual(expectedData);
});

test("names the cause of a refusal without asking to restore", async () => {
  await pickRestoreFile(services.platform, BACKUP_TEXT.slice(0, -100));

  expect(screen.getByText(/the file ends early/)).toBeOnTheScreen();
  expect(screen.queryByText("Restore this backup?")).toBeNull();
});

test("keeps Delete everything disabled until DELETE is typed", async () => {
  await pressButton(/Delete all data/);

  await enterText("Type DELETE to confirm", "DELET");

  expect(
    screen.getByRole("button", { name: "Delete everything" }),
  ).toBeDisabled();
});

test("refreshes an open tab after Delete all and after a restore", async () => {
  await confirmDeleteAll();
  await pressButton("Back");
  expect(screen.getByText("See what your car really costs")).toBeOnTheScreen();

  await pressButton("Settings");
  await pickRestoreFile(services.platform, BACKUP_TEXT);
  await pressButton("Replace my data");
  await pressButton("Back");
  expect(screen.getByText("True cost")).toBeOnTheScreen();
});

test("disables every action during a trip", () => {
  act(() => services.drive.liveStore.setState({ isRecording: true }));

  for (const name of ["Back up", "Restore", /Delete all data/]) {
    expect(screen.getByRole("button", { name })).toBeDisabled();
  }
});
