// Exports the iOS and Android bundles to mobile/dist, and fails if either holds development code.
import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { createRequire } from "node:module";
import path from "node:path";

const MOBILE_DIRECTORY = path.resolve(import.meta.dirname, "../mobile");
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, "dist");
const PLATFORMS = ["ios", "android"];
// A source map names each module by its path from the repository root.
const ENTRY_MODULE = "/mobile/index.js";
const DEVELOPMENT_MODULE_PATTERN = /^\/mobile\/(benchmarks|dev|e2e|test)\//;

function exportBundles() {
  const expoCli = createRequire(import.meta.url).resolve("expo/bin/cli");
  const options = [
    ...PLATFORMS.map((platform) => `--platform=${platform}`),
    `--output-dir=${OUTPUT_DIRECTORY}`,
    "--source-maps",
  ];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === "linux" && process.arch === "arm64") options.push("--no-bytecode");
  const { status } = spawnSync(process.execPath, [expoCli, "export", ...options], {
    cwd: MOBILE_DIRECTORY,
    stdio: "inherit",
  });
  if (status !== 0) throw new Error(`expo export failed: status=${status}`);
}

function readOutputJson(filePath) {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, filePath), "utf8"));
}

function checkBundle(platform) {
  const { bundle } = readOutputJson("metadata.json").fileMetadata[platform];
  const { sources } = readOutputJson(`${bundle}.map`);
  if (!sources.includes(ENTRY_MODULE)) {
    throw new Error(`Cannot check the ${platform} bundle: its source map lacks ${ENTRY_MODULE}`);
  }
  const developmentModules = sources.filter((source) => DEVELOPMENT_MODULE_PATTERN.test(source));
  if (developmentModules.length > 0) {
    throw new Error(
      `The ${platform} bundle contains development code: ${developmentModules.join(", ")}`,
    );
  }
  console.log(`${platform}: ${sources.length} modules, none from development or test code`);
}

exportBundles();
PLATFORMS.forEach(checkBundle);
