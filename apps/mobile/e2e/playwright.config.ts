import { defineConfig } from "@playwright/test";
import { findChromium } from "../../../scripts/chromium";

const PORT = process.env.PORT ?? "4310";

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  // A test that passes only on its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: "list",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  projects: [
    { name: "tests", testMatch: "*.spec.ts" },
    { name: "screenshots", testMatch: "screenshots.ts" },
  ],
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Europe/London",
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: "npm run preview",
    cwd: "../../..",
    // The backend starts last, on the next port.
    port: Number(PORT) + 1,
    env: { PORT },
    timeout: 900_000,
    reuseExistingServer: !process.env.CI,
  },
});
