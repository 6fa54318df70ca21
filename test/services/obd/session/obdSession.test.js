import { createDeadlineScheduler } from "../../../../src/utils/deadlineScheduler";
import { createScriptedAdapter, openScriptedSession } from "../scriptedAdapter";

const SPEED_TARGET = { header: "7DF", request: "010D" };

describe("openObdSession", () => {
  test("writes the next request only after the prompt", async () => {
    const { session, clock, commands } = await openScriptedSession({
      "010D": [{ text: "7E803410D32", delayMs: 500 }],
    });

    session.sendRequest(SPEED_TARGET);
    session.sendRequest({ header: "7DF", request: "010C" });
    await clock.advance(499);

    expect(commands).toEqual(["010D"]);
  });

  test("accepts a reply that precedes the write acknowledgement", async () => {
    const { adapterLink, handlers, sendRequest } = await openScriptedSession();
    adapterLink.write = async () => handlers.onText("7E803410D32\r>");

    expect((await sendRequest("7DF", "010D")).status).toBe("ok");
  });

  test("joins a reply that arrives one character at a time", async () => {
    const { adapterLink, handlers, sendRequest } = await openScriptedSession();
    adapterLink.write = async () =>
      [..."7E803410D32\r\r>"].forEach((character) =>
        handlers.onText(character),
      );

    expect((await sendRequest("7DF", "010D")).messages).toEqual({
      "7E8": "410D32",
    });
  });

  test("never writes a request that clears codes", async () => {
    const { sendRequest, commands } = await openScriptedSession();

    await expect(sendRequest("7DF", "04")).rejects.toThrow("allowlist");
    expect(commands).toEqual([]);
  });

  test("times out on an event while timers are stopped", async () => {
    const { clock, openSession } = createScriptedAdapter({ "010D": [null] });
    const deadlines = createDeadlineScheduler({
      ...clock,
      startTimeout: () => () => {},
    });
    const session = await openSession({ deadlines });

    const result = session.sendRequest(SPEED_TARGET);
    await clock.advance(2000);
    deadlines.runDueCallbacks();

    expect((await result).status).toBe("timeout");
  });

  test("rejects the pending and the queued request when the link drops", async () => {
    const { session, clock, handlers } = await openScriptedSession({
      "010D": [null],
    });
    const results = Promise.allSettled([
      session.sendRequest(SPEED_TARGET),
      session.sendRequest(SPEED_TARGET),
    ]);
    await clock.advance(100);

    handlers.onDisconnect(null);

    const codes = (await results).map(({ reason }) => reason.code);
    expect(codes).toEqual(["disconnected", "disconnected"]);
  });

  test("disconnects once however often it is closed", async () => {
    const { session, adapterLink } = await openScriptedSession();

    await session.close();
    await session.close();

    expect(adapterLink.disconnect).toHaveBeenCalledTimes(1);
  });

  test("writes nothing after close", async () => {
    const { session, sendRequest, commands } = await openScriptedSession();

    await session.close();

    await expect(sendRequest("7DF", "010D")).rejects.toMatchObject({
      code: "disconnected",
    });
    expect(commands).toEqual([]);
  });
});
