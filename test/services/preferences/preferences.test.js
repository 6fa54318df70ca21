import { createFakePlatform } from "../../../dev/fakes/fakePlatform";
import { openPreferences } from "../../../src/services/preferences/preferences";

let keyValueStorage;
let preferences;

beforeEach(async () => {
  ({ keyValueStorage } = createFakePlatform());
  preferences = await openPreferences(keyValueStorage);
});

test("concurrent updates are both stored", async () => {
  await Promise.all([
    preferences.update({ unitSystem: "metric" }),
    preferences.update({ currencySymbol: "€" }),
  ]);

  const reopenedPreferences = await openPreferences(keyValueStorage);

  expect(reopenedPreferences.get()).toMatchObject({
    unitSystem: "metric",
    currencySymbol: "€",
  });
});

test("a failed write leaves the values unchanged", async () => {
  jest
    .spyOn(keyValueStorage, "setItem")
    .mockRejectedValue(new Error("Disk full"));

  await expect(preferences.update({ unitSystem: "metric" })).rejects.toThrow(
    "Disk full",
  );

  expect(preferences.get().unitSystem).toBe("us");
});

test("replace returns omitted keys to their defaults", async () => {
  await preferences.update({ unitSystem: "metric" });

  await preferences.replace({ currencySymbol: "£" });

  expect(preferences.get()).toMatchObject({
    unitSystem: "us",
    currencySymbol: "£",
  });
});
