import {
  findCarByVin,
  listCars,
  updateCar,
} from "../../../database/carRepository";
import { MS_PER_MINUTE } from "../../../utils/units";
import { probeVehicle } from "../../obd/probe/vehicleProbe";
import { readVin } from "../../obd/readers/vinReader";
import { getVinRefusalReason } from "../../vehicle/pairingIdentification";

const OUTCOMES_BY_PROBE_STATUS = {
  ignitionOff: "ignitionOff",
  unsupported: "unsupportedVehicle",
};

// By then, whatever made an ECU miss a request at pairing has passed.
const SECOND_PROBE_DELAY_MS = 10 * MS_PER_MINUTE;

const needsProbe = ({ capabilities, createdAt }, nowMs) =>
  capabilities === null ||
  (!capabilities.isConfirmed && nowMs - createdAt >= SECOND_PROBE_DELAY_MS);

// A missed reply can only lower this count.
const countFeatures = ({ signals, canBatchEcuParameters, adapterLimits }) =>
  signals.length + Number(canBatchEcuParameters) - adapterLimits.length;

/** Returns the more complete of two probe results, either of which may be null. */
const selectCapabilities = (stored, probed) => {
  if (stored === null) return probed;
  const hasMissedReply =
    probed === null || countFeatures(probed) < countFeatures(stored);
  return { ...(hasMissedReply ? stored : probed), isConfirmed: true };
};

const probeSavedCar = async (database, session, car) => {
  const { status, capabilities: probed } = await probeVehicle(session);
  const capabilities = selectCapabilities(car.capabilities, probed);
  if (capabilities === null || status === "ignitionOff") {
    return { outcome: OUTCOMES_BY_PROBE_STATUS[status] };
  }
  const changes = { family: capabilities.family, capabilities };
  // A full disk must not prevent coaching. The next connection probes again.
  await updateCar(database, car.id, changes).catch(() => {});
  return { car: { ...car, ...changes } };
};

const identifyByVin = async ({ database, platform }, session, vin) => {
  const car = await findCarByVin(database, vin);
  if (car === null) {
    return {
      outcome: getVinRefusalReason(vin) ? "unsupportedVehicle" : "unknownCar",
    };
  }
  return needsProbe(car, platform.clock.getTimeMs())
    ? probeSavedCar(database, session, car)
    : { car };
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
 * `{ outcome }` with the reason why there is none. A car with a VIN is probed
 * only twice, at pairing and once later, so that a missed reply is not permanent.
 */
export const identifySavedCar = async (storage, session) => {
  const vin = await readVin(session);
  return vin === null
    ? identifyByProbe(storage, session)
    : identifyByVin(storage, session, vin);
};
