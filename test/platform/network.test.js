import NetInfo from "@react-native-community/netinfo";
import { createNetwork } from "../../src/platform/network";

jest.mock("@react-native-community/netinfo", () =>
  require("@react-native-community/netinfo/jest/netinfo-mock"),
);

test("disables the reachability check", () => {
  createNetwork();

  const [{ reachabilityShouldRun }] = NetInfo.configure.mock.lastCall;
  expect(reachabilityShouldRun()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, false],
])(
  "isOnline converts isConnected %s to %s",
  async (isConnected, expectedValue) => {
    NetInfo.fetch.mockResolvedValue({
      isConnected,
      isInternetReachable: false,
    });

    expect(await createNetwork().isOnline()).toBe(expectedValue);
  },
);

test("subscribe passes a boolean to the listener", () => {
  const listener = jest.fn();
  createNetwork().subscribe(listener);

  const [emitState] = NetInfo.addEventListener.mock.lastCall;
  emitState({ isConnected: true });

  expect(listener.mock.calls).toEqual([[true]]);
});
