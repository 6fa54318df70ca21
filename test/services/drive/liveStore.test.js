import {
  createLiveStore,
  updateLiveState,
} from "../../../src/services/drive/liveStore";

test("notifies only when a field has a new value", () => {
  const liveStore = createLiveStore();
  const listener = jest.fn();
  liveStore.subscribe(listener);

  updateLiveState(liveStore, { speedKmh: 50, cue: null });
  updateLiveState(liveStore, { speedKmh: 50, cue: null });

  expect(listener).toHaveBeenCalledTimes(1);
});
