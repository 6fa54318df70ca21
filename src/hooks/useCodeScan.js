import { useIsFocused } from "@react-navigation/native";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { getAccessBlocker } from "../services/health/carAccess";
import { isScanStale, scanCar } from "../services/health/diagnostics";
import { useAsyncAction } from "./useAsyncAction";
import { useDriveState } from "./useDriveState";

/** Returns the trouble code scan of `car` as an async action, with the `blocker` that disables it. */
export const useCodeScan = (car, options) => {
  const services = useServices();
  const blocker = useDriveState((liveState) =>
    getAccessBlocker(car, liveState),
  );
  const scan = useAsyncAction(async () => {
    await scanCar(services, car);
    await services.refreshDerivedData();
  }, options);
  return { ...scan, blocker };
};

/** Scans `car` when the screen is in view, the car is ready and `latestSnapshot` is stale. Returns true meanwhile. */
export const useAutomaticScan = (car, latestSnapshot) => {
  const { clock } = useServices().platform;
  const scan = useCodeScan(car);
  const canScan = useIsFocused() && scan.blocker === null;

  const scanIfStale = useEffectEvent(() => {
    if (!scan.isPending && isScanStale(latestSnapshot, clock.getTimeMs()))
      scan.run();
  });

  useEffect(() => {
    if (canScan) scanIfStale();
  }, [canScan]);

  return scan.isPending;
};
