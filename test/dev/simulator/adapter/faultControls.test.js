import { openSimulatorTerminal } from "../../../helpers/adapterTerminal";

const PEDAL_REPLY = "7EA03414929\r\r>";

const requestPedal = async ({ simulator, clock }, waitMs) => {
  await simulator.adapterLink.write("0149\r");
  await clock.advance(waitMs);
};

const requestWithFault = async (fault) => {
  const terminal = await openSimulatorTerminal();
  terminal.simulator.injectReplyFault(fault);
  await requestPedal(terminal, 2000);
  return terminal;
};

describe("reply faults", () => {
  test("a split reply has the same text in several chunks", async () => {
    const { chunks } = await requestWithFault("split");

    expect(chunks.length).toBeGreaterThan(1);
    expect(chunks.join("")).toBe(PEDAL_REPLY);
  });

  test("a merged reply shares one chunk with the next", async () => {
    const terminal = await requestWithFault("merged");

    await terminal.sendCommands("ATH1");

    expect(terminal.chunks).toEqual([`${PEDAL_REPLY}OK\r\r>`]);
  });

  test("a late reply misses the 2 s timeout and still precedes the next", async () => {
    const terminal = await requestWithFault("late");

    expect(terminal.chunks).toEqual([]);
    expect(await terminal.sendCommands("ATH1")).toEqual(["7EA03414929", "OK"]);
  });

  test("a garbled reply differs from the original", async () => {
    const { chunks } = await requestWithFault("garbled");

    expect(chunks.join("")).not.toBe(PEDAL_REPLY);
  });

  test("the seed alone decides the random faults", async () => {
    const recordChunks = async (seed) => {
      const terminal = await openSimulatorTerminal({ seed });
      terminal.simulator.setReplyFaultRates({ split: 0.3, garbled: 0.3 });
      for (let index = 0; index < 20; index += 1)
        await requestPedal(terminal, 200);
      return terminal.chunks;
    };

    expect(await recordChunks(7)).toEqual(await recordChunks(7));
    expect(await recordChunks(7)).not.toEqual(await recordChunks(8));
  });
});

test("a reset prints LV RESET and restores the factory settings", async () => {
  const { simulator, clock, chunks, sendCommands } =
    await openSimulatorTerminal();

  simulator.resetAdapter();
  await clock.advance(10);

  expect(chunks.join("")).toContain("LV RESET");
  expect(await sendCommands("0149")).toEqual([
    "0149",
    "SEARCHING...",
    "41 49 29 ",
  ]);
});

test.each([
  ["setPlugged", "disconnected", "connectionFailed"],
  ["setInRange", "disconnected", "connectionFailed"],
  ["setBluetoothEnabled", "bluetoothOff", "bluetoothOff"],
])(
  "%s(false) reports %s, and connect then fails with %s",
  async (control, lossCode, connectCode) => {
    const { simulator, onDisconnect, connect } = await openSimulatorTerminal();

    simulator[control](false);

    expect(onDisconnect.mock.calls).toMatchObject([[{ code: lossCode }]]);
    await expect(connect()).rejects.toMatchObject({ code: connectCode });
  },
);

test.each([
  ["setPlugged", ["ATI", "ELM327 v1.5"]],
  ["setInRange", ["ELM327 v1.5"]],
])("after %s off and on, ATI prints %j", async (control, expectedLines) => {
  const { simulator, connect, sendCommands } = await openSimulatorTerminal();

  simulator[control](false);
  simulator[control](true);
  await connect();

  expect(await sendCommands("ATI")).toEqual(expectedLines);
});

test("disconnect cancels a pending connect without calling onDisconnect", async () => {
  const { simulator, onDisconnect } = await openSimulatorTerminal();
  const { adapterLink, deviceId } = simulator;

  const connection = adapterLink.connect(deviceId, { onDisconnect });
  adapterLink.disconnect();

  await expect(connection).rejects.toMatchObject({ code: "disconnected" });
  expect(onDisconnect).not.toHaveBeenCalled();
});
