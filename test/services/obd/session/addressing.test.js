import { buildFrameLines, buildReplyText } from "../replyBuilders";
import { openScriptedSession } from "../scriptedAdapter";

const SPEED_REPLY = "7E803410D32";
const PACK_PAYLOAD = "621F9A070036000064";
const PACK_REPLY = buildReplyText("7DA", PACK_PAYLOAD);
const [PACK_FIRST_FRAME] = buildFrameLines("7DA", PACK_PAYLOAD);

describe("ECU addressing", () => {
  test("sends ATSH alone, and only when the header changes", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "221F9A": [PACK_REPLY, PACK_REPLY],
    });

    await sendRequest("7D2", "221F9A");
    await sendRequest("7D2", "221F9A");
    await sendRequest("7DF", "010D");

    expect(commands.join(" ")).toBe("ATSH7D2 221F9A 221F9A ATSH7DF 010D");
  });

  test("ignores a matching message from another ECU", async () => {
    const { sendRequest } = await openScriptedSession({
      2101: ["7E803610155"],
    });

    expect(await sendRequest("7E2", "2101")).toEqual({
      status: "mismatch",
      messages: {},
    });
  });

  test("does not send the request when the header is refused", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      ATSH7E2: ["?"],
    });

    await sendRequest("7E2", "2101");

    expect(commands).toEqual(["ATSH7E2"]);
  });

  test("adds no filter after NO DATA from a legislated header", async () => {
    const { sendRequest, commands } = await openScriptedSession();

    await sendRequest("7E3", "21CE");

    expect(commands).toEqual(["ATSH7E3", "21CE"]);
  });

  test("adds ATCRA after NO DATA, removes it for a broadcast and reuses it", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "221F9A": ["NO DATA", PACK_REPLY, PACK_REPLY],
      "010D": [SPEED_REPLY],
    });

    await sendRequest("7D2", "221F9A");
    await sendRequest("7DF", "010D");
    await sendRequest("7D2", "221F9A");

    expect(commands.join(" ")).toBe(
      "ATSH7D2 221F9A ATCRA7DA 221F9A ATSH7DF ATAR 010D ATSH7D2 ATCRA7DA 221F9A",
    );
  });

  test("adds no filter after NO DATA from an ECU that has answered without one", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "221F9A": [PACK_REPLY],
    });

    await sendRequest("7D2", "221F9A");
    await sendRequest("7D2", "221F9A");

    expect(commands).not.toContain("ATCRA7DA");
  });

  test("adds flow control after two incomplete replies", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "221F9A": [PACK_FIRST_FRAME, PACK_FIRST_FRAME, PACK_REPLY],
    });

    await sendRequest("7D2", "221F9A");

    expect(commands.join(" ")).toBe(
      "ATSH7D2 221F9A 221F9A ATFCSH7D2 ATFCSD30000A ATFCSM1 221F9A",
    );
  });

  test("reports incomplete when the adapter refuses flow control", async () => {
    const { sendRequest } = await openScriptedSession({
      "221F9A": [PACK_FIRST_FRAME, PACK_FIRST_FRAME],
      ATFCSH7D2: ["?"],
    });

    expect((await sendRequest("7D2", "221F9A")).status).toBe("incomplete");
  });

  test("sets up and removes the tire ECU's extended address", async () => {
    const { sendRequest, commands } = await openScriptedSession({
      "010D": [SPEED_REPLY],
    });

    await sendRequest("750", "2130");
    await sendRequest("7DF", "010D");

    expect(commands.join(" ")).toBe(
      "ATSH750 ATCRA758 ATCEA2A ATTA2A ATFCSH750 ATFCSD2A300000 ATFCSM1 2130 " +
        "ATSH7DF ATAR ATCEA ATFCSM0 010D",
    );
  });

  test.each([
    ["refuses", { ATAR: ["?"], "010D": [SPEED_REPLY] }],
    ["ignores", { "010D": ["NO DATA", SPEED_REPLY] }],
  ])("resets an adapter that %s ATAR", async (_, script) => {
    const { sendRequest, commands } = await openScriptedSession(script);
    await sendRequest("750", "2130");

    const { status } = await sendRequest("7DF", "010D");

    expect(commands).toContain("ATZ");
    expect(status).toBe("ok");
  });
});
