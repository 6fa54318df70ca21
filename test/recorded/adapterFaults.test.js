import { splitHexPairs } from "../../src/services/obd/hexBytes";
import { extractVin } from "../../src/services/obd/readers/vinReader";
import { parseReply } from "../../src/services/obd/replyParser";
import { createAdapterChannel } from "../../src/services/obd/session/adapterChannel";
import { decodeParameters } from "../../src/services/obd/signals/parameterDecoder";
import { decodeMonitorStatus } from "../../src/services/obd/signals/readinessDecoder";
import { decodeTroubleCodes } from "../../src/services/obd/signals/troubleCodeDecoder";
import { findParameter } from "../services/obd/allParameters";
import { readRecordedJson } from "./recordedData";

const CASES = readRecordedJson("adapter-faults.json");
// Data lengths of the PIDs in these cases that no signal table has.
const UNPOLLED_PID_BYTE_COUNTS = { "01": 4, "03": 2, "04": 1, "06": 1 };

const selectCases = (predicate) =>
  CASES.filter(({ expected }) => predicate(expected));

const listParameters = (request) =>
  splitHexPairs(request.slice(2)).map(
    (pid) =>
      findParameter("7DF", `01${pid}`) ?? {
        request: `01${pid}`,
        byteCount: UNPOLLED_PID_BYTE_COUNTS[pid],
        signals: {},
      },
  );

describe("adapter-faults.json", () => {
  test.each(CASES)("parses: $name", ({ request, chunks, expected }) => {
    expect(parseReply(request, chunks.join(""))).toEqual({
      status: expected.status,
      messages: expected.messages,
    });
  });

  test.each(CASES)(
    "completes at the last chunk: $name",
    ({ request, chunks, expected }) => {
      const recordReply = jest.fn();
      const channel = createAdapterChannel({
        deadlines: { runDueCallbacks: () => {} },
        adapterLog: { recordReply },
      });

      chunks.slice(0, -1).forEach(channel.receiveText);
      expect(recordReply).not.toHaveBeenCalled();
      channel.receiveText(chunks.at(-1));

      const [lines] = recordReply.mock.lastCall;
      expect(parseReply(request, lines.join("\r")).status).toBe(
        expected.status,
      );
    },
  );

  test.each(selectCases((expected) => "vin" in expected))(
    "extracts the VIN: $name",
    ({ expected }) => {
      expect(extractVin(expected.messages)).toBe(expected.vin);
    },
  );

  test.each(selectCases(({ troubleCodes }) => troubleCodes))(
    "decodes the codes: $name",
    ({ expected }) => {
      const codes = Object.values(expected.messages).flatMap(
        decodeTroubleCodes,
      );

      expect(codes.map(({ code }) => code)).toEqual(expected.troubleCodes);
    },
  );

  test.each(selectCases(({ values }) => values && "milOn" in values))(
    "decodes the lamp: $name",
    ({ expected }) => {
      expect(decodeMonitorStatus(expected.messages["7E8"]).milOn).toBe(
        expected.values.milOn,
      );
    },
  );

  test.each(selectCases(({ values }) => values && !("milOn" in values)))(
    "decodes the signals: $name",
    ({ request, expected }) => {
      const { values } = decodeParameters(
        listParameters(request),
        expected.messages,
      );

      expect(values).toMatchObject(expected.values);
    },
  );
});
