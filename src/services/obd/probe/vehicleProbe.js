import { getReplyId, HYBRID_REPLY_ID, PLUG_IN_HEADER } from "../ecuAddresses";
import { FAMILIES } from "../signals/families";
import { STANDARD_PIDS } from "../signals/standardSignals";
import { CELL_VOLTAGES } from "../signals/tngaSignals";
import { probeCapabilities } from "./capabilityProbe";
import { createParameterProbe } from "./parameterProbe";
import { readReplyIds, readSupportedPids } from "./supportedPids";

// Plug-in packs have 72 cells or more.
const MAX_FULL_HYBRID_CELL_COUNT = 70;
const BYTES_PER_CELL = 2;

const IGNITION_OFF_RESULT = {
  status: "ignitionOff",
  reason: null,
  capabilities: null,
};

const buildRefusal = (reason) => ({
  status: "unsupported",
  reason,
  capabilities: null,
});

const detectFamily = async (probe, isListed) => {
  // Every known tnga car lists PID 9A, and ruling tnga out takes a dozen commands.
  const families = isListed(STANDARD_PIDS.pack)
    ? ["tnga", "gen3", "gen2"]
    : ["gen3", "gen2", "tnga"];
  for (const family of families) {
    const { identifyingParameter } = FAMILIES[family];
    if (
      (await probe.testParameter(identifyingParameter)) ||
      probe.listTruncatedParameters().includes(identifyingParameter)
    ) {
      return family;
    }
  }
  return "standard";
};

const hasPlugInPack = async (probe) =>
  (await probe.testParameter(CELL_VOLTAGES)) &&
  probe.getByteCount(CELL_VOLTAGES) / BYTES_PER_CELL >
    MAX_FULL_HYBRID_CELL_COUNT;

const classifyVehicle = async (session, pidsByReplyId) => {
  if (getReplyId(PLUG_IN_HEADER) in pidsByReplyId) {
    return buildRefusal("plugIn");
  }
  const listedPids = Object.values(pidsByReplyId).flat();
  const isListed = ({ request }) => listedPids.includes(request.slice(2));
  const probe = createParameterProbe(session);
  const family = await detectFamily(probe, isListed);
  if (family === "standard" && !(HYBRID_REPLY_ID in pidsByReplyId)) {
    return buildRefusal("notHybrid");
  }
  if (family === "tnga" && (await hasPlugInPack(probe))) {
    return buildRefusal("plugIn");
  }
  const capabilities = await probeCapabilities(probe, { family, isListed });
  return { status: "supported", reason: null, capabilities };
};

/** Resolves to the `result`, and `hasLateEcu` when an ECU first answered after the PID lists were read. */
const runProbePass = async (session) => {
  const pidsByReplyId = await readSupportedPids(session);
  if (Object.keys(pidsByReplyId).length === 0) {
    return { result: IGNITION_OFF_RESULT, hasLateEcu: false };
  }
  const result = await classifyVehicle(session, pidsByReplyId);
  session.retainLog();
  const replyIds = await readReplyIds(session);
  return {
    // A car that was switched off meanwhile would seem to lack the remaining parameters.
    result: replyIds.length > 0 ? result : IGNITION_OFF_RESULT,
    hasLateEcu: replyIds.some((replyId) => !(replyId in pidsByReplyId)),
  };
};

/**
 * Resolves to `{ status, reason, capabilities }`. `status` is "supported" (with
 * `capabilities`), "unsupported" (with `reason` "plugIn" or "notHybrid") or
 * "ignitionOff".
 */
export const probeVehicle = async (session) => {
  if (session.usesOtherProtocol) {
    return buildRefusal("notHybrid");
  }
  const { result, hasLateEcu } = await runProbePass(session);
  return hasLateEcu ? (await runProbePass(session)).result : result;
};
