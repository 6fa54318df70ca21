const UINT32_RANGE = 2 ** 32;

/** Returns a reproducible random source (the public-domain Mulberry32 generator). */
export const createSeededRandom = (seed) => {
  let state = seed;

  /** Returns a number from 0 up to, and excluding, 1. */
  const getFraction = () => {
    state = (state + 0x6d2b79f5) | 0;
    let bits = Math.imul(state ^ (state >>> 15), state | 1);
    bits ^= bits + Math.imul(bits ^ (bits >>> 7), bits | 61);
    return ((bits ^ (bits >>> 14)) >>> 0) / UINT32_RANGE;
  };

  /** Returns an integer from `min` to `max`, both included. */
  const getInteger = (min, max) =>
    min + Math.floor(getFraction() * (max - min + 1));

  const pickItem = (items) => items[getInteger(0, items.length - 1)];

  return { getFraction, getInteger, pickItem };
};
