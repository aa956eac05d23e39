import { sql } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import type { TaskName, TaskPayloads } from "./task-payloads.ts";

const DEFAULT_MAX_ATTEMPTS = 12;

interface EnqueueOptions {
  maxAttempts?: number;
  /** Lower values run first. The default is 0. */
  priority?: number;
  /** The time before the first attempt. The default is 0. */
  delayMs?: number;
}

/** Adds one task per payload. Pass a transaction's `db` to commit them with its other writes. */
export async function enqueueTasks<Name extends TaskName>(
  db: Database,
  name: Name,
  payloads: TaskPayloads[Name][],
  {
    maxAttempts = DEFAULT_MAX_ATTEMPTS,
    priority = 0,
    delayMs = 0,
  }: EnqueueOptions = {},
): Promise<void> {
  if (payloads.length === 0) {
    return;
  }

  // A random key never matches, so nothing is deduplicated. This mode only skips the default mode's
  // update of the tasks with the same key, whose cached plan can scan the whole queue.
  await db.execute(sql`
    select (graphile_worker.add_job(
      ${name}, payload, max_attempts => ${maxAttempts}, priority => ${priority},
      run_at => now() + ${delayMs} * interval '1 millisecond',
      job_key => gen_random_uuid()::text, job_key_mode => 'unsafe_dedupe'
    )).id
    from json_array_elements(${JSON.stringify(payloads)}::json) as payload`);
}
