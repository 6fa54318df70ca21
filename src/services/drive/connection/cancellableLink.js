import { AdapterError } from "../../../utils/adapterError";

/**
 * Wraps `adapterLink` for one user of it. `cancel()` disconnects and fails that
 * user's pending command at once. Later calls no longer reach `adapterLink`,
 * which may already serve the next user.
 */
export const createCancellableLink = (adapterLink) => {
  let isCancelled = false;
  let connectionListeners = null;

  const assertNotCancelled = () => {
    if (isCancelled) throw new AdapterError("disconnected");
  };

  const disconnect = async () => {
    if (connectionListeners === null) return;
    connectionListeners = null;
    await adapterLink.disconnect();
  };

  return {
    connect: async (deviceId, listeners) => {
      assertNotCancelled();
      connectionListeners = listeners;
      await adapterLink.connect(deviceId, listeners);
    },
    write: async (text) => {
      assertNotCancelled();
      await adapterLink.write(text);
    },
    disconnect,
    cancel: () => {
      isCancelled = true;
      connectionListeners?.onDisconnect(new AdapterError("disconnected"));
      return disconnect();
    },
    isCancelled: () => isCancelled,
  };
};
