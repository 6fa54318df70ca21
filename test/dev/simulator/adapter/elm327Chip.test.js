import { GENERATED_VEHICLES } from "../../../../dev/simulator/generatedVehicles";
import { openSimulatorTerminal } from "../../../helpers/adapterTerminal";

const TIRE_ADDRESSING = ["ATSH750", "ATCRA758", "ATCEA2A", "ATTA2A"];
const TIRE_FLOW_CONTROL = ["ATFCSH750", "ATFCSD2A300000", "ATFCSM1"];

const measureCommandMs = async ({ clock, sendCommands }, command) => {
  const startMs = clock.getMonotonicMs();
  await sendCommands(command);
  return clock.getMonotonicMs() - startMs;
};

describe("factory settings", () => {
  test("print echo, the search, spaces and linefeeds but no header", async () => {
    const { sendCommands, chunks } = await openSimulatorTerminal();

    await sendCommands("ATZ", "0149");

    expect(chunks.join("")).toBe("0149\r\nSEARCHING...\r\n41 49 29 \r\n\r\n>");
  });

  test("number the lines of a multi-frame reply", async () => {
    const { sendCommands } = await openSimulatorTerminal();

    const lines = await sendCommands("ATZ", "0902");

    expect(lines.slice(2, 4)).toEqual(["014", "0: 49 02 01 4A 54 44 "]);
  });
});

describe("timing", () => {
  test("ATSH takes 1 / commandsPerSecond", async () => {
    const terminal = await openSimulatorTerminal({ commandsPerSecond: 4 });

    expect(await measureCommandMs(terminal, "ATSH7E2")).toBe(250);
  });

  test("each of the VIN's frames after the first adds 2 ms", async () => {
    expect(await measureCommandMs(await openSimulatorTerminal(), "0902")).toBe(
      125 + 2 * 2,
    );
  });

  test("only the first request after ATSP0 waits for the protocol search", async () => {
    const terminal = await openSimulatorTerminal({ setupCommands: ["ATSP0"] });

    expect(await measureCommandMs(terminal, "0149")).toBeGreaterThan(4000);
    expect(await measureCommandMs(terminal, "0149")).toBe(125);
  });
});

test("delivers 62 characters in chunks of 20", async () => {
  const { sendCommands, chunks } = await openSimulatorTerminal();

  await sendCommands("0902");

  expect(chunks.map((chunk) => chunk.length)).toEqual([20, 20, 20, 2]);
});

test("a write during a request stops it and loses its first character", async () => {
  const { simulator, clock, chunks } = await openSimulatorTerminal();

  await simulator.adapterLink.write("010D\r");
  await simulator.adapterLink.write("ATRV\r");
  await clock.advance(1000);

  expect(chunks.join("")).toBe("STOPPED\r\r>?\r\r>");
});

test("a bare CR repeats the previous command", async () => {
  const { sendCommands } = await openSimulatorTerminal();

  expect(await sendCommands("0149", "")).toEqual(["7EA03414929"]);
});

test("either ECU may answer a broadcast first", async () => {
  const { sendCommands } = await openSimulatorTerminal();
  const firstLines = new Set();

  for (let index = 0; index < 10; index += 1) {
    firstLines.add((await sendCommands("010D"))[0]);
  }

  expect(firstLines).toEqual(new Set(["7E803410D00", "7EA03410D00"]));
});

test.each(["ATXYZ", "01GG", "0105070C0D103444", "ATFCSM1"])(
  "answers ? to %s",
  async (command) => {
    const { sendCommands } = await openSimulatorTerminal();

    expect(await sendCommands(command)).toEqual(["?"]);
  },
);

test.each([
  ["ATSP6", ["NO DATA"]],
  ["ATSP0", ["SEARCHING...", "UNABLE TO CONNECT"]],
])(
  "with the ignition off, a request after %s gives %j",
  async (command, expectedLines) => {
    const { simulator, sendCommands } = await openSimulatorTerminal();

    simulator.setIgnition(false);

    expect(await sendCommands(command, "0100")).toEqual(expectedLines);
  },
);

describe("the tire ECU", () => {
  test("is silent without its extended address", async () => {
    const { sendCommands } = await openSimulatorTerminal();

    expect(await sendCommands("ATSH750", "2130")).toEqual(["NO DATA"]);
  });

  test("sends its second frame only with flow control", async () => {
    const { sendCommands } = await openSimulatorTerminal();

    expect(await sendCommands(...TIRE_ADDRESSING, "2130")).toHaveLength(1);
    expect(await sendCommands(...TIRE_FLOW_CONTROL, "2130")).toHaveLength(2);
  });

  test("leaves a receive filter that hides other ECUs until ATAR", async () => {
    const { sendCommands } = await openSimulatorTerminal();
    await sendCommands(...TIRE_ADDRESSING, "ATCEA", "ATSH7DF");

    expect(await sendCommands("0149")).toEqual(["NO DATA"]);
    expect(await sendCommands("ATAR", "0149")).toEqual(["7EA03414929"]);
  });
});

test.each([
  [{ supportsMultiPid: false }, ["01490D"], ["7EA03414929"]],
  [{ supportsFlowControl: false }, ["ATFCSH7E2"], ["?"]],
  [{ needsReceiveFilter: true }, ["ATSH7B0", "2107"], ["NO DATA"]],
  [{ alwaysPrintsSpaces: true }, ["0149"], ["7EA 03 41 49 29 "]],
  [{ maxFrameCount: 1 }, ["0902"], ["7E810144902014A5444"]],
])(
  "a clone with %j answers %j with %j",
  async (adapterLimits, commands, expectedLines) => {
    const { sendCommands } = await openSimulatorTerminal({ adapterLimits });

    expect(await sendCommands(...commands)).toEqual(expectedLines);
  },
);

test.each([
  [{}, /^7DA1009621F9A.*,7DA21/],
  [{ needsFlowControl: true }, /^7DA1009621F9A\w{6}$/],
  [{ supportsMode22: false }, /^7DA037F22/],
])(
  "with %j, the reply to 221F9A matches %s",
  async (adapterLimits, expectedPattern) => {
    const { sendCommands } = await openSimulatorTerminal({
      vehicle: GENERATED_VEHICLES.tnga,
      adapterLimits,
    });

    expect((await sendCommands("ATSH7D2", "221F9A")).join()).toMatch(
      expectedPattern,
    );
  },
);
