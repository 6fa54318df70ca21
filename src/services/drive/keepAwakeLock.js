const holdersByKeepAwake = new WeakMap();

/**
 * Returns `setKeepAwake(isHeld)`. The screen stays on while any lock on
 * `keepAwake` is held, so closing the demo cannot dim it during a real trip.
 */
export const createKeepAwakeLock = (keepAwake) => {
  const holders = holdersByKeepAwake.get(keepAwake) ?? new Set();
  holdersByKeepAwake.set(keepAwake, holders);

  const setKeepAwake = (isHeld) => {
    if (isHeld) holders.add(setKeepAwake);
    else holders.delete(setKeepAwake);
    if (holders.size > 0) keepAwake.activate();
    else keepAwake.deactivate();
  };
  return setKeepAwake;
};
