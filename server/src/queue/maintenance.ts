import { sql } from "drizzle-orm";
import { getFirstRow, type Database } from "../db/database.ts";

/** graphile-worker keeps a killed process's locks for four hours. No live task holds one for a minute. */
export async function releaseStaleLocks(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.force_unlock_workers(array_agg(distinct locked_by))
    from graphile_worker.jobs
    where locked_at < now() - interval '1 minute'
    having count(*) > 0`);
}

export async function purgeExhaustedTasks(db: Database): Promise<void> {
  await db.execute(sql`
    select graphile_worker.complete_jobs(array_agg(id))
    from graphile_worker.jobs
    where attempts >= max_attempts and locked_at is null`);
}

/** Returns 0 when no task is waiting. */
export async function getOldestDueTaskAgeSeconds(
  db: Database,
): Promise<number> {
  const result = await db.execute<{ ageSeconds: number }>(sql`
    select coalesce(extract(epoch from now() - min(run_at)), 0)::integer as "ageSeconds"
    from graphile_worker.jobs
    where run_at <= now() and locked_at is null and attempts < max_attempts`);

  return getFirstRow(result.rows).ageSeconds;
}
