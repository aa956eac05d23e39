import { defineConfig } from "vitest/config";
import { GLOBAL_SETUP_PATH, PROJECT_OPTIONS } from "./vitest.config.ts";

export default defineConfig({
  test: {
    ...PROJECT_OPTIONS,
    globalSetup: GLOBAL_SETUP_PATH,
    include: ["test/fault-injection/*.faults.ts"],
    fileParallelism: false,
    reporters: "verbose",
    disableConsoleIntercept: true,
  },
});
