import { createEcuNetwork } from "./vehicles/ecuNetwork";
import { GEN2_ECUS } from "./vehicles/gen2Ecus";
import { GEN3_ECUS, GEN3_ENGINE_ECU } from "./vehicles/gen3Ecus";
import { CHARGER_ECU, listTngaEcus } from "./vehicles/tngaEcus";

const PRIUS_CELL_COUNT = 56;
const PRIUS_PRIME_CELL_COUNT = 95;

/**
 * Vehicles for the adapter simulator, with invented VIN serials. A vehicle is
 * `{ label, vin, answerRequest(message, state) -> frames }`, plus an optional
 * `state` that overrides fields of the parked state.
 */
export const GENERATED_VEHICLES = {
  gen2: {
    label: "2008 Prius",
    vin: "JTDKB20U287000201",
    answerRequest: createEcuNetwork(GEN2_ECUS),
  },
  gen3: {
    label: "2012 Prius",
    vin: "JTDKN3DU4C1000302",
    answerRequest: createEcuNetwork(GEN3_ECUS),
  },
  tnga: {
    label: "2021 Prius",
    vin: "JTDKAMFU4M3000403",
    answerRequest: createEcuNetwork(listTngaEcus(PRIUS_CELL_COUNT)),
  },
  weakBlock: {
    label: "2010 Prius, weak block 3",
    vin: "JTDKN3DU1A0000504",
    answerRequest: createEcuNetwork(GEN3_ECUS),
    state: {
      weakBlockIndex: 2,
      misfireCounts: [3, 0, 0, 1],
      // The evaporative monitor.
      incompleteMonitorBits: 0x04,
      troubleCodes: [
        { code: "P0A80", ecu: "hybrid", status: "stored" },
        { code: "P0401", ecu: "engine", status: "pending" },
      ],
    },
  },
  plugIn: {
    label: "2017 Prius Prime (plug-in)",
    vin: "JTDKARFP9H3000605",
    answerRequest: createEcuNetwork([
      ...listTngaEcus(PRIUS_PRIME_CELL_COUNT),
      CHARGER_ECU,
    ]),
    state: { battVoltageV: 352 },
  },
  gasOnly: {
    label: "2014 Corolla (gas only)",
    vin: "2T1BURHE7EC000706",
    answerRequest: createEcuNetwork([GEN3_ENGINE_ECU]),
  },
  otherMake: {
    label: "2017 Ford Fusion Hybrid",
    vin: "3FA6P0LU3HR000807",
    answerRequest: createEcuNetwork([
      GEN3_ENGINE_ECU,
      { header: "7E2", pids: ["0C", "0D", "49", "5B"] },
    ]),
  },
  noVin: {
    label: "Prius without a VIN",
    vin: null,
    answerRequest: createEcuNetwork(GEN3_ECUS),
  },
};
