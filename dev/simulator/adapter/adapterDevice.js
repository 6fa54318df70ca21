import { createSeededRandom } from "../seededRandom";
import { DEFAULT_ADAPTER_LIMITS } from "./adapterLimits";
import { createElm327Chip } from "./elm327Chip";
import { createReplyTransport } from "./replyTransport";

/**
 * Returns `{ device, controls }` for a BLE adapter plugged into `bus`.
 *
 * `device` is the peripheral, for an AdapterLink or a fake BleManager to wrap:
 * `{ id, name, rssi, isReachable(), attach({ onChunk, onLinkLost }), detach(),
 * write(text) }`. Text has one character per byte. As on real hardware, the
 * chip keeps its settings and its running command across a lost link.
 */
export const createAdapterDevice = ({
  clock,
  bus,
  commandsPerSecond,
  adapterLimits,
  seed,
}) => {
  let central = null;
  let isPlugged = true;
  let isInRange = true;

  const random = createSeededRandom(seed);
  const transport = createReplyTransport({
    clock,
    random,
    onChunk: (chunk) => central?.onChunk(chunk),
  });
  const chip = createElm327Chip({
    clock,
    bus,
    commandsPerSecond,
    adapterLimits: { ...DEFAULT_ADAPTER_LIMITS, ...adapterLimits },
    random,
    onOutput: transport.sendReply,
  });

  const detach = () => {
    central = null;
    transport.discardPending();
  };

  const dropConnection = () => {
    const lostCentral = central;
    detach();
    lostCentral?.onLinkLost();
  };

  const device = {
    id: "simulated-adapter",
    name: "OBDII Simulator",
    rssi: -52,
    isReachable: () => isPlugged && isInRange,
    attach: (listeners) => {
      central = listeners;
    },
    detach,
    write: chip.receiveText,
  };

  const controls = {
    /** Unplugging drops the link and loses the chip's settings. */
    setPlugged: (value) => {
      isPlugged = value;
      if (isPlugged) return;
      chip.reset();
      dropConnection();
    },
    /** Out of range, the link drops and the chip keeps its settings. */
    setInRange: (value) => {
      isInRange = value;
      if (!isInRange) dropConnection();
    },
    /** Drops the link once; the adapter accepts a new one at once. */
    dropConnection,
    /** Resets the chip while the link stays connected: a brownout, or a sleep if `isSilent`. */
    resetAdapter: ({ isSilent = false } = {}) =>
      chip.reset(isSilent ? null : "\r\rLV RESET"),
    /** Applies "split", "merged", "late" or "garbled" to the next reply. */
    injectReplyFault: transport.injectFault,
    /** Sets each fault's probability per reply, as in `{ late: 0.01 }`. */
    setReplyFaultRates: transport.setFaultRates,
    /** Returns the latest `{ monotonicMs, header, command, lines }`, oldest first. */
    getCommandLog: chip.getCommandLog,
  };

  return { device, controls };
};
