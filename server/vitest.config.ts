import { defineConfig, type TestUserConfig } from "vitest/config";

/** These stop the task worker, fake the timers or edit the airports, which would disturb later files. */
const ISOLATED_TEST_PATTERNS = [
  "test/processes/*.test.ts",
  "test/airports/airport-table.test.ts",
  "test/notifications/mailer.test.ts",
  "test/payments/call-processor.test.ts",
];

export const GLOBAL_SETUP_PATH = "test/support/global-setup.ts";

export const PROJECT_OPTIONS: TestUserConfig = {
  setupFiles: "test/support/setup-file.ts",
  // Worker threads load their TypeScript through Node, not through Vitest.
  execArgv: ["--require", "tsx/cjs"],
  testTimeout: 60_000,
  hookTimeout: 60_000,
  expect: { poll: { timeout: 20_000, interval: 20 } },
};

export default defineConfig({
  test: {
    globalSetup: GLOBAL_SETUP_PATH,
    // Each worker runs a server with its own pools, and PostgreSQL's default max_connections is 100.
    maxWorkers: 3,
    projects: [
      {
        test: {
          ...PROJECT_OPTIONS,
          name: "isolated",
          include: ISOLATED_TEST_PATTERNS,
        },
      },
      {
        test: {
          ...PROJECT_OPTIONS,
          name: "shared",
          include: ["test/**/*.test.ts"],
          exclude: ISOLATED_TEST_PATTERNS,
          isolate: false,
        },
      },
    ],
  },
});
