import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.ts"],
    globalSetup: "test/support/global-setup.ts",
    setupFiles: "test/support/reset-modules.ts",
    isolate: false,
    // Each worker runs a server with its own pools, and PostgreSQL's default max_connections is 100.
    maxWorkers: 3,
    // Worker threads load their TypeScript through Node, not through Vitest.
    execArgv: ["--require", "tsx/cjs"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 20_000, interval: 20 } },
  },
});
