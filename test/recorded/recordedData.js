import { readFileSync } from "node:fs";
import path from "node:path";

/** Returns the absolute path of `segments` inside RECORDED_DATA_DIRECTORY. */
export const getRecordedPath = (...segments) =>
  path.resolve(process.env.RECORDED_DATA_DIRECTORY, ...segments);

export const readRecordedText = (...segments) =>
  readFileSync(getRecordedPath(...segments), "utf8");

export const readRecordedJson = (...segments) =>
  JSON.parse(readRecordedText(...segments));

export const readRecordedJsonLines = (...segments) =>
  readRecordedText(...segments)
    .trim()
    .split("\n")
    .map((line) => JSON.parse(line));
