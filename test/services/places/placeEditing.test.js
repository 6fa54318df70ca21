import { buildPlaceFormSchema } from "../../../src/services/places/placeEditing";
import { HOME } from "../../helpers/tripRecords";

const parseForm = (overrides) =>
  buildPlaceFormSchema([HOME]).safeParse({
    name: "Gym",
    radiusM: 150,
    ...overrides,
  });

test.each([
  [49, false],
  [50, true],
  [500, true],
  [501, false],
])("radiusM %d is valid: %s", (radiusM, isValid) => {
  expect(parseForm({ radiusM }).success).toBe(isValid);
});

test.each([
  ["  ", "Give this place a name."],
  [" home ", "You already have a place with this name."],
  ["x".repeat(41), "Keep it to 40 characters or fewer."],
])("refuses the name %j", (name, expectedMessage) => {
  expect(parseForm({ name }).error.issues[0].message).toBe(expectedMessage);
});
