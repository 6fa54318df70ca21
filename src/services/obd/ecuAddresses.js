export const BROADCAST_HEADER = "7DF";
export const ENGINE_HEADER = "7E0";
export const HYBRID_HEADER = "7E2";
export const BATTERY_HEADER = "7E3";
// Only plug-in hybrids are known to have an ECU at this address.
export const PLUG_IN_HEADER = "7E7";
export const TNGA_ENGINE_HEADER = "700";
export const TNGA_HYBRID_HEADER = "7D2";
export const TNGA_BATTERY_HEADER = "747";
export const BRAKE_HEADER = "7B0";
export const TIRE_HEADER = "750";

// The tire ECU is behind a gateway: this byte precedes the ISO-TP bytes of each frame.
export const TIRE_EXTENDED_ADDRESS = "2A";

const REPLY_ID_OFFSET = 8;

/** Returns the CAN ID on which the ECU at the physical `header` replies. */
export const getReplyId = (header) =>
  (parseInt(header, 16) + REPLY_ID_OFFSET).toString(16).toUpperCase();

/** Returns true for the ISO 15765-4 headers, whose replies every adapter receives by default. */
export const isLegislatedHeader = (header) => /^7(DF|E[0-7])$/.test(header);

export const ENGINE_REPLY_ID = getReplyId(ENGINE_HEADER);
export const HYBRID_REPLY_ID = getReplyId(HYBRID_HEADER);
// Every full hybrid answers a broadcast from these two.
export const POWERTRAIN_REPLY_IDS = [ENGINE_REPLY_ID, HYBRID_REPLY_ID];
