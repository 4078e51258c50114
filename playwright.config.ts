import { defineConfig } from "@playwright/test";

import { findChromium } from "./scripts/findChromium";

/** Set PREVIEW_URL to run the journeys in a preview that is already running. */
const runningPreview = process.env.PREVIEW_URL;
const ownPorts = { METRO_PORT: "8181", PREVIEW_PORT: "8190" };
const baseURL = runningPreview ?? `http://localhost:${ownPorts.PREVIEW_PORT}`;

const ownPreview = {
  command: "npm run dev",
  env: ownPorts,
  url: `${baseURL}/status`,
  timeout: 180_000,
};

export default defineConfig({
  testDir: "test/e2e",
  testMatch: "*.spec.ts",
  globalSetup: "./test/e2e/buildBundle.ts",
  webServer: runningPreview ? undefined : ownPreview,
  workers: 1,
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
});
