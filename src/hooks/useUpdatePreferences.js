import { useDataMutation } from "./useDataMutation";

export const useUpdatePreferences = () =>
  useDataMutation(({ preferences }, changes) => preferences.update(changes));
