const WINDOW_MS = 60 * 60 * 1000;
const MAX_CLIENT_COUNT = 20;
// This also bounds the number of addresses held in memory.
const MAX_TOTAL_COUNT = 200;

/** Returns `tryAcquire(clientAddress, nowMs)`, which is false once a limit of the current window is reached. */
export const createRateLimiter = () => {
  const countsByAddress = new Map();
  let totalCount = 0;
  let windowEndMs = -Infinity;

  return (clientAddress, nowMs) => {
    if (nowMs >= windowEndMs) {
      countsByAddress.clear();
      totalCount = 0;
      windowEndMs = nowMs + WINDOW_MS;
    }
    const clientCount = countsByAddress.get(clientAddress) ?? 0;
    if (clientCount >= MAX_CLIENT_COUNT || totalCount >= MAX_TOTAL_COUNT) {
      return false;
    }
    countsByAddress.set(clientAddress, clientCount + 1);
    totalCount += 1;
    return true;
  };
};
