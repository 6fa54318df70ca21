import {
  findCarByVin,
  listCars,
  updateCar,
} from "../../../database/carRepository";
import { probeVehicle } from "../../obd/vehicleProbe";
import { readVin } from "../../obd/vinReader";
import { getVinRefusalReason } from "../../vehicle/pairingIdentification";

const OUTCOMES_BY_PROBE_STATUS = {
  ignitionOff: "ignitionOff",
  unsupported: "unsupportedVehicle",
};

/**
 * Without a VIN, only the protocol family tells cars apart. Among several cars
 * of `family`, the driver's selection decides. A match that has a VIN is
 * refused, since the read may have failed in a different car.
 */
const findCarWithoutVin = async ({ database, preferences }, family) => {
  const cars = (await listCars(database)).filter(
    (car) => car.family === family,
  );
  const car =
    cars.length === 1
      ? cars[0]
      : cars.find(({ id }) => id === preferences.get().selectedCarId);
  return car?.vin === null ? car : null;
};

const probeCar = async (storage, session, carWithVin) => {
  const { status, capabilities } = await probeVehicle(session);
  if (status !== "supported")
    return { outcome: OUTCOMES_BY_PROBE_STATUS[status] };
  const car =
    carWithVin ?? (await findCarWithoutVin(storage, capabilities.family));
  if (car === null) return { outcome: "unknownCar" };
  if (car.capabilities === null) {
    await updateCar(storage.database, car.id, { capabilities });
  }
  return { car: { ...car, capabilities } };
};

/**
 * Resolves to `{ car }`, the saved Car that answers on `session`, or to
 * `{ outcome }` with the reason why there is none. A known VIN needs no probe.
 */
export const identifySavedCar = async (storage, session) => {
  const vin = await readVin(session);
  if (vin === null) return probeCar(storage, session, null);
  const car = await findCarByVin(storage.database, vin);
  if (car === null) {
    return {
      outcome: getVinRefusalReason(vin) ? "unsupportedVehicle" : "unknownCar",
    };
  }
  return car.capabilities === null ? probeCar(storage, session, car) : { car };
};
