import { HYBRID_HEADER } from "../ecuAddresses";
import { GEN2_FAMILY } from "./gen2Signals";
import { GEN3_FAMILY } from "./gen3Signals";
import { TNGA_FAMILY } from "./tngaSignals";
import { KWP_CODE_REQUEST } from "./troubleCodeDecoder";

const STANDARD_FAMILY = {
  blockParameters: [],
  speedParameters: [],
  queries: [],
  troubleCodeRequests: [
    { header: HYBRID_HEADER, request: KWP_CODE_REQUEST, isOptional: true },
  ],
};

/**
 * What each protocol family adds to the standard PIDs:
 * - `identifyingParameter`: answered by this family alone.
 * - `blockParameters`: the block or cell voltages and the current.
 * - `batchParameters` (optional): those that one ECU may answer in one reply.
 * - `speedParameters`: speed from a physical header, best first.
 * - `queries`: what is polled, and when.
 * - `troubleCodeRequests`: a healthy car may refuse one that `isOptional`.
 *
 * A parameter is probed only if its `prerequisite` has answered and one of the
 * parameters in its `fallbackFor` has not.
 */
export const FAMILIES = {
  gen2: GEN2_FAMILY,
  gen3: GEN3_FAMILY,
  tnga: TNGA_FAMILY,
  standard: STANDARD_FAMILY,
};
