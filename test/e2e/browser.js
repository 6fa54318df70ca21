import { existsSync } from "node:fs";
import path from "node:path";
import { chromium } from "playwright-core";

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"];
const LAUNCH_ARGUMENTS = [
  "--disable-gpu",
  "--disable-quic",
  "--disable-background-networking",
  "--disable-component-update",
];
const PHONE_VIEWPORT = { width: 390, height: 844 };
// A Wednesday evening, so that the sample history has trips in the current week.
const START_TIME = "2026-10-21T19:30:00-04:00";
const TIME_ZONE = "America/Detroit";
const ACTION_TIMEOUT_MS = 120_000;
const NAVIGATION_TIMEOUT_MS = 180_000;

const findChromiumPath = () => {
  const candidatePaths = process.env.PATH.split(path.delimiter).flatMap(
    (directory) => EXECUTABLE_NAMES.map((name) => path.join(directory, name)),
  );
  const executablePath =
    process.env.CHROMIUM_PATH ?? candidatePaths.find(existsSync);
  if (!executablePath)
    throw new Error("Chromium is not on PATH, and CHROMIUM_PATH is not set");
  return executablePath;
};

/** Opens the dev entry point at `url` as a new install at START_TIME. `consoleErrors` collects the page's errors. */
export const openApp = async ({
  url,
  colorScheme = "light",
  viewport = PHONE_VIEWPORT,
  deviceScaleFactor = 1,
}) => {
  const browser = await chromium.launch({
    executablePath: findChromiumPath(),
    args: LAUNCH_ARGUMENTS,
  });
  const page = await browser.newPage({
    colorScheme,
    viewport,
    deviceScaleFactor,
    locale: "en-US",
    timezoneId: TIME_ZONE,
  });
  await page.clock.setSystemTime(START_TIME);
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  const consoleErrors = [];
  page.on("pageerror", (error) => consoleErrors.push(error.message));
  page.on("console", (message) => {
    if (message.type() === "error")
      consoleErrors.push(`${message.text()} (${message.location().url})`);
  });
  // A mocked socket keeps a development server from reloading the page when a file changes.
  await page.routeWebSocket(/.*/, () => {});
  await page.goto(url, { timeout: NAVIGATION_TIMEOUT_MS });
  return { page, consoleErrors, close: () => browser.close() };
};
