import { createVirtualClock } from "../../../dev/fakes/virtualClock";
import { startDeviceScan } from "../../../src/services/vehicle/pairingScan";

/** Returns each list that `onDevices` receives for `advertisements`, which arrive at once. */
const listReports = (advertisements) => {
  const reports = [];
  const adapterLink = {
    startScan: ({ onDevice }) => advertisements.forEach(onDevice),
  };
  startDeviceScan(
    { adapterLink, clock: createVirtualClock() },
    { onDevices: (devices) => reports.push(devices) },
  );
  return reports;
};

test("ranks likely adapters, then named devices, each by signal strength", () => {
  const reports = listReports([
    { id: "unnamed", name: null, rssi: -30 },
    { id: "helmet", name: "Helmet", rssi: -40 },
    { id: "far", name: "OBDLink CX", rssi: -80 },
    { id: "near", name: "IOS-Vlink", rssi: -60 },
  ]);

  expect(reports.at(-1).map(({ id }) => id)).toEqual([
    "near",
    "far",
    "helmet",
    "unnamed",
  ]);
});

test("keeps the name when a later advertisement lacks it", () => {
  const reports = listReports([
    { id: "adapter", name: "VEEPEAK", rssi: -60 },
    { id: "adapter", name: null, rssi: -50 },
    { id: "other", name: null, rssi: -90 },
  ]);

  expect(reports.at(-1)[0]).toEqual({
    id: "adapter",
    name: "VEEPEAK",
    rssi: -50,
    isLikelyAdapter: true,
  });
});

test("does not report each change of signal strength", () => {
  const advertisements = [-60, -55, -50].map((rssi) => ({
    id: "adapter",
    name: "VEEPEAK",
    rssi,
  }));

  expect(listReports(advertisements)).toHaveLength(1);
});
