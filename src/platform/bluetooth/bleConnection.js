import { AdapterError } from "../../utils/adapterError";
import { createSerialQueue } from "../../utils/serialQueue";
import { convertBleError } from "./bleErrors";
import { getStateError } from "./bluetoothState";
import { openGattChannel } from "./gattChannel";

// This timeout runs natively, so it also fires while Android has JavaScript
// timers stopped. Without it iOS waits indefinitely.
const CONNECT_OPTIONS = { timeout: 10_000 };
// iOS has no native timeout for discovery or for cancelling a connection.
const SETUP_TIMEOUT_MS = 40_000;
const RELEASE_TIMEOUT_MS = 3000;
const CONNECTION_PRIORITY_HIGH = 1;

/**
 * Returns one connection to `deviceId`, which opens at most once. When it
 * closes, its pending calls reject and its callbacks stop.
 */
export const createBleConnection = ({
  clock,
  deviceId,
  onText,
  onDisconnect,
}) => {
  const enqueueWrite = createSerialQueue();
  const pendingRejecters = new Set();
  const subscriptions = [];
  let manager = null;
  let channel = null;
  let closeError = null;
  let releasePromise = null;

  const assertNotClosed = () => {
    if (closeError) throw closeError;
  };

  const releaseDevice = async () => {
    if (!manager) return;
    subscriptions.forEach((subscription) => subscription.remove());
    await new Promise((resolve) => {
      const cancelTimeout = clock.startTimeout(resolve, RELEASE_TIMEOUT_MS);
      // A rejection means that the device is already disconnected.
      manager
        .cancelDeviceConnection(deviceId)
        .then(resolve, resolve)
        .then(cancelTimeout);
    });
  };

  const close = (error = new AdapterError("disconnected")) => {
    if (!closeError) {
      closeError = error;
      pendingRejecters.forEach((reject) => reject(error));
      releasePromise = releaseDevice();
    }
    return releasePromise;
  };

  // One link loss arrives from the monitor, the device and any pending write.
  const handleFailure = (error) => {
    if (closeError) return;
    close(
      convertBleError(error, channel ? "disconnected" : "connectionFailed"),
    );
    if (channel) onDisconnect(closeError);
  };

  /** Runs `operation`. Its failure closes the connection, and closing rejects the result. */
  const runOperation = (operation) =>
    new Promise((resolve, reject) => {
      assertNotClosed();
      pendingRejecters.add(reject);
      operation()
        .then(resolve, handleFailure)
        .finally(() => pendingRejecters.delete(reject));
    });

  // The disconnection listener is added only now, because Android also sends
  // that event for an earlier attempt that failed.
  const subscribeToEvents = () =>
    subscriptions.push(
      manager.onStateChange((state) => {
        if (state === "PoweredOn") return;
        // Android reports Resetting while Bluetooth is being switched off.
        handleFailure(getStateError(state) ?? new AdapterError("bluetoothOff"));
      }),
      manager.onDeviceDisconnected(deviceId, (error) =>
        handleFailure(error ?? new AdapterError("disconnected")),
      ),
      channel.monitorText({
        onText: (text) => {
          if (!closeError) onText(text);
        },
        onError: handleFailure,
      }),
    );

  const connectChannel = async () => {
    await manager.connectToDevice(deviceId, CONNECT_OPTIONS);
    assertNotClosed();
    // A shorter connection interval on Android. The link works without it.
    await manager
      .requestConnectionPriorityForDevice(deviceId, CONNECTION_PRIORITY_HIGH)
      .catch(() => {});
    assertNotClosed();
    const discoveredChannel = await openGattChannel(manager, deviceId);
    assertNotClosed();
    channel = discoveredChannel;
    subscribeToEvents();
  };

  const open = (getManager) =>
    runOperation(async () => {
      manager = await getManager();
      assertNotClosed();
      const cancelTimeout = clock.startTimeout(
        () => handleFailure(new AdapterError("connectionFailed")),
        SETUP_TIMEOUT_MS,
      );
      await connectChannel().finally(cancelTimeout);
    });

  const write = async (text) => {
    if (!channel) throw new AdapterError("disconnected");
    await enqueueWrite(() => runOperation(() => channel.writeText(text)));
  };

  return { open, write, close };
};
