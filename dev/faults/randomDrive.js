import { MS_PER_SECOND } from "../../src/utils/units";
import { createDrive } from "../simulator/drives";

// In km/h a second: 0.14 g, 0.2 g and 0.45 g.
const ACCELERATION_KMH = 5;
export const GENTLE_BRAKING_KMH = 7;
const HARD_BRAKING_KMH = 16;
const HARD_STOP_PROBABILITY = 0.3;
const LAT_PER_KMH_SECOND = 1 / 3600 / 111;

const buildRamp = (topSpeedKmh, stepKmh) =>
  Array.from(
    { length: Math.ceil(topSpeedKmh / stepKmh) },
    (_, index) => index * stepKmh,
  );

/** Returns the speed in each second of pulling away, cruising, braking and waiting. */
const buildCycleSpeeds = (random, brakingKmh) => {
  const topSpeedKmh = random.getInteger(40, 100);
  return [
    ...buildRamp(topSpeedKmh, ACCELERATION_KMH),
    ...Array(random.getInteger(10, 30)).fill(topSpeedKmh),
    ...buildRamp(topSpeedKmh, brakingKmh).reverse(),
    ...Array(random.getInteger(3, 10)).fill(0),
  ];
};

const buildSignals = (speedKmh) => {
  const isEngineOn = speedKmh > 25;
  const battCurrentA = speedKmh / 2 - 20;
  return {
    speedKmh,
    rpm: isEngineOn ? 1000 + speedKmh * 15 : 0,
    fuelRateLph: isEngineOn ? 1 + speedKmh / 25 : 0,
    pedalPct: speedKmh / 3,
    battCurrentA,
    battVoltageV: 220 - battCurrentA / 4,
    battTempC: 25,
    acPowerW: 0,
  };
};

/** Returns a stop-and-go drive of `durationMs` or more. */
export const createRandomDrive = (random, durationMs) => {
  const speedsKmh = [];
  while ((speedsKmh.length - 1) * MS_PER_SECOND < durationMs) {
    const isHardStop = random.getFraction() < HARD_STOP_PROBABILITY;
    speedsKmh.push(
      ...buildCycleSpeeds(
        random,
        isHardStop ? HARD_BRAKING_KMH : GENTLE_BRAKING_KMH,
      ),
    );
  }
  let lat = 42;
  const rows = speedsKmh.map((speedKmh, second) => {
    lat += speedKmh * LAT_PER_KMH_SECOND;
    return {
      t: second * MS_PER_SECOND,
      lat,
      lng: -83,
      ...buildSignals(speedKmh),
    };
  });
  return createDrive(rows);
};
