import { FAMILIES } from "../../../src/services/obd/signals/families";
import { STANDARD_PIDS } from "../../../src/services/obd/signals/standardSignals";

export const ALL_PARAMETERS = [
  ...Object.values(STANDARD_PIDS),
  ...Object.values(FAMILIES).flatMap(({ queries, speedParameters }) => [
    ...queries.flatMap((query) => query.parameters),
    ...speedParameters,
  ]),
];

export const findParameter = (header, request) =>
  ALL_PARAMETERS.find(
    (parameter) => parameter.header === header && parameter.request === request,
  );
