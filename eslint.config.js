const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A directory may import only from its own layer and the layers after it.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components", "hooks"],
  ["contexts"],
  ["services"],
  ["database"],
  ["constants", "utils"],
];

const buildSourcePaths = (names) => names.map((name) => `./src/${name}`);

const layerZones = LAYERS.map((layer, layerIndex) => ({
  target: buildSourcePaths(layer),
  from: buildSourcePaths([...LAYERS.slice(0, layerIndex).flat(), "platform"]),
}));

const HERMES_MESSAGE = "Hermes does not implement this API.";
const MISSING_INTL_APIS = [
  "DisplayNames",
  "ListFormat",
  "Locale",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter",
];

module.exports = defineConfig([
  globalIgnores(["**/dist", "**/.expo", "android", "ios", "coverage"]),
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            { target: "./src/App.js", from: "./src/platform" },
            { target: ["./src", "./index.js"], from: ["./dev", "./test"] },
          ],
        },
      ],
    },
  },
  {
    files: ["src/**", "index.js"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        { name: "__DEV__", message: "Development code belongs in dev/." },
        { name: "Buffer", message: HERMES_MESSAGE },
      ],
      "no-restricted-properties": [
        "error",
        ...MISSING_INTL_APIS.map((property) => ({
          object: "Intl",
          property,
          message: HERMES_MESSAGE,
        })),
        { property: "formatToParts", message: HERMES_MESSAGE },
        { property: "toSorted", message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["src/{services,database,utils}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^(react|expo|@react-|@expo)",
              message:
                "Native capabilities arrive through the platform object.",
            },
          ],
        },
      ],
    },
  },
  {
    files: ["*.config.js", "{dev,plugins,relay,test}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["test/**"], languageOptions: { globals: globals.jest } },
]);
