import path from "node:path";
import {
  clickButton,
  clickTab,
  loadSampleHistory,
  openLatestTrip,
  pairSimulatedCar,
  setDevPanelChoices,
  waitForText,
} from "../../test/e2e/appActions";
import { openApp } from "../../test/e2e/browser";
import { startPreviewServer } from "../../test/e2e/previewServer";

const OUTPUT_DIRECTORY = "screenshots";
const DEVICE_SCALE_FACTOR = 2;
const HIDE_DEV_HANDLE_CSS = '[aria-label="Open dev panel"] { opacity: 0 }';
// Outlasts the score ring's animation and a change of colour scheme.
const SETTLE_DELAY_MS = 1000;

const saveScreenshot = async (page, name, colorScheme) => {
  const filePath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
  await page.emulateMedia({ colorScheme });
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({ path: filePath, style: HIDE_DEV_HANDLE_CSS });
  console.log(filePath);
};

const captureDrive = async (page) => {
  await setDevPanelChoices(page, { "Time speed": "5x" });
  await pairSimulatedCar(page);
  await setDevPanelChoices(page, { "Car state": "Driving" });
  await waitForText(page, "Trip so far");
  // At real speed the cue lasts long enough to be captured.
  await setDevPanelChoices(page, { "Time speed": "1x" });
  await waitForText(page, "Ease off");
  await saveScreenshot(page, "drive", "dark");
};

const captureHistory = async (page) => {
  await loadSampleHistory(page);
  await openLatestTrip(page, /Office to Home/);
  await waitForText(page, "Gas used");
  await saveScreenshot(page, "trip", "light");
  await clickButton(page, "Back");

  await clickTab(page, "Review");
  await waitForText(page, "A year like this");
  await saveScreenshot(page, "review", "dark");

  await clickTab(page, "Car");
  await waitForText(page, "Battery health");
  await saveScreenshot(page, "car", "light");

  await clickTab(page, "Costs");
  await waitForText(page, "True cost");
  await saveScreenshot(page, "costs", "dark");
};

const captureAll = async () => {
  const server = await startPreviewServer();
  try {
    for (const captureScreens of [captureHistory, captureDrive]) {
      const app = await openApp({
        url: server.url,
        deviceScaleFactor: DEVICE_SCALE_FACTOR,
      });
      await captureScreens(app.page).finally(app.close);
    }
  } finally {
    await server.close();
  }
};

captureAll();
