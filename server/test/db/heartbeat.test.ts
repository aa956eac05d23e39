import { expect, it, onTestFinished, vi } from "vitest";
import { createPool } from "../../src/db/database.ts";
import { startHeartbeat } from "../../src/db/heartbeat.ts";
import { config, context } from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

const databaseTimeoutMs = 2_000;

it("keeps a connection open while one without a heartbeat times out", async () => {
  const pool = createPool({ ...config, databaseTimeoutMs }, 2, context.logger);
  const clientWithHeartbeat = await pool.connect();
  const stopHeartbeat = startHeartbeat(clientWithHeartbeat, databaseTimeoutMs);
  const silentClient = await pool.connect();
  onTestFinished(() => {
    stopHeartbeat();
    [clientWithHeartbeat, silentClient].forEach((client) => client.release());
    return pool.end();
  });

  const handleEnd = vi.fn();
  silentClient.on("end", handleEnd);
  await waitUntil(() => handleEnd.mock.calls.length > 0);

  expect((await clientWithHeartbeat.query("select")).rowCount).toBe(1);
});
