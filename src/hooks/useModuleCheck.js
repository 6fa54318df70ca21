import { useEffect, useRef, useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import {
  getModuleCheckBlocker,
  runModuleCheck,
} from "../services/health/stoppedModuleCheck";
import { useAsyncAction } from "./useAsyncAction";
import { useDriveState } from "./useDriveState";
import { useFormatter } from "./useFormatter";

/** Returns the state and controls of the module check of `car`. Unmounting cancels a running check. */
export const useModuleCheck = (car) => {
  const services = useServices();
  const formatter = useFormatter();
  const [progress, setProgress] = useState(0);
  const abortController = useRef(null);
  const blocker = useDriveState((liveState) =>
    getModuleCheckBlocker(car, liveState, formatter),
  );

  const check = useAsyncAction(async () => {
    abortController.current = new AbortController();
    const { signal } = abortController.current;
    setProgress(0);
    await runModuleCheck(services, { car, onProgress: setProgress, signal });
    await services.refreshDerivedData();
  });

  useEffect(() => () => abortController.current?.abort(), []);

  return {
    ...check,
    blocker,
    progress,
    cancel: () => abortController.current?.abort(),
  };
};
