import { parseArgs } from "node:util";
import { z } from "zod";
import { runFaultDrive } from "../faults/faultDrive";
import { createFaultScenario } from "../faults/faultScenario";

const USAGE =
  "Usage: npm run faults -- [--count 1000] [--first-seed 1], with positive integers";
const positiveIntegerSchema = z.coerce.number().int().positive();

const parseOptions = () => {
  try {
    const { values } = parseArgs({
      options: {
        count: { type: "string", default: "1000" },
        "first-seed": { type: "string", default: "1" },
      },
    });
    return {
      runCount: positiveIntegerSchema.parse(values.count),
      firstSeed: positiveIntegerSchema.parse(values["first-seed"]),
    };
  } catch {
    console.error(USAGE);
    return process.exit(1);
  }
};

const runFaultDrives = async ({ runCount, firstSeed }) => {
  const faultCounts = {};
  const failures = [];
  for (let seed = firstSeed; seed < firstSeed + runCount; seed += 1) {
    const scenario = createFaultScenario(seed);
    for (const { name } of scenario.faults)
      faultCounts[name] = (faultCounts[name] ?? 0) + 1;
    const violations = await runFaultDrive(scenario);
    const { drive, ...parameters } = scenario;
    if (violations.length > 0) failures.push({ ...parameters, violations });
  }
  const report = {
    runCount,
    failedRunCount: failures.length,
    faultCounts,
    failures,
  };
  console.log(JSON.stringify(report, null, 2));
  process.exitCode = failures.length > 0 ? 1 : 0;
};

runFaultDrives(parseOptions());
