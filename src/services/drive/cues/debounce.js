/** Returns `debounce(isTrue, t)`, which is true once `isTrue` has held for `durationMs` of sample time. */
export const createDebounce = (durationMs) => {
  let sinceT = null;
  return (isTrue, t) => {
    sinceT = isTrue ? (sinceT ?? t) : null;
    return isTrue && t - sinceT >= durationMs;
  };
};
