import { BRAKE_HEADER, TIRE_HEADER } from "../ecuAddresses";
import { defineQuery, RARE_INTERVAL_MS, TIRE_INTERVAL_MS } from "./queries";

const TIRE_POSITIONS = { 1: "FL", 2: "FR", 3: "RL", 4: "RR" };
// A sensor reports no value until its wheel has turned.
const NO_PRESSURE_BYTES = [0x00, 0xff];

const decodeTirePressureKpa = (byte) =>
  NO_PRESSURE_BYTES.includes(byte)
    ? null
    : Math.max(0, (byte / 58 - 0.5) * 100);

const WHEEL_CYLINDER_SENSOR = {
  header: BRAKE_HEADER,
  request: "2107",
  minByteCount: 1,
  signals: { wheelCylinderSensorV: (bytes) => bytes[0] / 51 },
};

const MODE_21_TIRE_PRESSURES = {
  header: TIRE_HEADER,
  request: "2130",
  minByteCount: 4,
  signals: {
    tirePressuresKpa: (bytes) => bytes.slice(0, 4).map(decodeTirePressureKpa),
  },
};

const MODE_22_TIRE_PRESSURES = {
  header: TIRE_HEADER,
  request: "221005",
  minByteCount: 8,
  signals: {
    tirePressuresKpa: (bytes) =>
      [1, 3, 5, 7].map((offset) => decodeTirePressureKpa(bytes[offset])),
  },
};

const TIRE_SENSOR_POSITIONS = {
  header: TIRE_HEADER,
  request: "222021",
  minByteCount: 4,
  prerequisite: MODE_22_TIRE_PRESSURES,
  signals: {
    tirePositions: (bytes) =>
      bytes.slice(0, 4).map((byte) => TIRE_POSITIONS[byte] ?? null),
  },
};

/** Queries of the brake and tire ECUs, which cannot report speed in between. */
export const CHASSIS_QUERIES = [
  defineQuery([WHEEL_CYLINDER_SENSOR], RARE_INTERVAL_MS, "stopped"),
  defineQuery(
    [MODE_21_TIRE_PRESSURES, MODE_22_TIRE_PRESSURES, TIRE_SENSOR_POSITIONS],
    TIRE_INTERVAL_MS,
    "stopped",
  ),
];
