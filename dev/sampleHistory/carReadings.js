import { createTripHealthCollector } from "../../src/services/health/tripHealth";

const PACKS = {
  nimh: { signal: "moduleVoltages", moduleCount: 14, restV: 218, ohms: 0.25 },
  lithium: { signal: "cellVoltages", moduleCount: 70, restV: 259, ohms: 0.09 },
};
// A drive in miniature: eleven steps above 20 A and one sustained discharge.
const CURRENTS_A = [3, 42, -25, 30, -38, 6, 58, 64, 71, -30, 12, 47, -18, 9];
const WEAK_MODULE_INDEX = 6;
const WEAK_MODULE_EXTRA_OHMS = 0.0075;
const TIRE_REFILL_DAYS = 140;

/** Returns a repeatable value from -1 to 1 for `seed`. */
const getNoise = (seed) => Math.sin(seed * seed * 12.9898);

const buildBatteryValues = ({ pack, ohms, hasWeakModule }, battCurrentA) => {
  const battVoltageV = pack.restV - ohms * battCurrentA;
  const voltages = Array.from({ length: pack.moduleCount }, (_, index) => {
    const isWeak = hasWeakModule && index === WEAK_MODULE_INDEX;
    return (
      (battVoltageV / pack.moduleCount) * (1 + 0.003 * getNoise(index + 1)) -
      (isWeak ? WEAK_MODULE_EXTRA_OHMS * battCurrentA : 0)
    );
  });
  return { battCurrentA, battVoltageV, [pack.signal]: voltages };
};

const buildConditionValues = ({ ambientC, ageDays, seed }) => {
  const coldPressureKpa =
    240 + 0.6 * (ambientC - 12) - 0.12 * (ageDays % TIRE_REFILL_DAYS);
  return {
    coolantC: 90 + ambientC / 10 + getNoise(seed + 1),
    misfireCounts: [getNoise(seed + 2) > 0.7 ? 2 : 0, 0, 0, 0],
    longFuelTrimPct: 1.5 + ageDays / 300 + getNoise(seed + 3),
    catalystC: 610 + 45 * getNoise(seed + 4),
    wheelCylinderSensorV: 0.49,
    tirePressuresKpa: [6, 4, -3, -7].map((offset) => coldPressureKpa + offset),
    tirePositions: ["FL", "FR", "RL", "RR"],
  };
};

/**
 * Returns the trip health result of generated readings. The pack's resistance
 * grows by 6% a year and by 2% for each °C of cold.
 */
export const generateTripHealth = ({
  car,
  trip,
  seed,
  ageDays,
  hasWeakModule,
}) => {
  const pack = car.family === "tnga" ? PACKS.lithium : PACKS.nimh;
  const ambientC = trip.avgAmbientC;
  const battTempC = 17 + 0.6 * ambientC;
  const ohms =
    pack.ohms *
    (1 + (0.06 * ageDays) / 365) *
    0.98 ** (battTempC - 25) *
    (1 + 0.04 * getNoise(seed));

  const collector = createTripHealthCollector();
  [
    { battTempC, ...buildConditionValues({ ambientC, ageDays, seed }) },
    ...CURRENTS_A.map((currentA) =>
      buildBatteryValues({ pack, ohms, hasWeakModule }, currentA),
    ),
  ].forEach((values, index) =>
    collector.addReading({ monotonicMs: index * 1000, values }),
  );
  return collector.getResult();
};
