import { createSimulatedBleLink } from "../../test/fakes/simulatedBleLink";
import { createFakePlatform } from "../fakes/fakePlatform";
import { openSqlJsDatabase } from "../fakes/sqlJsDatabase";
import { createAdapterSimulator } from "../simulator/adapterSimulator";
import { GENERATED_VEHICLES } from "../simulator/generatedVehicles";
import { createSeededRandom } from "../simulator/seededRandom";
import { launchAppProcess } from "./appProcess";
import { createDelayingLink } from "./delayingLink";
import { createDriveObserver } from "./driveObserver";

const REPLY_DELAY_RATE = 0.1;
// Just within the app's timeout. The simulator's "late" replies exceed it.
const MAX_REPLY_DELAY_MS = 1900;
// A failed write to another table, such as reminders, does not impair recording.
const TRIP_TABLE = /^\s*[A-Z ]+ (trips|samples|tripCheckpoints)\b/;

// Constant values by which a stored sample tells the two vehicles apart.
export const VEHICLE_FINGERPRINTS = [
  { coolantC: 82, ambientC: 11, socPct: 50 },
  { coolantC: 93, ambientC: 27, socPct: 70 },
];

/** Returns the phone, adapter and vehicles of `scenario`, with the controls that faults use. */
export const createFaultEnvironment = async (scenario) => {
  const databaseHandle = await openSqlJsDatabase();
  const phone = createFakePlatform({
    openDatabase: async () => databaseHandle,
  });
  const { clock, appState, permissions, location } = phone;
  const simulator = createAdapterSimulator({ ...scenario, clock });
  const observer = createDriveObserver(clock);
  const random = createSeededRandom(scenario.seed);
  let app = null;
  let bleManager = null;
  let bluetoothState = "PoweredOn";
  let writeFailureRate = 0;
  let replyDelayRate = 0;

  const getDelayMs = () =>
    random.getFraction() < replyDelayRate
      ? random.getInteger(0, MAX_REPLY_DELAY_MS)
      : 0;

  const createAdapterLink = (appClock) => {
    const peripheralLink = observer.observeLink(
      createDelayingLink(simulator.adapterLink, { clock, getDelayMs }),
    );
    const { adapterLink, manager } = createSimulatedBleLink({
      clock,
      appClock,
      peripheralLink,
    });
    bleManager = manager;
    bleManager.setState(bluetoothState);
    return adapterLink;
  };

  const shouldFailWrite = (sql, firstWriteSql) => {
    const hasFailed = random.getFraction() < writeFailureRate;
    if (TRIP_TABLE.test(firstWriteSql) && (hasFailed || sql === "COMMIT"))
      observer.recordWriteResult(hasFailed);
    return hasFailed;
  };

  return {
    clock,
    simulator,
    observer,
    getServices: () => app?.services ?? null,
    areTimersRunning: appState.isActive,
    closeDatabase: databaseHandle.closeAsync,
    launchApp: async () => {
      if (app !== null) return;
      appState.setActive(true);
      app = await launchAppProcess({
        phone,
        createAdapterLink,
        shouldFailWrite,
      });
      observer.observeApp(app);
    },
    killApp: () => {
      observer.recordKill();
      app?.kill();
      app = null;
    },
    emitFix: (fix) => {
      if (location.isUpdating() && permissions.isGranted("location"))
        observer.recordEvent();
      location.emitFix(fix);
    },
    moveAdapter: (vehicleIndex) => {
      simulator.setPlugged(false);
      simulator.setVehicle(
        GENERATED_VEHICLES[scenario.vehicleKeys[vehicleIndex]],
      );
      simulator.overrideVehicleState(VEHICLE_FINGERPRINTS[vehicleIndex]);
      simulator.setPlugged(true);
      observer.setVehicleIndex(vehicleIndex);
    },
    jumpClock: () => {
      (app?.appClock ?? clock).jumpWallTime(scenario.clockJumpMs);
    },
    setBluetoothOff: (isOff) => {
      bluetoothState = isOff ? "PoweredOff" : "PoweredOn";
      bleManager.setState(bluetoothState);
    },
    setInBackground: (isInBackground) => {
      appState.setActive(!isInBackground);
      app?.appClock.setTimersStopped(isInBackground);
    },
    setLocationRevoked: (isRevoked) => {
      permissions.setStatus("location", isRevoked ? "denied" : "granted");
      observer.setCondition("locationRevoked", isRevoked);
    },
    setRepliesDelayed: (isDelayed) => {
      replyDelayRate = isDelayed ? REPLY_DELAY_RATE : 0;
    },
    setDiskFailing: (isFailing) => {
      writeFailureRate = isFailing ? scenario.writeFailureRate : 0;
    },
  };
};
