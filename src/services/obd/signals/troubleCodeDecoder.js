import { isBitSet, parseHexBytes } from "../hexBytes";

// KWP2000 readDiagnosticTroubleCodes.
export const KWP_CODE_REQUEST = "13B0";
// UDS reportDTCByStatusMask for the pending and confirmed bits.
export const UDS_CODE_REQUEST = "19020C";

const SYSTEM_LETTERS = "PCBU";
const STATUS_BY_SERVICE = {
  43: "stored",
  53: "stored",
  47: "pending",
  "4A": "permanent",
};
const EMPTY_CODE = "P0000";

const UDS_SERVICE = "59";
const UDS_PENDING_BIT = 2;
const UDS_CONFIRMED_BIT = 3;

/** The first hex digit holds the system letter and the code's first digit, two bits each. */
const formatCode = (hex) => {
  const firstDigit = parseInt(hex[0], 16);
  return SYSTEM_LETTERS[firstDigit >> 2] + (firstDigit & 3) + hex.slice(1, 4);
};

/** Layout: service, count, then two bytes per code. */
const decodeCountedCodes = (payload) => {
  const [, codeCount] = parseHexBytes(payload);
  const records = payload.slice(4).match(/.{4}/g) ?? [];
  if (codeCount === undefined || records.length < codeCount) {
    return null;
  }
  const status = STATUS_BY_SERVICE[payload.slice(0, 2)];
  return records
    .slice(0, codeCount)
    .map((record) => ({ code: formatCode(record), status }));
};

const decodeUdsRecord = (record) => {
  const statusByte = parseHexBytes(record)[3];
  if (isBitSet(statusByte, UDS_CONFIRMED_BIT)) {
    return [{ code: formatCode(record), status: "stored" }];
  }
  return isBitSet(statusByte, UDS_PENDING_BIT)
    ? [{ code: formatCode(record), status: "pending" }]
    : [];
};

/** Layout: service, subfunction, mask, then code (two bytes), failure type and status per code. */
const decodeUdsCodes = (payload) => {
  const records = payload.slice(6).match(/.{8}/g) ?? [];
  return payload.length === 6 + 8 * records.length
    ? records.flatMap(decodeUdsRecord)
    : null;
};

/**
 * Returns the `{ code, status }` list in the `payload` of a reply to service
 * 03, 07, 0A, 13 or 19, or null when its length is wrong.
 */
export const decodeTroubleCodes = (payload) => {
  const codes = payload.startsWith(UDS_SERVICE)
    ? decodeUdsCodes(payload)
    : decodeCountedCodes(payload);
  return codes?.filter(({ code }) => code !== EMPTY_CODE) ?? null;
};
