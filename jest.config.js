const TEST_TIMEOUT_MS = 120_000;

const buildNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: "node",
  testMatch: directories.map((name) => `<rootDir>/test/${name}/**/*.test.js`),
});

const buildNativeProject = (
  platformName,
  directories,
  displayName = platformName,
) => ({
  displayName,
  preset: `jest-expo/${platformName}`,
  testMatch: directories.map((name) => `<rootDir>/test/${name}/**/*.test.js`),
  setupFiles: ["<rootDir>/test/nativeModuleMocks.js"],
});

module.exports = {
  testTimeout: TEST_TIMEOUT_MS,
  projects: [
    buildNodeProject("node", [
      "services",
      "database",
      "utils",
      "constants",
      "dev",
      "relay",
      "config",
    ]),
    buildNodeProject("e2e", ["e2e"]),
    buildNodeProject("release", ["release"]),
    buildNodeProject("recorded", ["recorded"]),
    buildNativeProject("ios", ["recordedScreens"], "recordedScreens"),
    buildNativeProject("ios", [
      "acceptance",
      "screens",
      "components",
      "platform",
    ]),
    buildNativeProject("android", ["acceptance", "platform"]),
  ],
};
