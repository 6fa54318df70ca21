import { useStore } from "zustand";
import { useServices } from "../contexts/ServicesContext";

/** Returns the current value of the preference `key`. */
export const usePreference = (key) =>
  useStore(useServices().preferences.store, (values) => values[key]);
