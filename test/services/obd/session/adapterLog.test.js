import { createVirtualClock } from "../../../../dev/fakes/virtualClock";
import { createAdapterLog } from "../../../../src/services/obd/session/adapterLog";
import { buildFrameLines, buildVinPayload } from "../replyBuilders";

const VIN_LINES = buildFrameLines("7E8", buildVinPayload("JTDKN3DU0C1987654"));
// The ASCII codes of "76".
const SERIAL_HEX = "3736";

const recordExchanges = (adapterLog, count) => {
  for (let index = 0; index < count; index += 1) {
    adapterLog.recordCommand("010D");
    adapterLog.recordReply(["7E803410D32"]);
  }
};

describe("createAdapterLog", () => {
  let clock;
  let adapterLog;

  beforeEach(() => {
    clock = createVirtualClock();
    adapterLog = createAdapterLog(clock);
  });

  test("exports commands and replies with the seconds since connecting", async () => {
    await clock.advance(60_000);
    adapterLog.recordConnection();
    adapterLog.recordCommand("010D");
    await clock.advance(125);
    adapterLog.recordReply(["7E803410D32", "7EA03410D33"]);

    expect(adapterLog.exportText()).toContain(
      "\n0.000 > 010D\n0.125 < 7E803410D32 | 7EA03410D33\n",
    );
  });

  test("keeps the model part of the VIN and masks the rest", () => {
    adapterLog.recordCommand("0902");
    adapterLog.recordReply(VIN_LINES);

    expect(adapterLog.exportText()).toContain(
      `${VIN_LINES[0]} | ${VIN_LINES[1]} | ${"X".repeat(19)}\n`,
    );
  });

  test.each([
    ["arrives after the next request", ["0902", "010D"], VIN_LINES],
    ["is late and lacks its first frame", ["0902", "ATRV"], VIN_LINES.slice(1)],
    ["has merged frames", ["0902"], [VIN_LINES.join("")]],
    ["has no headers", ["0902"], ["014", "2:31393837363534"]],
  ])("masks the serial number in a reply that %s", (_, commands, lines) => {
    commands.forEach(adapterLog.recordCommand);
    adapterLog.recordReply(lines);

    expect(adapterLog.exportText()).not.toContain(SERIAL_HEX);
  });

  test("stops growing", () => {
    recordExchanges(adapterLog, 2000);
    const { length } = adapterLog.exportText();

    recordExchanges(adapterLog, 2000);

    expect(adapterLog.exportText()).toHaveLength(length);
  });

  test("keeps the probe exchanges through a long drive", () => {
    adapterLog.recordCommand("21CE");
    adapterLog.retainProbeEntries();

    recordExchanges(adapterLog, 2000);

    expect(adapterLog.exportText()).toContain("21CE");
  });

  test("drops the probe exchanges on clear", () => {
    adapterLog.recordCommand("21CE");
    adapterLog.retainProbeEntries();

    adapterLog.clear();

    expect(adapterLog.isEmpty()).toBe(true);
    expect(adapterLog.exportText()).not.toContain("21CE");
  });
});
