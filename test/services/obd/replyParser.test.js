import * as fc from "fast-check";
import { parseReply } from "../../../src/services/obd/replyParser";
import { buildFrameLines, formatHex, PROPERTY_OPTIONS } from "./replyBuilders";

const buildPayloadArbitrary = (minLength) =>
  fc
    .uint8Array({ minLength, maxLength: 200, size: "max" })
    .map((bytes) => `6181${formatHex(bytes)}`);

describe("parseReply", () => {
  test.each([
    ["LV RESET", "adapterReset"],
    ["ERR94", "adapterReset"],
    ["ELM327 v2.1", "adapterReset"],
    ["41 0D 32", "adapterReset"],
    ["STOPPED", "stopped"],
    ["7E803410D32\rBUFFER FULL", "bufferFull"],
    ["SEARCHING...\rUNABLE TO CONNECT", "unableToConnect"],
    ["CAN ERROR", "busError"],
    ["BUS INIT: ...ERROR", "busError"],
    ["7E803410D32 <DATA ERROR", "busError"],
    ["no data", "noData"],
    ["?", "unknownCommand"],
    ["7E803410D", "incomplete"],
    ["7E8037F0112", "negativeResponse"],
    ["7E8037F2112", "mismatch"],
    ["7E803410550", "mismatch"],
    ["OK", "malformed"],
    ["7E803410D3", "malformed"],
    ["", "malformed"],
  ])("classifies %j in reply to 010D as %s", (replyText, status) => {
    expect(parseReply("010D", replyText)).toEqual({ status, messages: {} });
  });

  test("classifies a banner in reply to an AT command as text", () => {
    expect(parseReply("ATZ", "ATZ\r\rELM327 v1.5\r\r>").status).toBe("text");
  });

  test("keeps only the messages that answer the request", () => {
    const replyText = "7DF02010D\r7E803410550\r7EA03410D33\r7E803410D32";

    expect(parseReply("010D", replyText).messages).toEqual({
      "7E8": "410D32",
      "7EA": "410D33",
    });
  });

  test("accepts a multi-PID reply that starts with a later PID", () => {
    expect(parseReply("01100D", "7EA03410D32").status).toBe("ok");
  });

  test("compares both identifier bytes of a mode 22 reply", () => {
    expect(parseReply("221F0D", "7DA04621F0550").status).toBe("mismatch");
  });

  test("keeps a complete message that precedes STOPPED", () => {
    expect(parseReply("010D", "7E803410D32\rSTOPPED").status).toBe("ok");
  });

  test("removes the extended address from the tire ECU's frames", () => {
    const replyText = "7582A10076130A1A2A3\r7582A21A40000000000";

    expect(parseReply("2130", replyText).messages).toEqual({
      758: "6130A1A2A3A400",
    });
  });

  test("rejects a short frame even when padding makes up the length", () => {
    const replyText = "7EA100E618101020304\r7EA21050607\r7EA220C000000000000";

    expect(parseReply("2181", replyText).status).toBe("incomplete");
  });

  test("returns any payload whatever the echo, spacing and line ending", () => {
    const property = fc.property(
      buildPayloadArbitrary(0),
      fc.constantFrom("", "2181", "SEARCHING..."),
      fc.constantFrom("", " "),
      fc.constantFrom("\r", "\r\n", "\0\r"),
      (payload, firstLine, space, lineEnding) => {
        const lines = buildFrameLines("7EA", payload).map((line) =>
          line.replace(/^...|../g, (token) => token + space),
        );
        const replyText = [firstLine, ...lines, ">"].join(lineEnding);

        expect(parseReply("2181", replyText).messages).toEqual({
          "7EA": payload,
        });
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("reports a reply without any one of its frames as incomplete", () => {
    const property = fc.property(
      buildPayloadArbitrary(6),
      fc.nat(),
      (payload, index) => {
        const lines = buildFrameLines("7EA", payload);
        lines.splice(index % lines.length, 1);

        expect(parseReply("2181", lines.join("\r")).status).toBe("incomplete");
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test("returns no message for arbitrary text", () => {
    const property = fc.property(fc.string({ unit: "binary" }), (replyText) => {
      expect(parseReply("010D", replyText).messages).toEqual({});
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
