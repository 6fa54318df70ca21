import { createVirtualClock } from "../../../dev/fakes/virtualClock";
import { createSimulatedBleLink } from "../../fakes/simulatedBleLink";

export const DEVICE_ID = "00:1D:A5:68:98:8B";
const CONNECT_DURATION_MS = 200;

/** Returns a peripheral that records writes. Its `handlers` and `scan` send events to the phone. */
const createScriptedPeripheral = (clock) => {
  const peripheral = {
    isInRange: true,
    writtenChunks: [],
    handlers: null,
    scan: null,
    startScan: (scan) => {
      peripheral.scan = scan;
      return () => (peripheral.scan = null);
    },
    connect: (deviceId, handlers) =>
      new Promise((resolve) => {
        peripheral.handlers = handlers;
        if (peripheral.isInRange)
          clock.startTimeout(resolve, CONNECT_DURATION_MS);
      }),
    write: async (text) => peripheral.writtenChunks.push(text),
    disconnect: async () => (peripheral.handlers = null),
  };
  return peripheral;
};

export const createLinkFixture = ({ areTimersStopped, ...options } = {}) => {
  const clock = createVirtualClock();
  const peripheral = createScriptedPeripheral(clock);
  const { adapterLink, manager } = createSimulatedBleLink({
    clock,
    appClock: areTimersStopped
      ? { ...clock, startTimeout: () => () => {} }
      : clock,
    peripheralLink: peripheral,
    ...options,
  });
  const onText = jest.fn();
  const onDisconnect = jest.fn();
  const startConnect = () =>
    adapterLink.connect(DEVICE_ID, { onText, onDisconnect });
  const connect = () => clock.runUntilSettled(startConnect());

  return {
    clock,
    peripheral,
    adapterLink,
    manager,
    onText,
    onDisconnect,
    startConnect,
    connect,
  };
};

export const createConnectedFixture = async (options) => {
  const fixture = createLinkFixture(options);
  await fixture.connect();
  // The notification subscription becomes active after connect resolves.
  await fixture.clock.advance(100);
  return fixture;
};

export const listErrorCodes = (listener) =>
  listener.mock.calls.map(([error]) => error.code);
