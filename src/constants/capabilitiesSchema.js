import { z } from "zod";

export const capabilitiesSchema = z.looseObject({
  family: z.enum(["gen2", "gen3", "tnga", "standard"]),
  signals: z.array(z.string()),
});
