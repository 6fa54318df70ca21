import { execFile } from "node:child_process";
import { mkdtemp } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const EXPO_ENVIRONMENT = {
  CI: "1",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  NODE_ENV: "production",
};

/** Runs `expo export` with `exportArguments` and returns its temporary output directory. */
export const exportBundles = async (exportArguments) => {
  const outputDirectory = await mkdtemp(
    path.join(tmpdir(), "feathermile-export-"),
  );
  await promisify(execFile)(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "export",
      "--output-dir",
      outputDirectory,
      // Expo reads a project directory only from the last argument.
      ...exportArguments,
    ],
    { env: { ...process.env, ...EXPO_ENVIRONMENT } },
  );
  return outputDirectory;
};
