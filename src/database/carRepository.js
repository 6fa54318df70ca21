import { capabilitiesSchema } from "../constants/capabilitiesSchema";
import {
  deleteRow,
  insertRow,
  selectRow,
  selectRows,
  updateRow,
} from "./rowMapping";

export const CAR_TABLE = {
  name: "cars",
  jsonColumns: { capabilities: capabilitiesSchema },
};

export const insertCar = (database, car) => insertRow(database, CAR_TABLE, car);

export const updateCar = (database, carId, changes) =>
  updateRow(database, CAR_TABLE, carId, changes);

/** Deletes the car and, by cascade, every record that belongs to it. */
export const deleteCar = (database, carId) =>
  deleteRow(database, CAR_TABLE, carId);

export const getCar = (database, carId) =>
  selectRow(database, CAR_TABLE, "SELECT * FROM cars WHERE id = ?", [carId]);

export const findCarByVin = (database, vin) =>
  selectRow(database, CAR_TABLE, "SELECT * FROM cars WHERE vin = ?", [vin]);

export const listCars = (database) =>
  selectRows(database, CAR_TABLE, "SELECT * FROM cars ORDER BY createdAt, id");
