import * as fc from "fast-check";
import Papa from "papaparse";
import { insertCar } from "../../../src/database/carRepository";
import { saveExpense } from "../../../src/services/costs/expenseEditing";
import { exportExpenses } from "../../../src/services/costs/expenseExport";
import { buildCar } from "../../helpers/builders";
import { buildExpense, seedCostRecords } from "../../helpers/costRecords";
import { createTestServices } from "../../helpers/testDatabase";

let services;

beforeEach(async () => {
  services = await createTestServices();
  await seedCostRecords(services);
});

const exportText = async () => {
  const { files } = services.platform;
  await exportExpenses(services);
  return files.readText(files.sharedFiles.at(-1).uri);
};

const exportRows = async () =>
  Papa.parse(await exportText(), { header: true, skipEmptyLines: true }).data;

const exportNote = async (note) => {
  await saveExpense(services, buildExpense({ id: "expense-1", note }));
  const [row] = await exportRows();
  return row.note;
};

test("writes a byte order mark, CRLF and amounts with a dot and no grouping", async () => {
  await saveExpense(
    services,
    buildExpense({ amountMinor: 123450, note: "Roof box" }),
  );

  expect(await exportText()).toBe(
    "\uFEFFdate,category,amount,note,car\r\n2027-01-05,other,1234.50,Roof box,Blue Prius\r\n",
  );
});

test("lists the expenses of every car by date", async () => {
  await insertCar(
    services.database,
    buildCar({ id: "car-2", nickname: "RAV4" }),
  );
  await saveExpense(services, buildExpense({ date: "2027-01-05" }));
  await saveExpense(
    services,
    buildExpense({ date: "2027-01-04", carId: "car-2" }),
  );

  expect((await exportRows()).map(({ car }) => car)).toEqual([
    "RAV4",
    "Blue Prius",
  ]);
});

test("preserves commas, quotes, line breaks and accents in a note", async () => {
  const unit = fc.constantFrom(
    ",",
    '"',
    "\n",
    "\r\n",
    ";",
    " ",
    "é",
    "🚗",
    "=",
  );

  await fc.assert(
    fc.asyncProperty(fc.string({ unit }), async (text) => {
      expect(await exportNote(`a${text}`)).toBe(`a${text}`);
    }),
    { seed: 1, numRuns: 50 },
  );
});

test.each(["=1+1", "=1+1\nsecond line", "+1", "-1", "@SUM(A1)"])(
  "prefixes the note %j with an apostrophe",
  async (note) => {
    expect(await exportNote(note)).toBe(`'${note}`);
  },
);

test("refuses to export without an expense", async () => {
  await expect(exportExpenses(services)).rejects.toThrow("Nothing to export");
});
