import { createFuelRateDeriver } from "../signals/fuelRate";
import { createCoachingPlanner } from "./coachingPlanner";
import { createEcuQueryPlanner } from "./ecuQueryPlanner";
import { createPollConditions } from "./pollConditions";
import { runPollStep } from "./pollStep";

// An ECU query takes three or four commands. Three broadcasts between two keep
// coaching above 3 Hz at 8 commands a second, however many queries are due.
const MIN_BROADCAST_COUNT = 3;

/**
 * Returns `{ pollNext() }`, which sends the next request for a car with
 * `capabilities` and resolves to a reading `{ status, monotonicMs, values }`.
 * `status` is "ok", "noEcu", "busError" or "failed". `values` holds only the
 * signals of that request, null when refused, timed out or out of range.
 */
export const createPollScheduler = ({ session, capabilities, clock }) => {
  const planCoachingRound = createCoachingPlanner(capabilities);
  const planEcuQuery = createEcuQueryPlanner(capabilities);
  const pollConditions = createPollConditions();
  const deriveFuelRate = createFuelRateDeriver();
  let pendingSteps = [];
  // Counts only answered broadcasts, so a silent or failing bus gets no ECU queries.
  let broadcastCount = 0;

  const planSteps = (nowMs) => {
    const context = {
      nowMs,
      conditions: pollConditions.evaluateConditions(nowMs),
    };
    const querySteps =
      broadcastCount >= MIN_BROADCAST_COUNT ? planEcuQuery(context) : [];
    if (querySteps.length > 0) {
      broadcastCount = 0;
      return querySteps;
    }
    return planCoachingRound(context);
  };

  const pollNext = async () => {
    const startMs = clock.getMonotonicMs();
    if (pendingSteps.length === 0) {
      pendingSteps = planSteps(startMs);
    }
    const step = pendingSteps.shift();
    const reading = await runPollStep({ session, clock }, step);
    pollConditions.addReading(reading, reading.monotonicMs - startMs);
    if (step.isBroadcast && reading.status === "ok") {
      broadcastCount += 1;
    }
    return {
      ...reading,
      values: deriveFuelRate(reading.values, reading.monotonicMs),
    };
  };

  return { pollNext };
};
