import { z } from "zod";

/** What the probe found that one car reports through one adapter. */
export const capabilitiesSchema = z.object({
  family: z.enum(["gen2", "gen3", "tnga", "standard"]),
  signals: z.array(z.string()),
  fuelSource: z
    .enum(["fuelMassRate", "fuelVolumeRate", "airFlow"])
    .nullable()
    .default(null),
  // Data length of each supported parameter, by header and request: "7E2 2181".
  byteCounts: z.record(z.string(), z.int().positive()).default({}),
  // True when the family's batch parameters are answered in one reply.
  canBatchEcuParameters: z.boolean().default(false),
  adapterLimits: z.array(z.enum(["noMultiPid", "noLongReplies"])).default([]),
  // True once a second probe, on a later trip, has checked the first.
  isConfirmed: z.boolean().default(false),
});
