import { encodeByte } from "../../../src/services/demo/hexEncoding";

/**
 * Returns `byteCount` bytes in hex, with each value of `fields` at its byte
 * offset. A null field stays zero, which is how real ECUs report "no value".
 */
export const encodeRecord = (byteCount, fields) =>
  Object.entries(fields)
    .reduce(
      (hex, [offset, data]) => hex.padEnd(offset * 2, "0") + (data ?? ""),
      "",
    )
    .padEnd(byteCount * 2, "0");

export const encodeList = (values, encodeValue) =>
  values?.map((value) => encodeValue(value)).join("") ?? null;

export const encodeAscii = (text) =>
  encodeList([...text], (character) => encodeByte(character.charCodeAt(0)));
