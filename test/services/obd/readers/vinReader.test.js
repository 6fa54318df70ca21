import { readVin } from "../../../../src/services/obd/readers/vinReader";
import { buildVinPayload } from "../replyBuilders";
import { createStubSession } from "../stubSession";

const VIN = "JTDKN3DU0C1234500";
const VIN_MESSAGES = { "7E8": buildVinPayload(VIN) };

describe("readVin", () => {
  test("retries a failed first read", async () => {
    const session = createStubSession({ "7DF 0902": ["noData", VIN_MESSAGES] });

    expect(await readVin(session)).toBe(VIN);
  });

  test("asks the engine ECU when broadcast replies are incomplete", async () => {
    const session = createStubSession({
      "7DF 0902": "incomplete",
      "7E0 0902": VIN_MESSAGES,
    });

    expect(await readVin(session)).toBe(VIN);
  });

  test("removes NUL padding and keeps zero digits", async () => {
    const session = createStubSession({
      "7DF 0902": { "7E8": buildVinPayload(`\0\0${VIN}\0`) },
    });

    expect(await readVin(session)).toBe(VIN);
  });

  test.each([
    "\0".repeat(17),
    "0".repeat(17),
    VIN.slice(1),
    VIN.replace("0", "O"),
  ])("returns null for %j", async (text) => {
    const session = createStubSession({
      "7DF 0902": { "7E8": buildVinPayload(text) },
    });

    expect(await readVin(session)).toBeNull();
  });
});
