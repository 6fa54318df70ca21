/** A good adapter. The simulator's `adapterLimits` option overrides these fields. */
export const DEFAULT_ADAPTER_LIMITS = {
  // When false, only the first two bytes of such a request are transmitted.
  supportsMultiPid: true,
  supportsMode22: true,
  // When false, the command is answered with "?".
  supportsResponseCount: true,
  supportsFlowControl: true,
  // When true, an ECU outside 7E0-7E7 is not heard without ATCRA.
  needsReceiveFilter: false,
  // When true, such an ECU sends only its first frame without ATFCSM1.
  needsFlowControl: false,
  // When true, ATS0 is acknowledged and has no effect.
  alwaysPrintsSpaces: false,
  // Frames of one reply beyond this count are lost.
  maxFrameCount: Infinity,
};
