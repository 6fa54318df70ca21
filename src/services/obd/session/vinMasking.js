import { parseReply } from "../replyParser";

export const VIN_REQUEST = "0902";
export const VIN_PAYLOAD_PREFIX = "490201";

// The first two frames hold VIN characters 1 to 10: make, model and year.
const MODEL_FRAME = /^7[0-9A-F]{2}(10|21)[0-9A-F]{14}$/;

/**
 * Returns the reply `lines` of a VIN request with the plant code and serial
 * number replaced by X. In a damaged reply they could be on any line, so every
 * line with a digit is masked.
 */
export const maskVinLines = (lines) => {
  const isIntact = parseReply(VIN_REQUEST, lines.join("\r")).status === "ok";
  return lines.map((line) =>
    !/\d/.test(line) || (isIntact && MODEL_FRAME.test(line))
      ? line
      : "X".repeat(line.length),
  );
};
