import {
  BASIC_AT_COMMANDS,
  defineSetter,
} from "../../../src/services/demo/elm327Interpreter";

// Accepted without effect, because commandsPerSecond sets all timing.
const ADAPTIVE_TIMING_COMMAND = { pattern: /^ATAT[0-2]$/, run: () => ({}) };

// Without an argument, these commands clear their setting.
const ADDRESSING_COMMANDS = [
  defineSetter(/^ATCRA([0-9A-FX]{3})?$/, "receiveFilter"),
  defineSetter(/^ATAR$/, "receiveFilter"),
  defineSetter(/^ATCEA([0-9A-F]{2})?$/, "extendedAddress"),
  defineSetter(/^ATTA([0-9A-F]{2})$/, "testerAddress"),
];

const FLOW_CONTROL_COMMANDS = [
  defineSetter(/^ATFCSH([0-7][0-9A-F]{2})$/, "flowControlHeader"),
  defineSetter(/^ATFCSD((?:[0-9A-F]{2}){1,5})$/, "flowControlData"),
  defineSetter(/^ATFCSM0$/, "hasCustomFlowControl", () => false),
  {
    // The chip refuses this mode until both header and data are defined.
    pattern: /^ATFCSM1$/,
    run: (settings) =>
      settings.flowControlHeader && settings.flowControlData
        ? { settings: { ...settings, hasCustomFlowControl: true } }
        : { lines: ["?"] },
  },
];

/** Returns the AT commands that an adapter with `adapterLimits` understands. */
export const listAtCommands = (adapterLimits) => [
  ...BASIC_AT_COMMANDS,
  ADAPTIVE_TIMING_COMMAND,
  ...ADDRESSING_COMMANDS,
  ...(adapterLimits.supportsFlowControl ? FLOW_CONTROL_COMMANDS : []),
];
