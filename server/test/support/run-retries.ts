import {
  assertDeliveryEnabled,
  context,
  waitForIdleQueue,
} from "./test-server.ts";
import { waitUntil } from "./wait-until.ts";

/** Runs every remaining attempt of every task without its backoff delay. */
export async function runRetries() {
  assertDeliveryEnabled();

  await waitUntil(async () => {
    await waitForIdleQueue();
    const { rowCount } = await context.pool.query(`
      select from graphile_worker.reschedule_jobs(
        array(select id from graphile_worker.jobs where attempts < max_attempts), run_at => now()
      )`);
    return rowCount === 0;
  });
}
