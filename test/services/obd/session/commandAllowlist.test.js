import { assertCommandAllowed } from "../../../../src/services/obd/session/commandAllowlist";

describe("assertCommandAllowed", () => {
  test.each(["010C0D", "03", "0902", "13B0", "19020C", "221F9A", "ATSH7E2"])(
    "allows %s",
    (command) => {
      expect(() => assertCommandAllowed(command)).not.toThrow();
    },
  );

  test.each([
    ["04", "clears emission codes"],
    ["14FFFFFF", "clears UDS codes"],
    ["1101", "resets an ECU"],
    ["2EF19000", "writes an identifier"],
    ["30810006", "drives an actuator"],
    ["010D\r04", "hides a second command"],
    ["", "repeats the last command"],
    ["ATMA", "monitors the bus"],
    ["ATCAF0", "enables raw frames"],
    ["ATPP0CSV23", "reprograms the adapter"],
    ["ATFCSD0104", "sends a request as flow control"],
    ["ATSH230", "addresses a control message"],
  ])("refuses %j, which %s", (command) => {
    expect(() => assertCommandAllowed(command)).toThrow("read-only allowlist");
  });
});
