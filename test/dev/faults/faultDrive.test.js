import { FAULTS } from "../../../dev/faults/faultActions";
import { runFaultDrive } from "../../../dev/faults/faultDrive";
import { createFaultScenario } from "../../../dev/faults/faultScenario";

const SCENARIOS = [4, 26, 54, 59].map(createFaultScenario);

test("the subset has every kind of fault", () => {
  const names = SCENARIOS.flatMap(({ faults }) =>
    faults.map(({ name }) => name),
  );

  expect(new Set(names)).toEqual(new Set(Object.keys(FAULTS)));
});

test.each(SCENARIOS)("seed $seed violates no invariant", async (scenario) => {
  expect(await runFaultDrive(scenario)).toEqual([]);
});
