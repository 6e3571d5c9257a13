import path from "node:path";
import { defineConfig } from "@playwright/test";
import { getChromiumLaunchOptions } from "../dev/printService/chromium.mjs";
import { ROOT_DIRECTORY } from "./support/paths";
import { REGULAR_VIEWPORT } from "./support/viewports";

export default defineConfig({
  testMatch: "*.spec.js",
  globalSetup: require.resolve("./support/globalSetup"),
  outputDir: path.join(ROOT_DIRECTORY, "test-results"),
  forbidOnly: Boolean(process.env.CI),
  fullyParallel: true,
  workers: 2,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    launchOptions: getChromiumLaunchOptions(),
    viewport: REGULAR_VIEWPORT,
    locale: "en-US",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
  },
});
