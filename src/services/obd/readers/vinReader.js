import { VIN_FORMAT } from "../../vehicle/vinDecoder";
import { BROADCAST_HEADER, ENGINE_HEADER } from "../ecuAddresses";
import { parseHexBytes } from "../hexBytes";
import { VIN_PAYLOAD_PREFIX, VIN_REQUEST } from "../session/vinMasking";

// An ECU may announce "response pending" and take 5 s more.
const VIN_TIMEOUT_MS = 7000;
const PADDING_BYTES = [0x00, 0x20, 0xff];
// A replacement ECU that was never programmed may repeat one character.
const PLACEHOLDER_VIN = /^(.)\1+$/;

// The first read after ignition-on often fails. The physical header serves
// adapters that cannot receive a multi-frame reply to a broadcast.
const ATTEMPT_HEADERS = [
  BROADCAST_HEADER,
  BROADCAST_HEADER,
  ENGINE_HEADER,
  BROADCAST_HEADER,
];

const decodeVinPayload = (payload) =>
  String.fromCharCode(
    ...parseHexBytes(payload.slice(VIN_PAYLOAD_PREFIX.length)).filter(
      (byte) => !PADDING_BYTES.includes(byte),
    ),
  );

/** Returns the valid VIN of the lowest CAN ID in `messages`, or null. */
export const extractVin = (messages) =>
  Object.keys(messages)
    .sort()
    .map((canId) => decodeVinPayload(messages[canId]))
    .find((vin) => VIN_FORMAT.test(vin) && !PLACEHOLDER_VIN.test(vin)) ?? null;

/** Resolves to the car's 17-character VIN, or to null when it gives none. */
export const readVin = async (session) => {
  for (const header of ATTEMPT_HEADERS) {
    const { messages } = await session.sendRequest({
      header,
      request: VIN_REQUEST,
      timeoutMs: VIN_TIMEOUT_MS,
    });
    const vin = extractVin(messages);
    if (vin !== null) {
      return vin;
    }
  }
  return null;
};
