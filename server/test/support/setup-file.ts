import { afterEach } from "vitest";
import { printServerWarnings, resetTestServer } from "./test-server.ts";

afterEach(async ({ task }) => {
  if (task.result?.state === "fail") {
    printServerWarnings();
  }

  await resetTestServer();
});
