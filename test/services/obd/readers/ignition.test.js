import { isIgnitionOn } from "../../../../src/services/obd/readers/ignition";
import { createStubSession } from "../stubSession";

describe("isIgnitionOn", () => {
  test.each([
    [true, "one miss", ["noData", { "7E8": "410000180000" }]],
    [true, "negative responses", "negativeResponse"],
    [false, "repeated NO DATA", "noData"],
    [false, "repeated bus errors", "busError"],
  ])("returns %s after %s", async (expected, _, replies) => {
    const session = createStubSession({ "7DF 0100": replies });

    expect(await isIgnitionOn(session)).toBe(expected);
  });
});
