import * as fc from "fast-check";
import { decodeParameters } from "../../../../src/services/obd/signals/parameterDecoder";
import { ALL_PARAMETERS, findParameter } from "../allParameters";
import { formatHex, PROPERTY_OPTIONS } from "../replyBuilders";

const decodeData = (parameter, dataHex) => {
  const positiveService = Number(parameter.request[0]) + 4;
  const payload = positiveService + parameter.request.slice(1) + dataHex;
  return decodeParameters([parameter], { "7E8": payload }).values;
};

// 0x8640 is 0x8000 + 1600: 16.00 V.
const GEN2_BLOCKS = "8640".repeat(14);

describe("signal tables", () => {
  test.each([
    ["7DF", "010C", "1F40", { rpm: 2000 }],
    ["7DF", "0105", "82", { coolantC: 90 }],
    ["7DF", "01A6", "000F4240", { odometerKm: 100_000 }],
    ["7DF", "019A", "070036000064", { battVoltageV: 216, battCurrentA: 10 }],
    ["7D2", "221F9A", "07003600FF9C", { battCurrentA: -10 }],
    ["7D2", "221F9A", "070036008064", { battCurrentA: 10 }],
    ["7D2", "221F9A", "070036007F9C", { battCurrentA: -10 }],
    ["7D2", "220103", "020003E8", { odometerKm: 1609.344 }],
    [
      "7E3",
      "21CE",
      `7883E8${GEN2_BLOCKS}`,
      { socPct: 60, battCurrentA: 10, battVoltageV: 224 },
    ],
    ["7E2", "2187", "640046005000FFFF", { battTempC: 30 }],
    ["750", "2130", "AE00FF74", { tirePressuresKpa: [250, null, null, 150] }],
    ["750", "222021", "04030200", { tirePositions: ["RR", "RL", "FR", null] }],
  ])("decodes %s %s data %s", (header, request, dataHex, expected) => {
    expect(decodeData(findParameter(header, request), dataHex)).toMatchObject(
      expected,
    );
  });

  test.each([10, 14, 17])(
    "derives %i gen3 blocks from the reply length",
    (blockCount) => {
      const dataHex = `${"3333".repeat(blockCount)}AAAA08C000`;

      const values = decodeData(findParameter("7E2", "2181"), dataHex);

      expect(values).toEqual({
        moduleVoltages: Array(blockCount).fill(expect.closeTo(79.99 / 5)),
        battVoltageV: 224,
      });
    },
  );

  test.each([
    ["ambientC", "7DF", "0146", "00"],
    ["socPct", "7DF", "015B", "00"],
    ["speedKmh", "7DF", "010D", "FF"],
    ["battCurrentA", "7E2", "2198", "0000"],
    ["battCurrentA", "7E2", "2198", "FFFF"],
    ["battVoltageV", "7E3", "21CE", `7883E879BC${GEN2_BLOCKS.slice(4)}`],
    ["speedKmh", "7E2", "2101", "32".repeat(25)],
  ])(
    "returns null %s for %s %s data %s",
    (signal, header, request, dataHex) => {
      expect(
        decodeData(findParameter(header, request), dataHex)[signal],
      ).toBeNull();
    },
  );

  test("never returns NaN, an infinity or undefined for arbitrary data", () => {
    const property = fc.property(
      fc.uint8Array({ maxLength: 40, size: "max" }),
      (bytes) => {
        const invalidValues = ALL_PARAMETERS.flatMap((parameter) =>
          Object.values(decodeData(parameter, formatHex(bytes))).flat(),
        ).filter((value) =>
          [NaN, Infinity, -Infinity, undefined].includes(value),
        );

        expect(invalidValues).toEqual([]);
      },
    );
    fc.assert(property, PROPERTY_OPTIONS);
  });
});
