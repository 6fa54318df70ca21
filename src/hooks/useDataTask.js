import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";
import { createKeepAwakeLock } from "../services/drive/keepAwakeLock";

/**
 * Returns a mutation of the long `runTask(services, { ...variables, onProgress })`
 * with its `progress`, from 0 to 1. The screen stays on meanwhile, since a
 * locked phone suspends the app.
 */
export const useDataTask = (runTask) => {
  const services = useServices();
  const [percent, setPercent] = useState(0);

  const mutation = useMutation({
    mutationFn: async (variables) => {
      const setKeepAwake = createKeepAwakeLock(services.platform.keepAwake);
      setPercent(0);
      setKeepAwake(true);
      try {
        return await runTask(services, {
          ...variables,
          onProgress: (progress) => setPercent(Math.floor(progress * 100)),
        });
      } finally {
        setKeepAwake(false);
      }
    },
  });

  return { ...mutation, progress: percent / 100 };
};
