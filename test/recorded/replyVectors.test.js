import { decodePidBitmap } from "../../src/services/obd/probe/supportedPids";
import { parseReply } from "../../src/services/obd/replyParser";
import { decodeParameters } from "../../src/services/obd/signals/parameterDecoder";
import { decodeMonitorStatus } from "../../src/services/obd/signals/readinessDecoder";
import { decodeTroubleCodes } from "../../src/services/obd/signals/troubleCodeDecoder";
import { findParameter } from "../services/obd/allParameters";
import { openScriptedSession } from "../services/obd/scriptedAdapter";
import { readRecordedJsonLines } from "./recordedData";

const readVectors = (name) =>
  readRecordedJsonLines("obd-responses", `${name}.jsonl`);

const VECTORS = [
  "gen2",
  "gen2-variant",
  "gen3",
  "tnga",
  "plug-in",
  "non-hybrid",
  "edge-cases",
  "trouble-codes",
].flatMap(readVectors);
const VALID_VECTORS = VECTORS.filter(({ expected }) => !expected.error);

const STATUS_BY_ERROR = {
  NO_DATA: "noData",
  INCOMPLETE_FRAME: "incomplete",
  NEGATIVE_RESPONSE: "negativeResponse",
};
const COARSE_SIGNALS = ["tirePressuresKpa", "odometerKm"];
// The section lengths that the probe would learn on the recorded 14-block cars.
const GEN3_BATCH_BYTE_COUNTS = {
  2101: 22,
  2181: 33,
  2195: 14,
  2187: 8,
  2198: 8,
};

const selectVectors = (key) =>
  VECTORS.filter(({ expected }) => key in expected);

/** Resolves to the messages that a session returns for the vector's response. */
const receiveMessages = async ({ header, request, response }) => {
  const script = {};
  const { sendRequest } = await openScriptedSession(script);
  script[request] = [response.join("\r")];
  const { status, messages } = await sendRequest(header, request);
  expect(status).toBe("ok");
  return messages;
};

const receivePayload = async (vector) => {
  const messages = await receiveMessages(vector);
  return messages[Object.keys(messages).sort()[0]];
};

const buildMatcher = (value, tolerance) => {
  if (Array.isArray(value)) {
    return value.map((element) => buildMatcher(element, tolerance));
  }
  return typeof value === "number"
    ? expect.closeTo(value, -Math.log10(2 * tolerance))
    : value;
};

/** Returns a matcher for each of `signals` from the vector's `expected` values. */
const buildExpectedValues = (signals, expected) => {
  const values = {
    ...expected,
    catalystC: expected.catalystTempC,
    pedalTravelPct: expected.pedalPct,
    acOn: expected.acPowerW > 0,
  };
  return Object.fromEntries(
    signals.map((signal) => [
      signal,
      buildMatcher(
        values[signal],
        COARSE_SIGNALS.includes(signal) ? 0.1 : 0.01,
      ),
    ]),
  );
};

describe("recorded reply vectors", () => {
  test.each(
    VALID_VECTORS.filter(({ header, request }) =>
      findParameter(header, request),
    ),
  )("decodes $header $request of $model $year", async (vector) => {
    const parameter = findParameter(vector.header, vector.request);

    const { values } = decodeParameters(
      [parameter],
      await receiveMessages(vector),
    );

    expect(values).toEqual(
      buildExpectedValues(Object.keys(parameter.signals), vector.expected),
    );
  });

  test.each(VALID_VECTORS.filter(({ request }) => request === "210181958798"))(
    "splits the mode 21 batch of $source",
    async (vector) => {
      const parameters = Object.entries(GEN3_BATCH_BYTE_COUNTS).map(
        ([request, byteCount]) => ({
          request,
          byteCount,
          signals: findParameter("7E2", request)?.signals ?? {},
        }),
      );

      const { values } = decodeParameters(
        parameters,
        await receiveMessages(vector),
      );

      expect(values).toEqual(
        buildExpectedValues(Object.keys(values), vector.expected),
      );
    },
  );

  test.each(selectVectors("dtcCodes"))(
    "decodes the codes in $header $request of $source",
    async (vector) => {
      const payloads = Object.values(await receiveMessages(vector));

      const codes = payloads
        .flatMap(decodeTroubleCodes)
        .map(({ code }) => code);

      expect(codes).toEqual(vector.expected.dtcCodes);
    },
  );

  test.each(selectVectors("readiness"))(
    "decodes the readiness of $model $year",
    async (vector) => {
      const { milOn, readiness } = vector.expected;

      expect(decodeMonitorStatus(await receivePayload(vector))).toEqual({
        milOn,
        readiness,
      });
    },
  );

  test.each(selectVectors("supportedPids"))(
    "decodes the bitmap $header $request of $source",
    async (vector) => {
      expect(decodePidBitmap(await receivePayload(vector))).toEqual(
        vector.expected.supportedPids,
      );
    },
  );

  test.each(selectVectors("error"))(
    "reports $expected.error for $header $request",
    ({ request, response, expected }) => {
      expect(parseReply(request, response.join("\r"))).toEqual({
        status: STATUS_BY_ERROR[expected.error],
        messages: {},
      });
    },
  );

  test.each(
    readVectors("headers-off").filter(
      ({ expected }) => expected.error !== "NO_DATA",
    ),
  )(
    "reports an adapter reset for $request without headers",
    ({ request, response }) => {
      expect(parseReply(request, response.join("\r")).status).toBe(
        "adapterReset",
      );
    },
  );
});
