import { context, waitForIdleQueue } from "./test-server.ts";

/** Every row of every table, the task queue's included, as JSON text by table name. Only a migration writes `airports`. */
async function dumpDatabase() {
  const { rows: tables } = await context.pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') and tablename <> 'airports'`);

  const dump = {};
  for (const { name } of tables) {
    const { rows } = await context.pool.query(`select * from ${name}`);
    dump[name] = JSON.stringify(rows);
  }
  return dump;
}

/** Maps each of `values` that the database holds to the tables that hold it. */
export async function findStoredValues(values) {
  await waitForIdleQueue();
  const dump = await dumpDatabase();

  const entries = values.map((value) => [
    value,
    Object.keys(dump).filter((name) => dump[name].includes(value)),
  ]);
  return Object.fromEntries(
    entries.filter(([, tableNames]) => tableNames.length > 0),
  );
}
