import {
  buildPartFormSchema,
  buildServiceFormSchema,
} from "../../../src/services/maintenance/maintenanceFormSchemas";
import { createFormatter } from "../../../src/utils/formatter";

const formatter = createFormatter({ unitSystem: "us", currencySymbol: "$" });

test("the service form refuses a date before 1970, which a backup cannot hold", () => {
  const { date } = buildServiceFormSchema(formatter, "2027-01-06").shape;

  expect(() => date.parse("1926-12-01")).toThrow("Check the year.");
});

test("the part form refuses a due date after 2999, which a backup cannot hold", () => {
  const { dueDateOverride } = buildPartFormSchema(formatter).shape;

  expect(() => dueDateOverride.parse("3027-01-06")).toThrow("Check the year.");
});
