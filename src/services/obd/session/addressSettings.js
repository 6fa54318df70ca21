import {
  BROADCAST_HEADER,
  getReplyId,
  TIRE_EXTENDED_ADDRESS,
  TIRE_HEADER,
} from "../ecuAddresses";
import { isAcknowledged } from "./commandExchange";

// Each setting is represented by the AT command that selects its value.
const DEFAULT_SETTINGS = {
  header: `ATSH${BROADCAST_HEADER}`,
  receiveFilter: "ATAR",
  extendedAddress: "ATCEA",
  flowControlMode: "ATFCSM0",
};

// ATFCSM1 is refused until the flow control header and data are set.
const SETTING_ORDER = [
  "header",
  "receiveFilter",
  "extendedAddress",
  "testerAddress",
  "flowControlHeader",
  "flowControlData",
  "flowControlMode",
];

const buildFilterSettings = (header) => ({
  receiveFilter: `ATCRA${getReplyId(header)}`,
});

const buildFlowControlSettings = (header) => ({
  flowControlHeader: `ATFCSH${header}`,
  // Asks for 10 ms between frames, because a fast ECU overruns some adapters.
  flowControlData: "ATFCSD30000A",
  flowControlMode: "ATFCSM1",
});

const TIRE_SETTINGS = {
  ...buildFilterSettings(TIRE_HEADER),
  ...buildFlowControlSettings(TIRE_HEADER),
  extendedAddress: `ATCEA${TIRE_EXTENDED_ADDRESS}`,
  testerAddress: `ATTA${TIRE_EXTENDED_ADDRESS}`,
  flowControlData: `ATFCSD${TIRE_EXTENDED_ADDRESS}300000`,
};

const buildSettings = (header, { hasFilter, hasFlowControl }) => ({
  ...DEFAULT_SETTINGS,
  header: `ATSH${header}`,
  ...(hasFilter && buildFilterSettings(header)),
  ...(hasFlowControl && buildFlowControlSettings(header)),
  ...(header === TIRE_HEADER && TIRE_SETTINGS),
});

/** Tracks the address settings of a freshly initialized adapter and sends only changes. */
export const createAddressSettings = (exchange) => {
  const appliedSettings = { ...DEFAULT_SETTINGS };

  const changeSetting = async (name, command) => {
    const reply = await exchange.sendSetting(command);
    if (isAcknowledged(reply)) {
      appliedSettings[name] = command;
      return "ok";
    }
    if (reply.status === "unknownCommand") {
      // Only a reset restores a default whose command the adapter refuses.
      return command === DEFAULT_SETTINGS[name] ? "adapterReset" : reply.status;
    }
    appliedSettings[name] = null;
    return ["adapterReset", "timeout"].includes(reply.status)
      ? reply.status
      : "malformed";
  };

  /** Addresses `header` in `mode`. Resolves to "ok" or the status of the failure. */
  const selectEcu = async (header, mode) => {
    const settings = buildSettings(header, mode);
    for (const name of SETTING_ORDER) {
      if (name in settings && settings[name] !== appliedSettings[name]) {
        const status = await changeSetting(name, settings[name]);
        if (status !== "ok") {
          return status;
        }
      }
    }
    return "ok";
  };

  const invalidateHeader = () => {
    appliedSettings.header = null;
  };

  const hasReceiveFilter = () =>
    appliedSettings.receiveFilter !== DEFAULT_SETTINGS.receiveFilter;

  return { selectEcu, invalidateHeader, hasReceiveFilter };
};
