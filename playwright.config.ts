import { existsSync } from "node:fs";
import { availableParallelism } from "node:os";
import { delimiter, join } from "node:path";
import { defineConfig } from "@playwright/test";

// The headless shell comes first, because it opens a browser context in half the time.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
];

function findChromium(): string {
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = directories.flatMap((directory) =>
    CHROMIUM_COMMANDS.map((command) => join(directory, command)),
  );

  const executablePath =
    process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (executablePath === undefined) {
    throw new Error(
      "Chromium is not on PATH. Install it, or set CHROMIUM_PATH to its executable.",
    );
  }

  return executablePath;
}

export default defineConfig({
  testDir: "e2e",
  globalSetup: require.resolve("./e2e/support/global-setup"),
  fullyParallel: true,
  forbidOnly: true,
  // Tests spend part of their time waiting on the app's timers, so one extra worker fills the cores.
  // Each worker's server opens up to 17 connections, and PostgreSQL's default max_connections is 100.
  workers: Math.min(availableParallelism() + 1, 5),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "dot",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    isMobile: true,
    locale: "en-US",
    // It differs from the test airports' time zone, which job screens must use.
    timezoneId: "America/New_York",
    contextOptions: { reducedMotion: "reduce" },
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: "flows", testMatch: "flows/**/*.spec.ts" },
    { name: "screens-390x844", testMatch: "screens/**/*.spec.ts" },
    {
      name: "screens-320x568",
      testMatch: "screens/**/*.spec.ts",
      use: { viewport: { width: 320, height: 568 } },
    },
  ],
});
