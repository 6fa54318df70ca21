import { readFile, rm } from "node:fs/promises";
import path from "node:path";
import { exportBundles } from "../helpers/expoExport";

const EXPORT_TIMEOUT_MS = 15 * 60_000;
// The Hermes compiler has no Linux build for Arm.
const BYTECODE_ARGUMENTS =
  process.platform === "linux" && process.arch === "arm64"
    ? ["--no-bytecode"]
    : [];

let outputDirectory;

const readOutputJson = async (filePath) =>
  JSON.parse(await readFile(path.join(outputDirectory, filePath), "utf8"));

const listBundledFiles = async (platformName) => {
  const { fileMetadata } = await readOutputJson("metadata.json");
  const { sources } = await readOutputJson(
    `${fileMetadata[platformName].bundle}.map`,
  );
  return sources;
};

beforeAll(async () => {
  outputDirectory = await exportBundles([
    "--platform",
    "android",
    "--platform",
    "ios",
    "--source-maps",
    ...BYTECODE_ARGUMENTS,
  ]);
}, EXPORT_TIMEOUT_MS);

afterAll(() => rm(outputDirectory, { recursive: true }));

describe.each(["android", "ios"])("the %s release bundle", (platformName) => {
  test("contains the real platform", async () => {
    expect(await listBundledFiles(platformName)).toContainEqual(
      expect.stringMatching(/^\/src\/platform\//),
    );
  });

  // An import from the root of a font package bundles all of its fonts.
  test("contains only the three Inter weights and one icon font", async () => {
    const { fileMetadata } = await readOutputJson("metadata.json");

    expect(
      fileMetadata[platformName].assets.filter(({ ext }) => ext === "ttf"),
    ).toHaveLength(4);
  });

  test("contains no file from dev/, test/ or relay/", async () => {
    expect(await listBundledFiles(platformName)).not.toContainEqual(
      expect.stringMatching(/^\/(dev|test|relay)\//),
    );
  });
});
