/** Returns the pairs of digits in `hex`; an odd last digit is dropped. */
export const splitHexPairs = (hex) => hex.match(/../g) ?? [];

export const parseHexBytes = (hex) => {
  const bytes = [];
  for (let index = 0; index + 1 < hex.length; index += 2) {
    bytes.push(parseInt(hex.slice(index, index + 2), 16));
  }
  return bytes;
};

export const formatHexByte = (byte) =>
  byte.toString(16).toUpperCase().padStart(2, "0");

/** Returns the big-endian unsigned integer of `byteCount` bytes at `offset`. */
export const readUnsigned = (bytes, offset, byteCount) =>
  bytes
    .slice(offset, offset + byteCount)
    .reduce((value, byte) => value * 256 + byte, 0);

export const readWord = (bytes, offset) =>
  bytes[offset] * 256 + bytes[offset + 1];

/** Returns every whole big-endian word in `bytes`. */
export const readWords = (bytes) =>
  Array.from({ length: Math.floor(bytes.length / 2) }, (_, index) =>
    readWord(bytes, 2 * index),
  );

export const isBitSet = (byte, bitIndex) => ((byte >> bitIndex) & 1) === 1;
