import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getAccessBlocker } from "../services/health/carAccess";
import { isScanStale, scanCar } from "../services/health/diagnostics";
import { useAsyncAction } from "./useAsyncAction";
import { useDriveState } from "./useDriveState";

const useScanAction = (car, options) => {
  const services = useServices();
  return useAsyncAction(async () => {
    await scanCar(services, car);
    await services.refreshDerivedData();
  }, options);
};

/** Returns the trouble code scan of `car` as an async action, with the `blocker` that disables it. */
export const useCodeScan = (car, options) => {
  const blocker = useDriveState((liveState) =>
    getAccessBlocker(car, liveState),
  );
  return { ...useScanAction(car, options), blocker };
};

/** Scans `car` when the screen is in view, the car is ready and `latestSnapshot` is stale. Returns true meanwhile. */
export const useAutomaticScan = (car, latestSnapshot) => {
  const { clock } = useServices().platform;
  const scan = useScanAction(car);
  const isFocused = useIsFocused();
  // The selector is constant while the tab is hidden, so driving does not render it.
  const canScan = useDriveState(
    (liveState) => isFocused && getAccessBlocker(car, liveState) === null,
  );

  const scanIfStale = useEffectEvent(() => {
    if (!scan.isPending && isScanStale(latestSnapshot, clock.getTimeMs()))
      scan.run();
  });

  useEffect(() => {
    if (canScan) scanIfStale();
  }, [canScan]);

  return scan.isPending;
};
