import { ENGINE_CODE_GROUPS } from "./engineCodeGroups";
import { HYBRID_CODE_GROUPS } from "./hybridCodeGroups";

const CODE_GROUPS = [...HYBRID_CODE_GROUPS, ...ENGINE_CODE_GROUPS];
// Newer cars append two characters for the type of failure.
const BASE_CODE_LENGTH = 5;

// The first matching pattern names the subsystem.
const SUBSYSTEMS = [
  { pattern: /^P(0[A-E]|30)/, name: "hybrid system" },
  { pattern: /^P[0-2][0-2]/, name: "fuel and air system" },
  { pattern: /^P[0-2]3/, name: "ignition system" },
  { pattern: /^P[0-2]4/, name: "emission controls" },
  { pattern: /^P[01]5/, name: "speed and idle controls" },
  { pattern: /^P[0-2]6/, name: "engine computer or its outputs" },
  { pattern: /^P[0-2][7-9]/, name: "transmission" },
  { pattern: /^P/, name: "engine or hybrid drive" },
  { pattern: /^C/, name: "brakes, steering or suspension" },
  { pattern: /^B/, name: "body electronics" },
  { pattern: /^U/, name: "network between the car’s computers" },
];

/** Returns the `description` of the trouble `code` and `advice` on it. An unlisted code gets its subsystem. */
export const describeTroubleCode = (code) => {
  const baseCode = code.slice(0, BASE_CODE_LENGTH);
  const group = CODE_GROUPS.find(
    ({ descriptions }) => baseCode in descriptions,
  );
  if (group)
    return { description: group.descriptions[baseCode], advice: group.advice };
  const subsystem = SUBSYSTEMS.find(({ pattern }) => pattern.test(baseCode));
  return {
    description: `A fault in the ${subsystem.name}`,
    advice:
      "Give this code to your workshop, which can look up its exact meaning.",
  };
};
