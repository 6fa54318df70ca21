import { getAppServices } from "../../src/services/appServices";
import { createFakePlatform } from "../fakes/fakePlatform";
import { createVirtualClock } from "../fakes/virtualClock";
import { createAdapterSimulator } from "./adapterSimulator";

/**
 * Resolves to `{ clock, simulator, services }`: a new install of the app's
 * services in Node, on a virtual clock and a simulator with `simulatorOptions`.
 */
export const startSimulatedApp = async ({
  startTimeMs,
  utcOffsetMin,
  ...simulatorOptions
} = {}) => {
  const clock = createVirtualClock({ startTimeMs, utcOffsetMin });
  const simulator = createAdapterSimulator({ clock, ...simulatorOptions });
  const platform = createFakePlatform({
    clock,
    adapterLink: simulator.adapterLink,
  });
  return { clock, simulator, services: await getAppServices(platform) };
};

/** Resolves to Pairing's identification of the simulated vehicle. */
export const identifySimulatedVehicle = ({ clock, simulator, services }) =>
  clock.runUntilSettled(services.pairing.identifyVehicle(simulator.device));
