import { readWord, readWords } from "../hexBytes";
import { applySignalRange } from "./signalRanges";

const NO_VALUE_WORD = 0xffff;

export const decodePercent = (byte) => (byte * 100) / 255;

export const decodeTemperatureC = (byte) => byte - 40;

/** Decodes offset binary in hundredths: the current, volts and °C of mode 21. */
export const decodeSignedHundredths = (word) =>
  word === NO_VALUE_WORD ? null : (word - 0x8000) / 100;

/** Returns the highest of `temperaturesC`, ignoring sensors that are not fitted. */
export const findBatteryTemperatureC = (temperaturesC) =>
  Math.max(
    ...temperaturesC.filter(
      (value) => applySignalRange("battTempC", value) !== null,
    ),
  );

export const decodeBatteryTemperatureC = (sensorBytes) =>
  findBatteryTemperatureC(
    readWords(sensorBytes).map((word) => word / 256 - 50),
  );

// Cars of 2016 to 2018 send offset binary and later ones two's complement. No
// real current reaches 1,638 A, so the word's range identifies the encoding.
const decodePackCurrentA = (word) => {
  if (word < 0x4000) {
    return word / 10;
  }
  return (word < 0xc000 ? word - 0x8000 : word - 0x10000) / 10;
};

/** The signals of PID 9A, whose layout the mode 22 identifier 1F9A shares. */
export const PACK_SIGNALS = {
  battVoltageV: (bytes) => readWord(bytes, 2) / 64,
  battCurrentA: (bytes) => decodePackCurrentA(readWord(bytes, 4)),
};
