/** A good adapter. The simulator's `adapterLimits` option overrides these fields. */
export const DEFAULT_ADAPTER_LIMITS = {
  // When false, only the first two bytes of such a request are transmitted.
  supportsMultiPid: true,
  supportsMode22: true,
  // When false, the ATFC commands are answered with "?".
  supportsFlowControl: true,
  // When true, replies from an ECU outside 7E0-7E7 are dropped without ATCRA.
  needsReceiveFilter: false,
  // When true, such an ECU sends only its first frame without ATFCSM1.
  needsFlowControl: false,
  // When true, ATS0 is acknowledged and has no effect.
  alwaysPrintsSpaces: false,
  // Frames of one reply beyond this count are lost.
  maxFrameCount: Infinity,
};
