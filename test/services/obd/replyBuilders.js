import { formatHexByte } from "../../../src/services/obd/hexBytes";

export const PROPERTY_OPTIONS = { seed: 327, numRuns: 200 };

export const formatHex = (bytes) => [...bytes].map(formatHexByte).join("");

export const buildVinPayload = (vin) => `490201${formatHex(Buffer.from(vin))}`;

/** Returns the adapter lines that carry the hex `payload` from `canId`. */
export const buildFrameLines = (canId, payload) => {
  const lengthByte = formatHexByte(payload.length / 2);
  if (payload.length <= 14) {
    return [canId + lengthByte + payload];
  }
  const consecutiveLines = payload
    .slice(12)
    .match(/.{1,14}/g)
    .map(
      (data, index) =>
        canId + formatHexByte(0x20 + ((index + 1) % 16)) + data.padEnd(14, "0"),
    );
  return [
    `${canId}10${lengthByte}${payload.slice(0, 12)}`,
    ...consecutiveLines,
  ];
};

export const buildReplyText = (canId, payload) =>
  buildFrameLines(canId, payload).join("\r");
