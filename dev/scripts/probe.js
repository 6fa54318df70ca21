import { buildProbeReport } from "../simulator/probeReport";
import { runJsonCommand } from "./jsonCommand";

runJsonCommand({
  usage: "npm run --silent probe -- VEHICLE.json|ADAPTER-LOG.txt [--vin VIN]",
  optionNames: ["vin"],
  buildReport: buildProbeReport,
});
