import { createStore } from "zustand/vanilla";

export const createFakeNetwork = () => {
  const store = createStore(() => true);
  return {
    isOnline: async () => store.getState(),
    subscribe: (listener) => store.subscribe((isOnline) => listener(isOnline)),
    setOnline: (isOnline) => store.setState(isOnline),
    store,
  };
};

export const createFakeAppState = () => {
  const store = createStore(() => true);
  return {
    isActive: store.getState,
    subscribe: (listener) => store.subscribe((isActive) => listener(isActive)),
    setActive: (isActive) => store.setState(isActive),
  };
};

export const createFakeKeepAwake = () => {
  const store = createStore(() => false);
  return {
    activate: () => store.setState(true),
    deactivate: () => store.setState(false),
    isActive: store.getState,
  };
};
