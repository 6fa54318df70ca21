import { convertKmhToMps } from "../../src/utils/units";
import { getLegPosition } from "./roads";

const MIN_HIGHWAY_SPEED_KMH = 80;
const RED_LIGHT_PROBABILITY = 0.6;
const TURN_SPEED_MPS = 6;
const CREEP_SPEED_MPS = 1;
const GLIDE_DECELERATION_MPS2 = 0.13;
// Above the 0.3 g at which the app warns.
const HARD_BRAKE_DECELERATION_MPS2 = 3.6;
const PARKED_DURATION_SEC = 8;

const interpolateLinearly = (from, to, fraction) =>
  from + (to - from) * fraction;

/** Returns how a driver with `skill`, from 0 to 1, drives `leg` this time. */
const chooseLegStyle = (leg, skill, random) => {
  const isHighway = leg.speedLimitKmh >= MIN_HIGHWAY_SPEED_KMH;
  const speedFactor = interpolateLinearly(1.06, 0.96, skill) + 0.06 * random();
  const brakesHard = random() < interpolateLinearly(0.2, 0.06, skill);
  return {
    cruiseSpeedMps: convertKmhToMps(leg.speedLimitKmh) * speedFactor,
    accelerationMps2: interpolateLinearly(1.15, 0.75, skill) + 0.8 * random(),
    decelerationMps2: interpolateLinearly(1.15, 0.7, skill) + 0.5 * random(),
    brakesHard: brakesHard && !isHighway,
    glides: !isHighway && random() < interpolateLinearly(0.05, 0.8, skill),
  };
};

const chooseExitSpeedMps = (leg, nextLeg, random) => {
  if (!nextLeg) return 0;
  const lowerLimitKmh = Math.min(leg.speedLimitKmh, nextLeg.speedLimitKmh);
  if (lowerLimitKmh >= MIN_HIGHWAY_SPEED_KMH) {
    return convertKmhToMps(lowerLimitKmh);
  }
  return random() < RED_LIGHT_PROBABILITY ? 0 : TURN_SPEED_MPS;
};

// Drivers change speed more gently the faster they go.
const scaleForSpeed = (rateMps2, speedMps) =>
  rateMps2 * Math.min(1, 18 / (10 + speedMps));

/** Appends one state per second to `states` until the car has covered `leg`. */
const driveLeg = (states, leg, style, exitSpeedMps) => {
  const decelerationMps2 = style.brakesHard
    ? HARD_BRAKE_DECELERATION_MPS2
    : scaleForSpeed(style.decelerationMps2, style.cruiseSpeedMps - 8);
  let { speedMps } = states.at(-1);
  let isGliding = false;
  for (let distanceM = 0; distanceM < leg.lengthM; distanceM += speedMps) {
    if (speedMps >= style.cruiseSpeedMps) isGliding = style.glides;
    if (speedMps < 0.82 * style.cruiseSpeedMps) isGliding = false;
    const isPulsing = speedMps > 0.8 * style.cruiseSpeedMps;
    const accelerationMps2 =
      scaleForSpeed(style.accelerationMps2, speedMps) * (isPulsing ? 0.3 : 1);
    const remainingM = Math.max(leg.lengthM - distanceM - speedMps, 0);
    const nextSpeedMps = Math.min(
      speedMps + (isGliding ? -GLIDE_DECELERATION_MPS2 : accelerationMps2),
      Math.max(style.cruiseSpeedMps, speedMps - GLIDE_DECELERATION_MPS2),
      Math.sqrt(exitSpeedMps ** 2 + 2 * decelerationMps2 * remainingM),
    );
    speedMps = Math.max(
      nextSpeedMps,
      speedMps - decelerationMps2,
      CREEP_SPEED_MPS,
    );
    states.push({ speedMps, position: getLegPosition(leg, distanceM) });
  }
};

const waitAtPosition = (states, position, durationSec) => {
  for (let elapsedSec = 0; elapsedSec < durationSec; elapsedSec += 1) {
    states.push({ speedMps: 0, position });
  }
};

/**
 * Returns one `{ speedMps, position }` per second of a drive along `road`, from
 * parked to parked. `random` returns numbers from 0 to 1.
 */
export const generateMotionStates = ({ road, skill }, random) => {
  const states = [];
  waitAtPosition(states, road[0].points[0], PARKED_DURATION_SEC);
  road.forEach((leg, legIndex) => {
    const exitSpeedMps = chooseExitSpeedMps(leg, road[legIndex + 1], random);
    driveLeg(states, leg, chooseLegStyle(leg, skill, random), exitSpeedMps);
    if (exitSpeedMps === 0) {
      waitAtPosition(states, leg.points.at(-1), 5 + 35 * random());
    }
  });
  return states;
};
