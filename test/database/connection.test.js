import { createFakePlatform } from "../../dev/fakes/fakePlatform";
import { getCar, insertCar, listCars } from "../../src/database/carRepository";
import { openAppDatabase } from "../../src/database/connection";
import { migrateDatabase } from "../../src/database/migrate";
import { buildCar } from "../helpers/builders";
import { createTestDatabase } from "../helpers/testDatabase";

const insertCarAndThrow = async (transaction) => {
  await insertCar(transaction, buildCar({ id: "rolled-back" }));
  throw new Error("Injected failure");
};

test("transact rolls back when its callback rejects", async () => {
  const database = await createTestDatabase();

  await expect(database.transact(insertCarAndThrow)).rejects.toThrow(
    "Injected failure",
  );

  expect(await listCars(database)).toEqual([]);
});

test("a write during another caller's transaction survives its rollback", async () => {
  const database = await createTestDatabase();

  await Promise.allSettled([
    database.transact(insertCarAndThrow),
    insertCar(database, buildCar()),
  ]);

  expect(await listCars(database)).toEqual([buildCar()]);
});

test("text that looks like SQL is stored unchanged", async () => {
  const database = await createTestDatabase();
  const car = buildCar({ nickname: "'); DROP TABLE cars; --" });

  await insertCar(database, car);

  expect(await getCar(database, car.id)).toEqual(car);
});

test("reopening the database keeps its rows", async () => {
  const platform = createFakePlatform();
  const database = await openAppDatabase(platform);
  await insertCar(database, buildCar());
  await database.close();

  expect(await listCars(await openAppDatabase(platform))).toEqual([buildCar()]);
});

test("opening copies the schema version to key-value storage", async () => {
  const platform = createFakePlatform();

  await openAppDatabase(platform);

  expect(await platform.keyValueStorage.getItem("schemaVersion")).toBe("1");
});

test("migrateDatabase stops at targetVersion", async () => {
  const database = await createTestDatabase();
  await database.exec("PRAGMA user_version = 0");

  await migrateDatabase(database, 0);

  expect(await database.get("PRAGMA user_version")).toEqual({
    user_version: 0,
  });
});

test("a database with a newer schema version is refused", async () => {
  const platform = createFakePlatform();
  const database = await openAppDatabase(platform);
  await database.exec("PRAGMA user_version = 99");

  await expect(openAppDatabase(platform)).rejects.toThrow("newer version");
});
