export const FRAME_TYPE = { single: "0", first: "1", consecutive: "2" };

/** Returns one array of frames for each CAN ID in `frames`, keeping their order. */
export const groupFramesByCanId = (frames) =>
  [...new Set(frames.map(({ canId }) => canId))].map((canId) =>
    frames.filter((frame) => frame.canId === canId),
  );

/** Returns the payload of the first message in one ECU's `frames`, or null if it is incomplete. */
export const extractPayload = ([{ data }, ...laterFrames]) => {
  const pciDigitCount = data[0] === FRAME_TYPE.first ? 4 : 2;
  const digitCount = parseInt(data.slice(1, pciDigitCount), 16) * 2;
  const bytes =
    data.slice(pciDigitCount) +
    laterFrames.map((frame) => frame.data.slice(2)).join("");
  return bytes.length < digitCount ? null : bytes.slice(0, digitCount);
};
