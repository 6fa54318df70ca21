import { encodeByte, encodeWord } from "../../../src/services/demo/hexEncoding";
import { createSignalEncoder } from "../../../src/services/demo/mode01Responder";
import { encodeAscii, encodeList } from "./recordEncoding";

const CODE_LETTERS = "PCBU";
const UDS_STATUS_BITS = { pending: 0x04, stored: 0x08 };

const encodeTroubleCode = (code) =>
  encodeWord(
    CODE_LETTERS.indexOf(code[0]) * 0x4000 + parseInt(code.slice(1), 16),
  );

/** Returns an encoder of the count and the codes that `ecuName` holds with `codeStatus`. */
export const createCodeListEncoder = (ecuName, codeStatus) => (state) => {
  const codes = state.troubleCodes
    .filter(({ ecu, status }) => ecu === ecuName && status === codeStatus)
    .map(({ code }) => code);
  return encodeByte(codes.length) + encodeList(codes, encodeTroubleCode);
};

/** Returns the UDS records of the codes of `ecuName` whose status is in `statusMask`. */
export const encodeUdsCodes = ({ troubleCodes }, ecuName, statusMask) =>
  encodeList(
    troubleCodes.filter(
      ({ ecu, status }) =>
        ecu === ecuName && UDS_STATUS_BITS[status] & statusMask,
    ),
    ({ code, status }) =>
      `${encodeTroubleCode(code)}00${encodeByte(UDS_STATUS_BITS[status])}`,
  );

export const encodeVin = createSignalEncoder(
  "vin",
  (vin) => `01${encodeAscii(vin)}`,
);

export const ENGINE_OBD_ENCODERS = {
  "03": createCodeListEncoder("engine", "stored"),
  "07": createCodeListEncoder("engine", "pending"),
  "0902": encodeVin,
};

export const HYBRID_OBD_ENCODERS = {
  // Recorded cars with a stored hybrid fault still report no code in mode 03.
  "03": () => "00",
  "07": createCodeListEncoder("hybrid", "pending"),
};

export const encodeMisfireCounts = ({ misfireCounts }) =>
  encodeList(misfireCounts, encodeByte);

export const encodeAcPower = createSignalEncoder("acPowerW", (acPowerW) =>
  encodeByte(acPowerW / 50),
);

export const createPackTemperatureEncoder = (sensorCount) =>
  createSignalEncoder("battTempC", (battTempC) =>
    encodeWord((battTempC + 50) * 256).repeat(sensorCount),
  );

export const encodeTirePressure = (pressureKpa) =>
  encodeByte((pressureKpa / 100 + 0.5) * 58);
