import { readDiagnostics } from "../../../../src/services/obd/readers/diagnosticsReader";
import { createStubSession } from "../stubSession";

const FAULT_FREE_REPLIES = {
  "7DF 0101": { "7E8": "410100070100" },
  "7DF 03": { "7E8": "4300", "7EA": "4300" },
  "7E0 13B0": { "7E8": "5300" },
  "7E2 13B0": { "7EA": "5300" },
  "7E3 1380": { "7EB": "5300" },
  "700 19020C": { 708: "5902FF" },
  "7D2 19020C": { "7DA": "5902FF" },
};

const readWithReplies = (family, replies, byteCounts = {}) =>
  readDiagnostics(createStubSession({ ...FAULT_FREE_REPLIES, ...replies }), {
    family,
    byteCounts,
  });

describe("readDiagnostics", () => {
  test.each(["gen2", "gen3", "tnga", "standard"])(
    "reports no code and no failure for a fault-free %s car",
    async (family) => {
      expect(await readWithReplies(family, {})).toMatchObject({
        codes: [],
        failedEcus: [],
        milOn: false,
      });
    },
  );

  test("finds a battery code that mode 03 omits", async () => {
    const { codes } = await readWithReplies("gen2", {
      "7E3 1380": { "7EB": "53013011" },
    });

    expect(codes).toEqual([
      { code: "P3011", ecu: "battery", status: "stored" },
    ]);
  });

  test("distinguishes pending from permanent codes", async () => {
    const { codes } = await readWithReplies("gen3", {
      "7DF 07": { "7E8": "47010301" },
      "7DF 0A": { "7EA": "4A010A7F" },
    });

    expect(codes).toEqual([
      { code: "P0301", ecu: "engine", status: "pending" },
      { code: "P0A7F", ecu: "hybrid", status: "permanent" },
    ]);
  });

  test("lists a code that two services report once", async () => {
    const { codes } = await readWithReplies("gen3", {
      "7DF 03": { "7E8": "4301C100", "7EA": "4300" },
      "7E0 13B0": { "7E8": "5301C100" },
    });

    expect(codes).toEqual([{ code: "U0100", ecu: "engine", status: "stored" }]);
  });

  test("reads UDS status bits from the lithium battery ECU", async () => {
    const { codes } = await readWithReplies(
      "tnga",
      { "747 19020C": { "74F": "5902FF0A80002D5234110492340050" } },
      { "747 22182E": 112 },
    );

    expect(codes).toEqual([
      { code: "P0A80", ecu: "battery", status: "stored" },
      { code: "C1234", ecu: "battery", status: "pending" },
    ]);
  });

  test.each([
    ["times out", "timeout"],
    ["refuses", "negativeResponse"],
    ["sends fewer codes than its count", { "7EA": "53020A80" }],
  ])("reports a hybrid ECU that %s as failed", async (_, reply) => {
    const { failedEcus } = await readWithReplies("gen3", { "7E2 13B0": reply });

    expect(failedEcus).toEqual(["hybrid"]);
  });

  test.each(["noData", "negativeResponse"])(
    "accepts %s to the direct request of an engine ECU that answers mode 03",
    async (status) => {
      const { failedEcus } = await readWithReplies("tnga", {
        "700 19020C": status,
      });

      expect(failedEcus).toEqual([]);
    },
  );

  test("reports an engine ECU whose direct request times out as failed", async () => {
    const { failedEcus } = await readWithReplies("tnga", {
      "700 19020C": "timeout",
    });

    expect(failedEcus).toEqual(["engine"]);
  });

  test.each([
    [
      "gen3",
      {
        "7E2 13B0": "negativeResponse",
        "7E2 19020C": { "7EA": "5902FF0A800008" },
      },
    ],
    [
      "tnga",
      { "7D2 19020C": "negativeResponse", "7D2 13B0": { "7DA": "53010A80" } },
    ],
    ["standard", { "7E2 13B0": { "7EA": "53010A80" } }],
  ])(
    "reads the hybrid ECU of a %s car with the service that it accepts",
    async (family, replies) => {
      expect(await readWithReplies(family, replies)).toMatchObject({
        codes: [{ code: "P0A80", ecu: "hybrid", status: "stored" }],
        failedEcus: [],
      });
    },
  );

  test("repeats a broadcast that lacks one ECU's reply", async () => {
    const { codes } = await readWithReplies("standard", {
      "7DF 03": [{ "7E8": "4300" }, { "7EA": "43010A93" }],
    });

    expect(codes).toEqual([{ code: "P0A93", ecu: "hybrid", status: "stored" }]);
  });

  test("decodes the lamp and the monitors of the engine ECU", async () => {
    const result = await readWithReplies("gen3", {
      "7DF 0101": { "7EA": "410100040000", "7E8": "410181130504" },
    });

    expect(result).toMatchObject({
      milOn: true,
      readiness: {
        misfire: "incomplete",
        fuelSystem: "complete",
        components: "na",
        catalyst: "complete",
        evap: "incomplete",
        egrVvt: "na",
      },
    });
  });

  test("returns null readiness when the engine ECU is silent", async () => {
    expect(
      await readWithReplies("gen3", { "7DF 0101": "timeout" }),
    ).toMatchObject({ milOn: null, readiness: null });
  });
});
