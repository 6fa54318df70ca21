import { buildFrameLines } from "../replyBuilders";
import { openScriptedSession } from "../scriptedAdapter";

const SPEED_50_REPLY = "7E803410D32";
const SPEED_60_REPLY = "7E803410D3C";
const SPEED_60_RESULT = { status: "ok", messages: { "7E8": "410D3C" } };
const NOTIFICATION_LENGTH = 20;

describe("resynchronization", () => {
  test("reports a timeout after 2 s without sending another command", async () => {
    const { sendRequest, clock, commands } = await openScriptedSession({
      "010D": [null],
    });
    const startMs = clock.getMonotonicMs();

    const result = await sendRequest("7DF", "010D");

    expect(result).toEqual({ status: "timeout", messages: {} });
    expect(clock.getMonotonicMs() - startMs).toBe(2000);
    expect(commands).toEqual(["010D"]);
  });

  test("sends ATRV and the header before the request after a timeout", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "010D": [null],
    });

    await sendRequest("7DF", "010D");
    await sendRequest("7DF", "010D");

    expect(commands).toEqual(["010D", "ATRV", "ATSH7DF", "010D"]);
  });

  test.each([2500, 4020])(
    "does not attribute a reply that takes %i ms to the next request",
    async (delayMs) => {
      const { sendRequest } = await openScriptedSession({
        "010D": [{ text: SPEED_50_REPLY, delayMs }, SPEED_60_REPLY],
      });
      await sendRequest("7DF", "010D");

      expect(await sendRequest("7DF", "010D")).toEqual(SPEED_60_RESULT);
    },
  );

  test("does not attribute a duplicated reply to the next request", async () => {
    const { sendRequest } = await openScriptedSession({
      "010D": [`${SPEED_50_REPLY}\r\r>${SPEED_50_REPLY}`, SPEED_60_REPLY],
    });
    await sendRequest("7DF", "010D");

    expect(await sendRequest("7DF", "010D")).toEqual(SPEED_60_RESULT);
  });

  test("skips another request's reply and takes the next prompt", async () => {
    const { sendRequest } = await openScriptedSession({
      "010D": [`7E803410550\r\r>${SPEED_60_REPLY}`],
    });

    expect(await sendRequest("7DF", "010D")).toEqual(SPEED_60_RESULT);
  });

  test.each(["STOPPED", "BUFFER FULL", "OK"])(
    "retries after %s",
    async (replyText) => {
      const { sendRequest } = await openScriptedSession({
        "010D": [replyText, SPEED_60_REPLY],
      });

      expect(await sendRequest("7DF", "010D")).toEqual(SPEED_60_RESULT);
    },
  );

  test.each(["LV RESET", "41 0D 32"])(
    "reinitializes and restores the header after %s",
    async (replyText) => {
      const { sendRequest, commands } = await openScriptedSession({
        "010D": [replyText],
      });

      await sendRequest("7E2", "010D");

      expect(commands.join(" ")).toBe(
        "ATSH7E2 010D ATZ ATE0 ATL0 ATS0 ATH1 ATSP6 ATAT1 0100 ATSH7E2 010D",
      );
    },
  );

  test("reinitializes when a request that worked is refused", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "010D": [SPEED_50_REPLY, "?"],
    });

    await sendRequest("7DF", "010D");
    await sendRequest("7DF", "010D");

    expect(commands).toContain("ATZ");
  });

  test("rejects with noResponse after three unanswered ATRV commands", async () => {
    const { sendRequest } = await openScriptedSession({
      "010D": [null],
      ATRV: [null, null, null],
    });
    await sendRequest("7DF", "010D");

    await expect(sendRequest("7DF", "010D")).rejects.toMatchObject({
      code: "noResponse",
    });
  });

  test("rejects with otherAppConnected after eight foreign replies", async () => {
    const { sendRequest } = await openScriptedSession({
      "010D": [Array(8).fill("7E803410550").join("\r>")],
    });

    await expect(sendRequest("7DF", "010D")).rejects.toMatchObject({
      code: "otherAppConnected",
    });
  });

  test.each([
    ["010D", { "7E8": "410D32", "7EA": "410D33", "7EB": "410D34" }],
    [
      "010C0D0549",
      { "7E8": "410C11220D320544", "7EA": "410C55660D3305774988" },
    ],
  ])(
    "returns no altered payload for %s wherever a notification is lost",
    async (request, payloads) => {
      const interleavedText = Object.entries(payloads)
        .flatMap(([canId, payload]) => buildFrameLines(canId, payload))
        .sort((first, second) => first[3] - second[3])
        .join("\r");

      for (let index = 0; index < interleavedText.length; index += 1) {
        const damagedText =
          interleavedText.slice(0, index) +
          interleavedText.slice(index + NOTIFICATION_LENGTH);
        const { sendRequest } = await openScriptedSession({
          [request]: [damagedText],
        });

        const { messages } = await sendRequest("7DF", request);

        expect(Object.values(payloads)).toEqual(
          expect.arrayContaining(Object.values(messages)),
        );
      }
    },
  );
});
