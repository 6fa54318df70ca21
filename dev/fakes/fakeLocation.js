export const DEFAULT_POSITION = { lat: 42.2808, lng: -83.743 };

/**
 * Returns a location provider that reports the fixes given to `emitFix`. As on
 * Android, updates start only with permission and in the foreground.
 */
export const createFakeLocation = ({ permissions, appState }) => {
  let fixListener = null;
  let position = DEFAULT_POSITION;

  const assertPermission = () => {
    if (!permissions.isGranted("location")) {
      throw new Error("Not authorized to use location services");
    }
  };

  return {
    startUpdates: async (onFixes) => {
      assertPermission();
      if (!appState.isActive()) {
        throw new Error("Cannot start a foreground service in the background");
      }
      fixListener = onFixes;
    },
    stopUpdates: async () => {
      fixListener = null;
    },
    getCurrentPosition: async () => {
      assertPermission();
      return position;
    },
    emitFix: (fix) => {
      position = { lat: fix.lat, lng: fix.lng };
      if (permissions.isGranted("location")) fixListener?.([fix]);
    },
    isUpdating: () => fixListener !== null,
  };
};
