import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

const inputDirectory = mkdtempSync(path.join(tmpdir(), "replay-"));
afterAll(() => rmSync(inputDirectory, { recursive: true }));

const runReplay = (...parameters) =>
  spawnSync(
    process.execPath,
    ["--import", "tsx", "dev/scripts/replay.js", ...parameters],
    {
      encoding: "utf8",
    },
  );

test("prints the trip as one JSON object, with cost as a decimal", () => {
  // One minute at 11.356 L/h burns 0.05 gal, which costs 0.20 at a price of 4.00.
  const rows = Array.from(
    { length: 61 },
    (_, index) => `${index * 1000},100,2500,11.356`,
  );
  const drivePath = path.join(inputDirectory, "drive.csv");
  writeFileSync(drivePath, ["t,speedKmh,rpm,fuelRateLph", ...rows].join("\n"));

  expect(JSON.parse(runReplay(drivePath).stdout)).toMatchObject({
    state: "ended",
    cost: 0.2,
    hardBrakeCountByCause: { deceleration: 0, regenLimit: 0 },
    coachingRateHz: expect.any(Number),
    resistanceMOhm: null,
    weakModuleIndex: null,
  });
});

test("prints one line and exits with 1 for a missing file", () => {
  expect(runReplay("missing.csv")).toMatchObject({
    status: 1,
    stdout: "",
    stderr: "missing.csv is not a file\n",
  });
});
