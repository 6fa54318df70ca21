import { z } from "zod";
import { listSupportedModels } from "../../src/services/vehicle/modelTable";
import { UserError } from "../../src/utils/userError";

const YEAR_MESSAGE = "a model year from 2004 to 2100";
const RATE_MESSAGE = "a number from 1 to 200";

const optionsSchema = z.object({
  family: z.enum(["gen2", "gen3", "tnga"], "gen2, gen3 or tnga").optional(),
  model: z.string().optional(),
  year: z.coerce
    .number(YEAR_MESSAGE)
    .int(YEAR_MESSAGE)
    .min(2004, YEAR_MESSAGE)
    .max(2100, YEAR_MESSAGE)
    .optional(),
  "commands-per-second": z.coerce
    .number(RATE_MESSAGE)
    .min(1, RATE_MESSAGE)
    .max(200, RATE_MESSAGE)
    .optional(),
});

/** Makes "toyota camry" and "Camry Hybrid" equal. */
const normalizeModelName = (name) =>
  name.toLowerCase().replace(/toyota|lexus|hybrid|[\s-]/g, "");

const findModel = (name) => {
  const models = listSupportedModels();
  const entry = models.find(
    ({ model }) => normalizeModelName(model) === normalizeModelName(name),
  );
  if (entry) return entry;
  const names = models.map(({ model }) => model).join(", ");
  throw new UserError(
    `--model is ${JSON.stringify(name)}, expected one of: ${names}`,
  );
};

/** Returns the options of `replayDrive` for the command-line `values`, or throws a UserError. */
export const parseReplayOptions = (values) => {
  const { data, error } = optionsSchema.safeParse(values);
  if (error) {
    const { path, message } = error.issues[0];
    const [name] = path;
    throw new UserError(
      `--${name} is ${JSON.stringify(values[name])}, expected ${message}`,
    );
  }
  const { make, model, yearFrom } =
    data.model === undefined ? {} : findModel(data.model);
  return {
    family: data.family,
    make,
    model,
    year: data.year ?? yearFrom,
    commandsPerSecond: data["commands-per-second"],
  };
};
