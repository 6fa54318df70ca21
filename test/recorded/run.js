import { existsSync } from "node:fs";
import { run as runJest } from "jest";

const dataDirectory = process.env.RECORDED_DATA_DIRECTORY;

if (dataDirectory && existsSync(dataDirectory)) {
  // Only Jest's executable sets this, and Reanimated detects Jest by it.
  process.env.NODE_ENV ??= "test";
  runJest([
    ...process.argv.slice(2),
    "--selectProjects",
    "recorded",
    "recordedScreens",
  ]);
} else {
  console.log(
    "Skipped the recorded-data tests: RECORDED_DATA_DIRECTORY does not name a directory.",
  );
}
