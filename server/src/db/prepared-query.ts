import { sql, type Column, type SQL } from "drizzle-orm";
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

/** A placeholder that bypasses its column's encoder, which throws on a null timestamp. */
export function createRawPlaceholder(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Compares `column` with a placeholder for an array of UUIDs. */
export function isAnyOfIds(column: Column, placeholderName: string): SQL {
  // The subquery hides the array's length, for which PostgreSQL would plan each execution again.
  return sql`${column} = any((select ${sql.placeholder(placeholderName)}::uuid[])::uuid[])`;
}

/** Prepares one statement for each set of columns in `changes`. Execute it with those `changes`. */
export function definePreparedUpdate<Query>(
  statementName: string,
  buildUpdate: (
    db: Database,
    assignments: Record<string, SQL>,
  ) => { prepare(name: string): Query },
): (db: Database, changes: Record<string, unknown>) => Query {
  const queriesByColumnList = new Map<string, (db: Database) => Query>();

  function defineVariant(columnNames: string[]): (db: Database) => Query {
    const variantName = `${statementName}_${queriesByColumnList.size}`;
    const assignments = Object.fromEntries(
      columnNames.map((name) => [name, createRawPlaceholder(name)]),
    );

    return definePreparedQuery((db) =>
      buildUpdate(db, assignments).prepare(variantName),
    );
  }

  return (db, changes) => {
    const columnNames = Object.keys(changes).filter(
      (name) => changes[name] !== undefined,
    );
    const columnList = columnNames.join();

    const query =
      queriesByColumnList.get(columnList) ?? defineVariant(columnNames);
    queriesByColumnList.set(columnList, query);
    return query(db);
  };
}
