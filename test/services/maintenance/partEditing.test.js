import { listWearParts } from "../../../src/database/wearPartRepository";
import { listDefaultParts } from "../../../src/services/maintenance/defaultParts";
import { addDefaultParts } from "../../../src/services/maintenance/partEditing";
import { buildCar } from "../../helpers/builders";
import {
  CAR_ID,
  createServicesWithCar,
  insertPart,
} from "../../helpers/carRecords";

test.each([
  [2009, 5_000, 6],
  [2010, 10_000, 12],
])(
  "the default oil change of a %d car is every %d mi or %d months",
  (year, intervalMi, intervalMonths) => {
    expect(listDefaultParts({ year })).toContainEqual({
      templateKey: "oil",
      name: "Oil change",
      intervalMi,
      intervalMonths,
    });
  },
);

test("addDefaultParts leaves an edited default part as it is", async () => {
  const services = await createServicesWithCar();
  await insertPart(services, { templateKey: "oil", intervalMi: 7_500 });

  await addDefaultParts(services, buildCar());

  const parts = await listWearParts(services.database, CAR_ID);
  expect(
    parts.filter(({ templateKey }) => templateKey === "oil"),
  ).toMatchObject([{ intervalMi: 7_500 }]);
});

test("addDefaultParts sets the oil change to 16,000 km in metric units", async () => {
  const services = await createServicesWithCar();
  await services.preferences.update({ unitSystem: "metric" });

  await addDefaultParts(services, buildCar());

  const parts = await listWearParts(services.database, CAR_ID);
  const oilChange = parts.find(({ templateKey }) => templateKey === "oil");
  expect(oilChange.intervalMi * 1.609344).toBeCloseTo(16_000);
});
