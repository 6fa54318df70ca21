import { createStore } from "zustand/vanilla";

const PERMISSION_NAMES = ["bluetooth", "location", "notifications"];

/**
 * Returns permissions that all start at `initialStatus`. As on iOS, `request`
 * prompts only while the status is undetermined; the user's answer is
 * "granted" unless `setPromptAnswer` changes it.
 */
export const createFakePermissions = (initialStatus = "granted") => {
  const store = createStore(() =>
    Object.fromEntries(PERMISSION_NAMES.map((name) => [name, initialStatus])),
  );
  const promptAnswers = {};

  const getStatus = async (name) => {
    if (!PERMISSION_NAMES.includes(name)) {
      throw new Error(`Unknown permission name "${name}"`);
    }
    return store.getState()[name];
  };

  const setStatus = (name, status) => store.setState({ [name]: status });

  return {
    getStatus,
    request: async (name) => {
      if ((await getStatus(name)) === "undetermined") {
        setStatus(name, promptAnswers[name] ?? "granted");
      }
      return getStatus(name);
    },
    openSystemSettings: async () => {},
    store,
    setStatus,
    isGranted: (name) => store.getState()[name] === "granted",
    setPromptAnswer: (name, status) => {
      promptAnswers[name] = status;
    },
  };
};
