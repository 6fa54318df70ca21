import { seedCostRecords } from "../helpers/costRecords";
import {
  enterText,
  openTab,
  pressButton,
  pressByRole,
  renderApp,
} from "../helpers/renderApp";

test("check 9: Export CSV offers the entered expenses in the share sheet", async () => {
  const { platform } = await renderApp({ seed: seedCostRecords });
  await openTab("Costs");
  await pressButton("Add expense");
  await enterText("Amount", "3,79");
  await pressByRole("radio", "Other");
  await enterText("Note", 'Parking, "Café Zoé"');
  await pressButton("Save");

  await pressButton("Export CSV");

  const [{ uri, name, mimeType }] = platform.files.sharedFiles;
  expect({ name, mimeType }).toEqual({
    name: "feathermile-expenses-2027-01-06.csv",
    mimeType: "text/csv",
  });
  expect(platform.files.readText(uri).trim().split("\r\n")).toEqual([
    "date,category,amount,note,car",
    '2027-01-06,other,3.79,"Parking, ""Café Zoé""",Blue Prius',
  ]);
});
