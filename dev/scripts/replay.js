import { buildReplayReport } from "../simulator/replayReport";
import { runJsonCommand } from "./jsonCommand";

runJsonCommand({
  usage:
    "npm run --silent replay -- DRIVE.csv [--family gen2|gen3|tnga] [--model NAME --year YEAR] [--commands-per-second 8]",
  optionNames: ["family", "model", "year", "commands-per-second"],
  buildReport: buildReplayReport,
});
