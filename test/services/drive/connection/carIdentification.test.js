import { GENERATED_VEHICLES } from "../../../../dev/simulator/generatedVehicles";
import { getCar } from "../../../../src/database/carRepository";
import { MS_PER_HOUR } from "../../../../src/utils/units";
import { createRecordingHarness, STOPPED } from "../../../helpers/driveHarness";

const { gen3 } = GENERATED_VEHICLES;
// Without a reply to 2181, the probe takes this car for the standard family.
const UNRESPONSIVE_GEN3 = {
  ...gen3,
  answerRequest: (message, state) =>
    message.request === "2181" ? [] : gen3.answerRequest(message, state),
};
// Only the probe reads the second PID bitmap.
const PROBE_REQUEST = "0120";

const startLaterTrip = async (harness, vehicle) => {
  await harness.parkCar();
  harness.clock.jumpWallTime(MS_PER_HOUR);
  harness.moveAdapter(vehicle);
};

const countProbes = ({ simulator }) =>
  simulator.getCommandLog().filter(({ command }) => command === PROBE_REQUEST)
    .length;

test.each([
  ["at pairing", UNRESPONSIVE_GEN3, gen3],
  ["on the later trip", gen3, UNRESPONSIVE_GEN3],
])(
  "stores the full capabilities after a missed reply %s",
  async (_, pairedVehicle, laterVehicle) => {
    const harness = await createRecordingHarness({ vehicle: pairedVehicle });

    await startLaterTrip(harness, laterVehicle);
    await harness.holdState(STOPPED, 60);

    expect(await getCar(harness.database, harness.car.id)).toMatchObject({
      family: "gen3",
      capabilities: { signals: expect.arrayContaining(["moduleVoltages"]) },
    });
  },
);

test("probes a car only twice in three trips", async () => {
  const harness = await createRecordingHarness();
  await startLaterTrip(harness, gen3);
  await harness.holdState(STOPPED, 60);

  await startLaterTrip(harness, gen3);
  await harness.holdState(STOPPED, 20);

  expect(countProbes(harness)).toBe(2);
});

test("records within 10 s of the VIN of a car that first gave none", async () => {
  const harness = await createRecordingHarness();
  await harness.parkCar();
  harness.moveAdapter({ ...gen3, vin: null });
  await harness.waitUntil((state) => state.connectionProblem === "unknownCar");

  harness.simulator.setVehicle(gen3);
  await harness.clock.advance(10_000);

  expect(harness.getState().isRecording).toBe(true);
});
