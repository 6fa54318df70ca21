import { createScriptedAdapter } from "../scriptedAdapter";

const FORMAT_COMMANDS = ["ATZ", "ATE0", "ATL0", "ATS0", "ATH1"];
const PROTOCOL_COMMANDS = ["ATSP6", "ATAT1", "0100"];

describe("adapter initialization", () => {
  test("selects protocol 6 without a search when reconnecting", async () => {
    const adapter = createScriptedAdapter();

    await adapter.openSession();

    expect(adapter.commands).toEqual([
      ...FORMAT_COMMANDS,
      ...PROTOCOL_COMMANDS,
    ]);
  });

  test("waits 19 s for the protocol search when pairing", async () => {
    const adapter = createScriptedAdapter({
      "0100": [{ text: "UNABLE TO CONNECT", delayMs: 19_000 }],
    });

    await adapter.openSession({ isPairing: true });

    expect(adapter.commands).toEqual([
      ...FORMAT_COMMANDS,
      "ATSP0",
      "0100",
      ...PROTOCOL_COMMANDS,
    ]);
  });

  test.each([
    ["18 DA F1 10 06 41 00 00 18 00 00", true],
    ["48 6B 10 41 00 00 18 00 00 1C", true],
    ["7E8 06 41 00 00 18 00 00", false],
    ["UNABLE TO CONNECT", false],
  ])("sets usesOtherProtocol after %j to %s", async (replyText, expected) => {
    const adapter = createScriptedAdapter({
      "0100": [`SEARCHING...\r${replyText}`, "NO DATA"],
    });

    const session = await adapter.openSession({ isPairing: true });

    expect(session.usesOtherProtocol).toBe(expected);
  });

  test("accepts a car that answers on both 29-bit and 11-bit CAN", async () => {
    const adapter = createScriptedAdapter({
      "0100": ["18DAF11006410000180000", "7E806410000180000"],
    });

    const session = await adapter.openSession({ isPairing: true });

    expect(session.usesOtherProtocol).toBe(false);
  });

  test("repeats a lost or refused ATZ", async () => {
    const adapter = createScriptedAdapter({ ATZ: [null, "?"] });

    await adapter.openSession();

    expect(adapter.commands.slice(0, 3)).toEqual(["ATZ", "ATZ", "ATZ"]);
  });

  test("continues when an optional setting is refused", async () => {
    const adapter = createScriptedAdapter({ ATS0: ["?"], ATAT1: ["?"] });

    await adapter.openSession();

    expect(adapter.commands).toContain("0100");
  });

  test("waits 25 s for the first write while the pairing dialog is open", async () => {
    const { adapterLink, clock, commands, openSession } =
      createScriptedAdapter();
    const { write } = adapterLink;
    adapterLink.write = jest.fn(write).mockImplementationOnce(async (text) => {
      await new Promise((resolve) => clock.startTimeout(resolve, 25_000));
      await write(text);
    });

    await openSession();

    expect(commands).toEqual([...FORMAT_COMMANDS, ...PROTOCOL_COMMANDS]);
  });

  test.each([
    ["noResponse", { ATZ: [null, null, null] }],
    ["unsupportedDevice", { ATH1: ["?", "?", "?"] }],
  ])("disconnects and rejects with %s after %j", async (code, script) => {
    const adapter = createScriptedAdapter(script);

    await expect(adapter.openSession()).rejects.toMatchObject({ code });
    expect(adapter.adapterLink.disconnect).toHaveBeenCalledTimes(1);
  });
});
