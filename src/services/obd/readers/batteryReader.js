import { retryUntilOk } from "../replyStatus";
import { FAMILIES } from "../signals/families";
import { selectSupportedParameters } from "../signals/parameterSupport";
import { readParameters } from "./parameterReader";

/**
 * Resolves to `{ battCurrentA, moduleVoltages }` for a NiMH pack or
 * `{ battCurrentA, cellVoltages }` for a lithium pack, or to null when the car
 * does not report the voltages or the read fails.
 */
export const readBatteryBlocks = async (session, capabilities) => {
  const { blockParameters } = FAMILIES[capabilities.family];
  const values = {};
  for (const parameter of selectSupportedParameters(
    blockParameters,
    capabilities,
  )) {
    const result = await retryUntilOk(() =>
      readParameters(session, [parameter]),
    );
    Object.assign(values, result.values);
  }
  const { battCurrentA = null, moduleVoltages, cellVoltages } = values;
  if (moduleVoltages) {
    return { battCurrentA, moduleVoltages };
  }
  return cellVoltages ? { battCurrentA, cellVoltages } : null;
};
