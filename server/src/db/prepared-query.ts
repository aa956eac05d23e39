import type { Database } from "./database.ts";

/**
 * Builds a frequently executed query once per `Database`. Drizzle binds a prepared query to the
 * instance that built it, and each pooled connection has its own instance for transactions.
 */
export function definePreparedQuery<Query>(
  prepareQuery: (db: Database) => Query,
): (db: Database) => Query {
  const queriesByDatabase = new WeakMap<Database, Query>();

  return (db) => {
    const query = queriesByDatabase.get(db) ?? prepareQuery(db);
    queriesByDatabase.set(db, query);
    return query;
  };
}
