const ADAPTER_NAME_PATTERN =
  /obd|\belm|v-?link|vgate|icar|veepeak|lelink|carista/i;
// Devices advertise several times a second. Rows that move that often cannot be tapped.
const MIN_REPORT_INTERVAL_MS = 2000;
// Below any received signal. A device that is already connected reports no rssi.
const UNKNOWN_RSSI = -128;

const compareDevices = (first, second) =>
  second.isLikelyAdapter - first.isLikelyAdapter ||
  (second.name !== null) - (first.name !== null) ||
  (second.rssi ?? UNKNOWN_RSSI) - (first.rssi ?? UNKNOWN_RSSI);

/** Advertisements alternate between packets with and without a name. */
const mergeAdvertisement = (knownDevice, { id, name, rssi }) => {
  const latestName = name ?? knownDevice?.name ?? null;
  return {
    id,
    name: latestName,
    rssi: rssi ?? knownDevice?.rssi ?? null,
    isLikelyAdapter: ADAPTER_NAME_PATTERN.test(latestName ?? ""),
  };
};

/**
 * Passes all devices found so far to `onDevices`: likely adapters first, then
 * other named devices, each by signal strength. Returns `stopScan()`.
 */
export const startDeviceScan = (
  { adapterLink, clock },
  { onDevices, onError },
) => {
  const devicesById = new Map();
  let lastReportMs = -Infinity;

  const onDevice = (advertisement) => {
    const knownDevice = devicesById.get(advertisement.id);
    const device = mergeAdvertisement(knownDevice, advertisement);
    devicesById.set(device.id, device);
    const nowMs = clock.getMonotonicMs();
    const isNewRow = device.name !== knownDevice?.name;
    if (isNewRow || nowMs - lastReportMs >= MIN_REPORT_INTERVAL_MS) {
      lastReportMs = nowMs;
      onDevices([...devicesById.values()].sort(compareDevices));
    }
  };

  return adapterLink.startScan({ onDevice, onError });
};
