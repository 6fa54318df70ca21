import { parseDriveCsv } from "../../dev/simulator/drives";
import { readRecordedJson, readRecordedText } from "./recordedData";

export const REPLAY_TIMEOUT_MS = 20 * 60_000;

// The index describes each vehicle in prose. The first matching pattern applies.
const CARS_BY_PATTERN = [
  [/Yaris/, { model: "Yaris Hybrid", year: 2014, family: "gen3" }],
  [/Prius v/, { model: "Prius v", year: 2016, family: "gen3" }],
  [/Prius c/, { model: "Prius c", year: 2014, family: "gen3" }],
  [/Gen 2/, { model: "Prius", year: 2008, family: "gen2" }],
  [/Gen 4/, { model: "Prius", year: 2017, family: "tnga" }],
  [/2\.4 L/, { model: "Camry Hybrid", year: 2009, family: "gen2" }],
  [/2\.5 L/, { model: "Camry Hybrid", year: 2014, family: "gen3" }],
  [/V6/, { model: "Highlander Hybrid", year: 2008, family: "gen2" }],
  [/./, { model: "Prius", year: 2012, family: "gen3" }],
];

/** The entries of the drive index, each with the `car` options of `replayDrive`. */
export const RECORDED_DRIVES = readRecordedJson("drives", "index.json").map(
  (entry) => {
    const [, car] = CARS_BY_PATTERN.find(([pattern]) =>
      pattern.test(entry.vehicle),
    );
    return { ...entry, car: { make: "toyota", ...car } };
  },
);

export const listDrivesInDirectory = (directory) =>
  RECORDED_DRIVES.filter(({ file }) => file.startsWith(`${directory}/`));

export const loadRecordedDrive = ({ file }) =>
  parseDriveCsv(readRecordedText("drives", file));

/** Prints the `figures` that docs/scoring.md quotes. */
export const printFigures = (title, figures) => {
  const texts = Object.entries(figures).map(
    ([name, value]) => `${name} ${Number(value.toPrecision(3))}`,
  );
  process.stdout.write(`${title}: ${texts.join(", ")}\n`);
};
