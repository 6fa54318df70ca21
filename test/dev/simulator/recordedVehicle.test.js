import { createRecordedVehicle } from "../../../dev/simulator/recordedVehicle";
import { openSimulatorTerminal } from "../../helpers/adapterTerminal";

const RECORDING = {
  supportedMode01Pids: { "7E8": ["05", "0D"], "7EA": ["49"] },
  responses: {
    "7DF": {
      "010D": [["7E803410D11"], ["7E803410D22"]],
      "0149": [["7EA03414933"]],
    },
  },
  substitutes: { "7DF": { "0105": { responses: [["7E803410544"]] } } },
};

const openRecordedTerminal = (options) =>
  openSimulatorTerminal({ vehicle: createRecordedVehicle(RECORDING, options) });

test("cycles through the recorded replies", async () => {
  const { sendCommands } = await openRecordedTerminal();

  expect(await sendCommands("010D", "010D")).toEqual(["7E803410D22"]);
  expect(await sendCommands("010D")).toEqual(["7E803410D11"]);
});

test("builds each ECU's bitmap, with the next-range bit", async () => {
  const { sendCommands } = await openRecordedTerminal();

  expect((await sendCommands("0100")).sort()).toEqual([
    "7E806410008080000",
    "7EA06410000000001",
  ]);
});

test("assembles a batch from single and substitute replies", async () => {
  const { sendCommands } = await openRecordedTerminal();

  expect((await sendCommands("010D4905")).sort()).toEqual([
    "7E805410D110544",
    "7EA03414933",
  ]);
});

test("answers NO DATA to a request that was not recorded", async () => {
  const { sendCommands } = await openRecordedTerminal();

  expect(await sendCommands("ATSH7E2", "2181")).toEqual(["NO DATA"]);
});

test.each([
  [null, "NO DATA"],
  ["JTDKN3DU0C1000001", "7E810144902014A5444"],
])(
  "with the VIN %s, the reply to 0902 starts with %s",
  async (vin, expectedLine) => {
    const { sendCommands } = await openRecordedTerminal({ vin });

    expect((await sendCommands("0902"))[0]).toBe(expectedLine);
  },
);
