import { defineConfig } from "@playwright/test";
import baseConfig from "../playwright.config";

export default defineConfig(baseConfig, { testMatch: "*.screens.js", timeout: 300_000 });
