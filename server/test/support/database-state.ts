import { setTimeout } from "node:timers/promises";

const IDLE_TIMEOUT_MS = 30_000;
const POLL_INTERVAL_MS = 10;
const DEADLOCK_SQLSTATE = "40P01";

const ACTIVE_TASKS_QUERY = `
  select from graphile_worker.jobs
  where task_identifier <> all($1)
    and (locked_at is not null or (run_at <= now() and attempts < max_attempts))`;

/** Waits until no task is running or due. A task that is waiting for its retry does not count, nor one in `skippedTaskNames`. */
export async function waitUntilQueueIdle(pool, skippedTaskNames = []) {
  const signal = AbortSignal.timeout(IDLE_TIMEOUT_MS);

  const query = {
    name: "list_active_tasks",
    text: ACTIVE_TASKS_QUERY,
    values: [skippedTaskNames],
  };

  while ((await pool.query(query)).rowCount > 0) {
    await setTimeout(POLL_INTERVAL_MS, undefined, { signal });
  }
}

async function listDataTables(pool) {
  const { rows } = await pool.query(`
    select tablename from pg_tables
    where schemaname = 'public' and tablename <> 'airports'`);

  return rows.map((row) => row.tablename);
}

/**
 * Empties every table except `airports`. On small tables DELETE is much faster than TRUNCATE, which
 * recreates every index. One statement deletes from all of them, so their order does not matter.
 */
export async function deleteAllData(pool, skippedTaskNames = []) {
  await waitUntilQueueIdle(pool, skippedTaskNames);

  const tableNames = await listDataTables(pool);
  const deletions = tableNames.map(
    (name) => `deleted_${name} as (delete from ${name})`,
  );

  try {
    await pool.query(`
      select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs;
      lock table ${tableNames.join(", ")};
      with ${deletions.join(", ")} select`);
  } catch (error) {
    // A request of the previous test can still hold a table lock.
    if (error.code !== DEADLOCK_SQLSTATE) {
      throw error;
    }
    await deleteAllData(pool, skippedTaskNames);
  }
}
