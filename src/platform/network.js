import NetInfo from "@react-native-community/netinfo";

// `isInternetReachable` is always false on iOS without the reachability check.
const hasConnection = (state) => state.isConnected === true;

/**
 * Returns the network state. `isOnline()` resolves to true when the phone has a
 * connection. `subscribe(listener)` calls `listener(isOnline)` with the current
 * state and on each change of network, and returns `unsubscribe()`.
 */
export const createNetwork = () => {
  // The default reachability check polls a Google URL.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    isOnline: async () => hasConnection(await NetInfo.fetch()),
    subscribe: (listener) =>
      NetInfo.addEventListener((state) => listener(hasConnection(state))),
  };
};
