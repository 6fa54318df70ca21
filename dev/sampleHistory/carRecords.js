import { insertDiagnosticSnapshot } from "../../src/database/diagnosticSnapshotRepository";
import { listWearParts } from "../../src/database/wearPartRepository";
import { saveTripHealth } from "../../src/services/health/tripHealth";
import {
  getOdometer,
  recordOdometer,
} from "../../src/services/maintenance/odometer";
import { BRAKE_PADS_KEY } from "../../src/services/maintenance/padWear";
import {
  addDefaultParts,
  setPadWear,
} from "../../src/services/maintenance/partEditing";
import { saveServiceRecord } from "../../src/services/maintenance/serviceEditing";
import { decodeMonitorStatus } from "../../src/services/obd/signals/readinessDecoder";
import {
  addCalendarDays,
  getInstantAtHour,
  getTodayDate,
} from "../../src/utils/calendarDates";
import { MS_PER_DAY } from "../../src/utils/units";
import { generateTripHealth } from "./carReadings";

const MILES_PER_YEAR = 7_900;
// Replies to 0101: every monitor complete, with the lamp off and on.
const LAMP_OFF_PAYLOAD = "41010007E500";
const LAMP_ON_PAYLOAD = "41018107E500";

// The last oil change was under a year ago by less than 14 days, so it is due soon.
const SERVICES = [
  {
    templateKey: "cabinFilter",
    ageDays: 400,
    costMinor: 2400,
    note: "Fitted it myself",
  },
  {
    templateKey: "oil",
    ageDays: 355,
    costMinor: 8900,
    note: "0W-20 synthetic",
  },
  { templateKey: "engineAirFilter", ageDays: 355, costMinor: 3200, note: "" },
  { templateKey: "tireRotation", ageDays: 270, costMinor: 3000, note: "" },
  { templateKey: "engineCoolant", ageDays: 210, costMinor: 14500, note: "" },
  { templateKey: "inverterCoolant", ageDays: 210, costMinor: 11000, note: "" },
  { templateKey: "tireRotation", ageDays: 95, costMinor: 3000, note: "" },
  {
    templateKey: "brakeInspection",
    ageDays: 95,
    costMinor: null,
    note: "Front pads 7 mm",
  },
  { templateKey: "brakeFluid", ageDays: 40, costMinor: 12900, note: "" },
];

const SCANS = [
  { ageDays: 130, codes: [] },
  { ageDays: 62, codes: [{ code: "P0456", ecu: "engine", status: "stored" }] },
  { ageDays: 2, codes: [] },
];

/** The older, NiMH car shows a weak block on two recent trips. */
const addTripHealth = (services, { car, trips }) => {
  const weakTrips = car.family === "tnga" ? [] : [trips.at(-2), trips.at(-7)];
  const saveHealth = (trip, seed) => {
    const result = generateTripHealth({
      car,
      trip,
      seed,
      ageDays: (trip.startAt - trips[0].startAt) / MS_PER_DAY,
      hasWeakModule: weakTrips.includes(trip),
    });
    return saveTripHealth(services, { trip, result });
  };
  return Promise.all(trips.map(saveHealth));
};

const addMaintenance = async (services, { car, firstTrip }) => {
  const { database, platform } = services;
  const carId = car.id;
  const ageYears = Number(firstTrip.localDate.slice(0, 4)) + 1 - car.year;
  await recordOdometer(services, {
    carId,
    at: firstTrip.startAt,
    odometerMi: ageYears * MILES_PER_YEAR,
    source: "driver",
  });
  await addDefaultParts(services, car);
  const parts = await listWearParts(database, carId);
  const getPartId = (key) => parts.find((part) => part.templateKey === key).id;
  await setPadWear(services, {
    partId: getPartId(BRAKE_PADS_KEY),
    wearPct: 38,
  });

  for (const { templateKey, ageDays, costMinor, note } of SERVICES) {
    const date = addCalendarDays(getTodayDate(platform.clock), -ageDays);
    if (date <= firstTrip.localDate) continue;
    const toAt = getInstantAtHour(platform.clock, date, 12);
    const odometer = await getOdometer(database, { carId, toAt });
    const odometerMi = Math.round(odometer.odometerMi);
    await saveServiceRecord(services, {
      carId,
      values: {
        partId: getPartId(templateKey),
        date,
        odometerMi,
        costMinor,
        note,
      },
    });
  }
};

const addScans = async ({ database, platform }, { car, firstTrip }) => {
  for (const { ageDays, codes } of SCANS) {
    const at = platform.clock.getTimeMs() - ageDays * MS_PER_DAY;
    if (at < firstTrip.startAt) continue;
    await insertDiagnosticSnapshot(database, {
      id: platform.createId(),
      carId: car.id,
      at,
      codes,
      failedEcus: [],
      ...decodeMonitorStatus(
        codes.length > 0 ? LAMP_ON_PAYLOAD : LAMP_OFF_PAYLOAD,
      ),
    });
  }
};

/** Adds the battery, condition, diagnostic and maintenance records of `car` over its stored `trips`, oldest first. */
export const addSampleCarRecords = (storage, { car, trips }) =>
  storage.database.transact(async (transaction) => {
    const services = { ...storage, database: transaction };
    await addTripHealth(services, { car, trips });
    await addMaintenance(services, { car, firstTrip: trips[0] });
    await addScans(services, { car, firstTrip: trips[0] });
  });
