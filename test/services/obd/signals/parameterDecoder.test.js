import * as fc from "fast-check";
import {
  buildRequest,
  decodeParameters,
} from "../../../../src/services/obd/signals/parameterDecoder";
import { STANDARD_PIDS } from "../../../../src/services/obd/signals/standardSignals";
import { PROPERTY_OPTIONS } from "../replyBuilders";

const { speed, rpm, coolant, pedal } = STANDARD_PIDS;

describe("buildRequest", () => {
  test("names the service once", () => {
    expect(buildRequest([rpm, speed, pedal])).toBe("010C0D49");
  });
});

describe("decodeParameters", () => {
  test("takes each PID from the lowest CAN ID that has it", () => {
    const messages = { "7EA": "410D334933", "7E8": "410D32" };

    expect(decodeParameters([speed, pedal], messages).values).toEqual({
      speedKmh: 50,
      pedalSensorPct: 20,
    });
  });

  test.each([
    ["an unrequested PID", "410D324933"],
    ["a repeated PID", "410D320D33"],
    ["a short section", "410D320C10"],
  ])("rejects a whole payload with %s", (_, payload) => {
    expect(decodeParameters([speed, rpm], { "7E8": payload }).values).toEqual({
      speedKmh: null,
      rpm: null,
    });
  });

  test("decodes any order and subset of sections whose data resembles PIDs", () => {
    const sections = [
      { hex: "0D0C", values: { speedKmh: 12 } },
      { hex: "0C0D05", values: { rpm: 0x0d05 / 4 } },
      { hex: "050D", values: { coolantC: 13 - 40 } },
    ];
    const property = fc.property(fc.shuffledSubarray(sections), (subset) => {
      const payload = `41${subset.map(({ hex }) => hex).join("")}`;
      const expected = Object.assign(
        { speedKmh: null, rpm: null, coolantC: null },
        ...subset.map(({ values }) => values),
      );

      const { values } = decodeParameters([speed, rpm, coolant], {
        "7E8": payload,
      });

      expect(values).toEqual(expected);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
