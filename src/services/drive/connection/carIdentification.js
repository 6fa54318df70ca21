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

const identifyByVin = async ({ database }, session, vin) => {
  const car = await findCarByVin(database, vin);
  if (car === null) {
    return {
      outcome: getVinRefusalReason(vin) ? "unsupportedVehicle" : "unknownCar",
    };
  }
  if (car.capabilities !== null) return { car };

  const { status, capabilities } = await probeVehicle(session);
  if (capabilities === null)
    return { outcome: OUTCOMES_BY_PROBE_STATUS[status] };
  await updateCar(database, car.id, { capabilities });
  return { car: { ...car, capabilities } };
};

/** Only the protocol family tells such cars apart. Within one, the driver's selection decides. */
const findCarWithoutVin = async ({ database, preferences }, family) => {
  const cars = (await listCars(database)).filter(
    (car) => car.vin === null && car.family === family,
  );
  return cars.length === 1
    ? cars[0]
    : cars.find(({ id }) => id === preferences.get().selectedCarId);
};

const identifyByProbe = async (storage, session) => {
  const { status, capabilities } = await probeVehicle(session);
  if (capabilities === null)
    return { outcome: OUTCOMES_BY_PROBE_STATUS[status] };
  // A car that has just been switched on may give its VIN by now.
  const vin = await readVin(session);
  if (vin !== null) return identifyByVin(storage, session, vin);

  const car = await findCarWithoutVin(storage, capabilities.family);
  return car ? { car: { ...car, capabilities } } : { outcome: "unknownCar" };
};

/**
 * Resolves to `{ car }`, the saved Car that answers on `session`, or to
 * `{ outcome }` with the reason why there is none. A known VIN needs no probe.
 */
export const identifySavedCar = async (storage, session) => {
  const vin = await readVin(session);
  return vin === null
    ? identifyByProbe(storage, session)
    : identifyByVin(storage, session, vin);
};
