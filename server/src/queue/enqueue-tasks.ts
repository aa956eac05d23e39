import { sql } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import type { TaskName, TaskPayloads } from "./task-payloads.ts";

const DEFAULT_MAX_ATTEMPTS = 12;

interface EnqueueOptions {
  maxAttempts?: number;
  /** Lower values run first. The default is 0. */
  priority?: number;
}

const addJobsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: sql`(graphile_worker.add_job(
        ${sql.placeholder("name")}, payload,
        max_attempts => ${sql.placeholder("maxAttempts")}, priority => ${sql.placeholder("priority")}
      )).id`,
    })
    .from(
      sql`json_array_elements(${sql.placeholder("payloads")}::json) as payload`,
    )
    .prepare("enqueue_tasks"),
);

/** Adds one task per payload. Pass a transaction's `db` to commit them with its other writes. */
export async function enqueueTasks<Name extends TaskName>(
  db: Database,
  name: Name,
  payloads: TaskPayloads[Name][],
  { maxAttempts = DEFAULT_MAX_ATTEMPTS, priority = 0 }: EnqueueOptions = {},
): Promise<void> {
  if (payloads.length > 0) {
    await addJobsQuery(db).execute({
      name,
      payloads: JSON.stringify(payloads),
      maxAttempts,
      priority,
    });
  }
}
