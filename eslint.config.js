const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A directory in mobile/src imports only from the layers after its own.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["context"],
  ["store"],
  ["sync"],
  ["services"],
  ["export", "import"],
  ["domain"],
  ["device"],
  ["styles", "locales", "assets"],
];

const toSourcePath = (directory) => `./mobile/src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1)
    .flat()
    .map(toSourcePath),
  message: "A layer imports only the layers below it; see docs/architecture.md.",
}));

const deviceZone = {
  target: [
    "./mobile/App.js",
    ...LAYERS.flat()
      .filter((directory) => directory !== "device")
      .map(toSourcePath),
  ],
  from: toSourcePath("device"),
  message: "Only index.js imports device/. Use the device that App receives.",
};

const productionZone = {
  target: ["./mobile/src", "./mobile/App.js", "./mobile/index.js"],
  from: ["./mobile/dev", "./mobile/test", "./mobile/e2e", "./mobile/benchmarks"],
  message: "Production code does not import development or test code.",
};

// The browser preview cannot show this difference between Yoga and CSS.
const growAndShrinkStyle = {
  selector:
    'ObjectExpression:has(> Property[key.name="flexGrow"]) > Property[key.name="flexShrink"]',
  message:
    "Yoga ignores the flexBasis of a row's only flexible child when it has both flexGrow and " +
    'flexShrink, so the row never wraps. Use `flex: 1`, or flexGrow with `maxWidth: "100%"`.',
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "**/test-results/", "**/*.d.ts", "backend/.venv/"] },
  expoConfig,
  {
    rules: {
      "import/no-restricted-paths": [
        "error",
        { basePath: __dirname, zones: [...layerZones, deviceZone, productionZone] },
      ],
      "no-restricted-syntax": ["error", growAndShrinkStyle],
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["*.js", "scripts/**", "mobile/*.config.js", "mobile/{test,e2e,benchmarks,plugins}/**"],
    languageOptions: { globals: globals.node },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
]);
