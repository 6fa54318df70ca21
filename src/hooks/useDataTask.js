import { useMutation } from "@tanstack/react-query";
import { useState } from "react";
import { useServices } from "../contexts/ServicesContext";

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
      const { keepAwake } = services.platform;
      setPercent(0);
      keepAwake.activate();
      try {
        return await runTask(services, {
          ...variables,
          onProgress: (progress) => setPercent(Math.floor(progress * 100)),
        });
      } finally {
        keepAwake.deactivate();
      }
    },
  });

  return { ...mutation, progress: percent / 100 };
};
