import { convertBleError } from "./bleErrors";
import { getStateError } from "./bluetoothState";
import { ADAPTER_SERVICE_UUIDS } from "./gattProfiles";

const SCAN_MODE_LOW_LATENCY = 2;
// Without duplicates, iOS reports each device's signal strength only once.
const SCAN_OPTIONS = { scanMode: SCAN_MODE_LOW_LATENCY, allowDuplicates: true };
// Android refuses a sixth scan start within 30 s.
const MAX_SCAN_START_COUNT = 5;
const SCAN_START_WINDOW_MS = 31_000;

const convertDevice = ({ id, localName, name, rssi }) => ({
  id,
  // `name` is the system's cached one, `localName` the advertised one.
  name: localName || name || null,
  // iOS reports 127 for an unknown signal strength.
  rssi: rssi < 0 ? rssi : null,
});

/** Returns the scanning half of the AdapterLink. Starting a scan stops the previous one. */
export const createBleScanner = ({ getReadyManager, clock }) => {
  let recentStartTimesMs = [];
  let activeScan = null;

  const stopScan = () => {
    activeScan?.cleanups.forEach((cleanUp) => cleanUp());
    activeScan = null;
  };

  const failScan = (scan, error) => {
    if (scan !== activeScan) return;
    stopScan();
    scan.onError(convertBleError(error, "connectionFailed"));
  };

  const reportDevice = (scan, device) => {
    if (scan === activeScan) scan.onDevice(convertDevice(device));
  };

  const waitForScanQuota = async () => {
    if (recentStartTimesMs.length < MAX_SCAN_START_COUNT) return;
    const delayMs =
      recentStartTimesMs[0] + SCAN_START_WINDOW_MS - clock.getMonotonicMs();
    if (delayMs <= 0) return;
    await new Promise((resolve) => clock.startTimeout(resolve, delayMs));
  };

  const runScan = async (scan) => {
    const manager = await getReadyManager();
    await waitForScanQuota();
    if (scan !== activeScan) return;
    recentStartTimesMs = [...recentStartTimesMs, clock.getMonotonicMs()].slice(
      -MAX_SCAN_START_COUNT,
    );

    const stateSubscription = manager.onStateChange((state) => {
      const error = getStateError(state);
      if (error) failScan(scan, error);
    });
    scan.cleanups.push(
      () => stateSubscription.remove(),
      () => manager.stopDeviceScan().catch(() => {}),
    );
    // No service filter: many adapters do not advertise their service.
    await manager.startDeviceScan(null, SCAN_OPTIONS, (error, device) =>
      error ? failScan(scan, error) : reportDevice(scan, device),
    );
    // An adapter that another app has connected does not advertise.
    const devices = await manager.connectedDevices(ADAPTER_SERVICE_UUIDS);
    devices.forEach((device) => reportDevice(scan, device));
  };

  const startScan = ({ onDevice, onError }) => {
    stopScan();
    const scan = { onDevice, onError, cleanups: [] };
    activeScan = scan;
    runScan(scan).catch((error) => failScan(scan, error));
    return () => {
      if (scan === activeScan) stopScan();
    };
  };

  return { startScan, stopScan };
};
