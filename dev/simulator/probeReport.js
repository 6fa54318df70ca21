import { VIN_FORMAT } from "../../src/services/vehicle/vinDecoder";
import { UserError } from "../../src/utils/userError";
import { isAdapterLog, parseAdapterLog } from "./adapterLogRecording";
import { createRecordedVehicle, recordingSchema } from "./recordedVehicle";
import { identifySimulatedVehicle, startSimulatedApp } from "./simulatedApp";

const parseVinOption = (text) => {
  const vin = text?.trim().toUpperCase() ?? null;
  if (vin === null || VIN_FORMAT.test(vin)) return vin;
  throw new UserError(
    `--vin is ${JSON.stringify(text)}, expected 17 letters and digits without I, O or Q`,
  );
};

const parseFileText = (text) => {
  try {
    return isAdapterLog(text) ? parseAdapterLog(text) : JSON.parse(text);
  } catch (error) {
    // A JSON error quotes the input, which may hold line breaks or binary data.
    const reason = error.message.replace(/[^!-~]+/g, " ");
    throw new UserError(
      `The file is not a vehicle recording or a usable adapter log: ${reason}`,
    );
  }
};

const parseRecording = (text) => {
  const { data, error } = recordingSchema.safeParse(parseFileText(text));
  if (!error) return data;
  const [{ path, message }] = error.issues;
  throw new UserError(
    `The file is not a vehicle recording, at "${path.join(".")}": ${message}`,
  );
};

/**
 * Pairs with the car in `fileText`, a vehicle recording or a shared adapter log,
 * and resolves to what the app concludes. The car reports `options.vin`, or no VIN.
 */
export const buildProbeReport = async (fileText, options = {}) => {
  const vin = parseVinOption(options.vin);
  const vehicle = createRecordedVehicle(parseRecording(fileText), { vin });
  const {
    outcome,
    reason = null,
    make = null,
    model = null,
    year = null,
    capabilities,
  } = await identifySimulatedVehicle(await startSimulatedApp({ vehicle }));
  const {
    family = null,
    signals = [],
    fuelSource = null,
    adapterLimits = [],
  } = capabilities ?? {};
  return {
    isSupported: Boolean(capabilities),
    family,
    signals,
    fuelSource,
    adapterLimits,
    outcome,
    reason,
    make,
    model,
    year,
  };
};
