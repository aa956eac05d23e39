import { defineConfig } from "vitest/config";
import { GLOBAL_SETUP_PATH, PROJECT_OPTIONS } from "./vitest.config.ts";

export default defineConfig({
  test: {
    ...PROJECT_OPTIONS,
    // Fault injection keeps PostgreSQL's own settings, as a deployment does.
    env: {},
    globalSetup: GLOBAL_SETUP_PATH,
    include: ["test/fault-injection/*.faults.ts"],
    fileParallelism: false,
    reporters: "verbose",
    disableConsoleIntercept: true,
  },
});
