import {
  deleteServiceRecord,
  listServiceRecords,
} from "../../../src/database/serviceRecordRepository";
import { deleteWearPart } from "../../../src/database/wearPartRepository";
import { getOdometer } from "../../../src/services/maintenance/odometer";
import { saveServiceRecord } from "../../../src/services/maintenance/serviceEditing";
import {
  CAR_ID,
  createServicesWithCar,
  insertPart,
  logService,
  OIL_PART_ID,
} from "../../helpers/carRecords";

let services;

const listRecords = () =>
  listServiceRecords(services.database, { carId: CAR_ID, limit: 10 });
const listExpenses = () => services.database.all("SELECT * FROM expenses");
const loadOdometer = () => getOdometer(services.database, { carId: CAR_ID });

const editRecord = async (values) => {
  const [existingRecord] = await listRecords();
  await saveServiceRecord(services, { carId: CAR_ID, existingRecord, values });
};

beforeEach(async () => {
  services = await createServicesWithCar();
  await insertPart(services);
  await logService(services, {
    date: "2026-12-01",
    odometerMi: 50_000,
    costMinor: 8900,
    note: "Synthetic",
  });
});

test("a service with a cost owns one expense", async () => {
  expect(await listExpenses()).toMatchObject([
    {
      category: "service",
      date: "2026-12-01",
      amountMinor: 8900,
      note: "Oil change: Synthetic",
    },
  ]);
});

test("editing the cost and date updates that expense", async () => {
  await editRecord({ costMinor: 9500, date: "2026-12-02" });

  expect(await listExpenses()).toMatchObject([
    { amountMinor: 9500, date: "2026-12-02" },
  ]);
});

test("clearing the cost deletes the expense", async () => {
  await editRecord({ costMinor: null });

  expect(await listExpenses()).toEqual([]);
});

test("correcting the odometer corrects the car's odometer", async () => {
  await editRecord({ odometerMi: 5_000 });

  expect((await loadOdometer()).odometerMi).toBe(5_000);
});

describe("deleting the service", () => {
  beforeEach(async () => {
    const [record] = await listRecords();
    await deleteServiceRecord(services.database, record.id);
  });

  test("deletes its expense", async () => {
    expect(await listExpenses()).toEqual([]);
  });

  test("deletes its odometer reading", async () => {
    expect(await loadOdometer()).toBeNull();
  });
});

test("a failed expense write leaves the service unchanged", async () => {
  await services.database.exec(
    "CREATE TRIGGER failUpdate BEFORE UPDATE ON expenses BEGIN SELECT RAISE(ABORT, 'disk full'); END",
  );

  await expect(editRecord({ costMinor: 9500 })).rejects.toThrow("disk full");

  expect(await listRecords()).toMatchObject([{ costMinor: 8900 }]);
});

test("a service keeps the name of its deleted part through an edit", async () => {
  await deleteWearPart(services.database, OIL_PART_ID);

  await editRecord({ note: "Dealer" });

  expect(await listRecords()).toMatchObject([
    { partId: null, partName: "Oil change" },
  ]);
});
