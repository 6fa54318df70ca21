/** Returns the visible element with `role` and `name`. Screens under the current one stay in the page. */
export const getControl = (page, role, name) =>
  page.getByRole(role, { name, exact: true }).filter({ visible: true }).last();

export const clickButton = (page, name) =>
  getControl(page, "button", name).click();

export const clickTab = (page, name) =>
  getControl(page, "tab", new RegExp(`^${name}`)).click();

export const fillField = (page, label, text) =>
  getControl(page, "textbox", label).fill(text);

export const waitForText = (page, text) =>
  page.getByText(text).filter({ visible: true }).first().waitFor();

/** Selects the option `choices[groupLabel]` in each named group of the dev panel. */
export const setDevPanelChoices = async (page, choices) => {
  await clickButton(page, "Open dev panel");
  for (const [groupLabel, optionLabel] of Object.entries(choices)) {
    await getControl(
      getControl(page, "radiogroup", groupLabel),
      "radio",
      optionLabel,
    ).click();
  }
  await clickButton(page, "Close");
};

/** Goes from Onboarding to the form of the simulated car. */
const identifySimulatedCar = async (page) => {
  await clickButton(page, "Allow Bluetooth");
  await clickButton(page, "Allow Location");
  await clickButton(page, "I have an adapter");
  await clickButton(page, /OBDII Simulator/);
};

/** Goes from Onboarding to a recording trip. */
export const pairSimulatedCar = async (page) => {
  await identifySimulatedCar(page);
  await fillField(page, "Fuel price", "3,79");
  await clickButton(page, "Save car");
  await waitForText(page, /^Recording$/);
};

/** Goes from Onboarding to the tabs, with the sample history loaded. */
export const loadSampleHistory = async (page) => {
  await waitForText(page, "Hybrid driving coach");
  await clickButton(page, "Open dev panel");
  await clickButton(page, "Load sample history");
  await page.getByText("Dev panel").waitFor({ state: "hidden" });
};

/** Clicks the button `name` and resolves to the path of the file that it shares. */
export const downloadSharedFile = async (page, name) => {
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    clickButton(page, name),
  ]);
  return download.path();
};

/** Clicks the button `name` and answers its file dialog with `filePath`. */
export const pickFile = async (page, name, filePath) => {
  const [fileChooser] = await Promise.all([
    page.waitForEvent("filechooser"),
    clickButton(page, name),
  ]);
  await fileChooser.setFiles(filePath);
};

/** Opens the latest trip whose row matches `name` from the Trips tab. */
export const openLatestTrip = async (page, name) => {
  await clickTab(page, "Trips");
  await page.getByRole("button", { name }).first().click();
};
