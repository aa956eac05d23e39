import { sql, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "../db/database.ts";
import { definePreparedQuery } from "../db/prepared-query.ts";
import type { TaskName, TaskPayloads } from "./task-payloads.ts";

const DEFAULT_MAX_ATTEMPTS = 12;

interface EnqueueOptions {
  maxAttempts?: number;
  /** Lower values run first. The default is 0. */
  priority?: number;
}

/** An expression that adds one task, for a statement that computes the payload itself. */
export function createEnqueueExpression(
  name: TaskName | Placeholder,
  payload: SQL,
  maxAttempts: number | Placeholder = DEFAULT_MAX_ATTEMPTS,
  priority: number | Placeholder = 0,
): SQL {
  return sql`(graphile_worker.add_job(${name}, ${payload}, max_attempts => ${maxAttempts}, priority => ${priority})).id`;
}

const addJobsQuery = definePreparedQuery((db) =>
  db
    .select({
      id: createEnqueueExpression(
        sql.placeholder("name"),
        sql`payload`,
        sql.placeholder("maxAttempts"),
        sql.placeholder("priority"),
      ),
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
