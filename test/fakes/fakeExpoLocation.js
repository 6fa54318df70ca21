/** Returns fakes of the task functions of expo-location and expo-task-manager, with their `controls`. */
export const createFakeExpoLocation = () => {
  const executorsByName = new Map();
  const optionsByName = new Map();
  const controls = {
    isForegrounded: true,
    listRegisteredOptions: () => [...optionsByName.values()],
    runTasks: (body) =>
      Promise.all(
        [...optionsByName.keys()].map((name) =>
          executorsByName.get(name)(body),
        ),
      ),
  };

  return {
    controls,
    defineTask: (name, executor) => executorsByName.set(name, executor),
    hasStartedLocationUpdatesAsync: async (name) => optionsByName.has(name),
    startLocationUpdatesAsync: async (name, options) => {
      if (!options.foregroundService) {
        throw new Error("Not authorized to use background location services");
      }
      if (!controls.isForegrounded) {
        throw new Error("Cannot start a foreground service in the background");
      }
      optionsByName.set(name, options);
    },
    stopLocationUpdatesAsync: async (name) => {
      if (!optionsByName.delete(name))
        throw new Error(`Task "${name}" not found`);
    },
  };
};
