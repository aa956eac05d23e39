import { defineConfig } from "vitest/config";
import baseConfig from "./vitest.config.ts";

export default defineConfig({
  test: {
    ...baseConfig.test,
    include: ["test/fault-injection/*.faults.ts"],
    reporters: "verbose",
    disableConsoleIntercept: true,
  },
});
