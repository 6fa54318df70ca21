import { createStore } from "zustand/vanilla";
import { createSerialQueue } from "../../utils/serialQueue";
import { preferenceSchema } from "./preferenceSchema";

const STORAGE_KEY = "preferences";

/**
 * Reads the user's preferences from `keyValueStorage`. `update` and `replace`
 * write before they change `store`, so a failed write changes nothing.
 */
export const openPreferences = async (keyValueStorage) => {
  const storedText = await keyValueStorage.getItem(STORAGE_KEY);
  const store = createStore(() =>
    preferenceSchema.parse(JSON.parse(storedText ?? "{}")),
  );
  const enqueue = createSerialQueue();

  const saveValues = async (values) => {
    const validValues = preferenceSchema.parse(values);
    await keyValueStorage.setItem(STORAGE_KEY, JSON.stringify(validValues));
    store.setState(validValues, true);
  };

  return {
    store,
    get: store.getState,
    update: (changes) =>
      enqueue(() => saveValues({ ...store.getState(), ...changes })),
    /** Keys missing from `values` return to their defaults. */
    replace: (values) => enqueue(() => saveValues(values)),
  };
};
