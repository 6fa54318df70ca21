import { readFile } from "node:fs/promises";
import Papa from "papaparse";
import {
  clickButton,
  clickTab,
  downloadSharedFile,
  fillField,
  getControl,
  loadSampleHistory,
  openLatestTrip,
  pairSimulatedCar,
  pickFile,
  setDevPanelChoices,
  waitForText,
} from "./appActions";
import { openApp } from "./browser";
import { startPreviewServer } from "./previewServer";

// Covers the export with a cold cache on two cores, and each flow.
jest.setTimeout(600_000);

let server;
let app;
let page;

beforeAll(async () => {
  server = await startPreviewServer();
});

afterAll(() => server?.close());

beforeEach(async () => {
  app = await openApp({ url: server.url });
  page = app.page;
});

afterEach(async () => {
  if (!app) return;
  await app.close();
  expect(app.consoleErrors).toEqual([]);
});

test("a driver pairs a car, is coached through a trip and reads its detail", async () => {
  await setDevPanelChoices(page, { "Time speed": "5x" });
  await pairSimulatedCar(page);

  // The drive repeats, so a cue that one poll misses appears again.
  await setDevPanelChoices(page, { "Car state": "Driving" });
  await waitForText(page, "Ease off");
  await waitForText(page, "Trip so far");
  await setDevPanelChoices(page, { "Car state": "Parked" });
  await clickButton(page, "End");

  await getControl(page, "img", /^Score \d+ out of 100$/).waitFor();
  await waitForText(page, "Cost at $3.79/gal");
  await clickButton(page, "Save start as place");
  await fillField(page, "Place name", "Home");
  await clickButton(page, "Save");
  await getControl(page, "button", "Edit Home").waitFor();
  await clickButton(page, "Rename trip");
  await fillField(page, "Trip name", "First drive");
  await clickButton(page, "Save");
  await clickButton(page, "Back");

  await clickTab(page, "Trips");
  await getControl(page, "button", /First drive/).waitFor();
  await clickTab(page, "Review");
  await waitForText(page, "This week so far");
});

test("a driver with a history compares a regular trip and reads the week in metric units", async () => {
  await loadSampleHistory(page);
  await clickButton(page, "Settings");
  await getControl(page, "radio", "Metric").click();
  await clickButton(page, "Back");

  await openLatestTrip(page, /Home to Office/);
  await waitForText(page, /Compared with your \d+ previous runs/);
  await clickButton(page, "Back");
  await clickTab(page, "Review");
  await waitForText(page, "A year like this");

  expect(await page.locator("body").innerText()).not.toMatch(
    /\b(MPG|gal|mi|mph)\b/,
  );
});

test("an owner reads trouble codes, logs a service, restores a backup and exports the costs", async () => {
  await setDevPanelChoices(page, {
    "Time speed": "5x",
    Vehicle: "2010 Prius, weak block 3",
  });
  await pairSimulatedCar(page);
  await clickButton(page, "End");

  await clickTab(page, "Car");
  await clickButton(page, "Diagnostics: 2 codes");
  await waitForText(page, /^P0A80 · /);
  await clickButton(page, "Back");
  await clickButton(page, /^Maintenance:/);
  await clickButton(page, "Use the standard schedule");
  await clickButton(page, "Log a service");
  await getControl(page, "radio", "Tire rotation").click();
  await fillField(page, "Cost (optional)", "49,90");
  await clickButton(page, "Save");
  await waitForText(page, "$49.90");
  await clickButton(page, "Back");

  await clickButton(page, "Settings");
  const backupPath = await downloadSharedFile(page, "Back up");
  await clickButton(page, "Delete all data");
  await fillField(page, "Type DELETE to confirm", "DELETE");
  await clickButton(page, "Delete everything");
  await waitForText(page, "No adapter is paired");
  await pickFile(page, "Restore", backupPath);
  await clickButton(page, "Replace my data");
  await waitForText(page, "$3.79/gal");
  await clickButton(page, "Back");

  await clickTab(page, "Costs");
  const csvPath = await downloadSharedFile(page, "Export CSV");
  const { data: rows } = Papa.parse(await readFile(csvPath, "utf8"), {
    skipEmptyLines: true,
  });
  expect(rows).toEqual([
    ["date", "category", "amount", "note", "car"],
    ["2026-10-21", "service", "49.90", "Tire rotation", "My Prius"],
  ]);
});

test("a user without an adapter reads the guide and tries the demo, which saves no trip", async () => {
  await setDevPanelChoices(page, { "Time speed": "5x" });
  await clickButton(page, "No adapter");
  await waitForText(page, "Avoid cheap clones");

  await clickButton(page, "Try demo");
  await waitForText(page, /^DEMO$/);
  await waitForText(page, "Ease off");
  await waitForText(page, "Trip so far");
  await clickButton(page, "Back");
  await waitForText(page, "Avoid cheap clones");
  await clickButton(page, "Back");

  await clickTab(page, "Trips");
  await waitForText(page, "No trips yet, connect your adapter");
});

test("a beta tester writes feedback offline, and it is sent once the phone is online", async () => {
  await setDevPanelChoices(page, { Network: "Offline" });
  await clickButton(page, "No adapter");
  await clickButton(page, "Back");
  await clickButton(page, "Settings");
  await clickButton(page, "Send feedback");

  await clickButton(page, "Write feedback");
  await fillField(page, "Your message", "The glide cue works in my Prius.");
  await clickButton(page, "Send");
  await waitForText(page, "Waiting to send");
  await setDevPanelChoices(page, { Network: "Online" });

  await waitForText(page, /^Sent$/);
});
