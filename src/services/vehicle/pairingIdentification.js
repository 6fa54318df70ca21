import { findCarByVin } from "../../database/carRepository";
import { probeVehicle } from "../obd/probe/vehicleProbe";
import { isIgnitionOn } from "../obd/readers/ignition";
import { readVin } from "../obd/readers/vinReader";
import { decodeVin } from "./vinDecoder";

const MAX_VIN_READ_COUNT = 4;

/** Returns "otherMake", "plugIn" or "notHybrid" when `vin` rules the car out, else null. */
export const getVinRefusalReason = (vin) => {
  const { make, powertrain } = decodeVin(vin);
  if (make === null) return "otherMake";
  if (powertrain === null || powertrain === "hybrid") return null;
  return powertrain === "plugIn" ? "plugIn" : "notHybrid";
};

// A corrupt VIN, once saved, would never match again, so two reads must agree.
const readConfirmedVin = async (session) => {
  const vins = [];
  while (vins.length < MAX_VIN_READ_COUNT) {
    const vin = await readVin(session);
    if (vins.includes(vin)) return vin;
    vins.push(vin);
  }
  return null;
};

const findVinRefusal = (vin) => {
  const reason = vin === null ? null : getVinRefusalReason(vin);
  return reason === null ? null : { outcome: "unsupported", reason };
};

const describeHybrid = async (database, vin, capabilities) => {
  const { make, model, year } = decodeVin(vin);
  const vehicle = { vin, make, model, year, capabilities };
  const car = vin === null ? null : await findCarByVin(database, vin);
  if (car !== null) return { ...vehicle, outcome: "knownCar", car };
  const isModelKnown = model !== null && year !== null;
  return { ...vehicle, outcome: isModelKnown ? "newCar" : "unknownModel" };
};

/**
 * Resolves to the identification of the car on `session`, and saves nothing.
 * Its `outcome` is one of:
 * - "knownCar", with the saved `car`;
 * - "newCar", with `vin`, `make`, `model` and `year`;
 * - "unknownModel", with those fields null where unknown;
 * - "unsupported", with a `reason` as in `getVinRefusalReason`;
 * - "ignitionOff".
 */
export const identifyNewConnection = async (database, session) => {
  if (!(await isIgnitionOn(session))) return { outcome: "ignitionOff" };
  // Refusing by VIN first spares another make the probe's Toyota requests.
  const earlyVin = await readConfirmedVin(session);
  const earlyRefusal = findVinRefusal(earlyVin);
  if (earlyRefusal !== null) return earlyRefusal;

  const { status, reason, capabilities } = await probeVehicle(session);
  if (status !== "supported") return { outcome: status, reason };

  // A car that has just been switched on may give its VIN only by now.
  const vin = earlyVin ?? (await readConfirmedVin(session));
  return findVinRefusal(vin) ?? describeHybrid(database, vin, capabilities);
};
