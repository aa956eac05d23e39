import { sql, type Column, type Placeholder, type SQL } from "drizzle-orm";
import type { Database } from "./database.ts";

type AnyParameters = Record<string, unknown>;

/** `sql.placeholder`, restricted to the names in `Parameters`. */
export type PlaceholderFactory<Parameters> = (
  name: keyof Parameters & string,
) => Placeholder;

export interface PreparedQuery<Parameters, Result> {
  execute(parameters: Parameters): Promise<Result>;
}

/**
 * For authentication and frequent reads. The type of the callback's `placeholder` declares the
 * parameters that `execute` requires.
 *
 * The query is built once per `Database`: Drizzle binds a prepared query to the instance that built it,
 * and each pooled connection has its own instance for transactions.
 */
export function definePreparedQuery<Parameters extends AnyParameters, Result>(
  prepareQuery: (
    db: Database,
    placeholder: PlaceholderFactory<Parameters>,
  ) => PreparedQuery<AnyParameters, Result>,
): (db: Database) => PreparedQuery<Parameters, Result> {
  const queriesByDatabase = new WeakMap<
    Database,
    PreparedQuery<AnyParameters, Result>
  >();

  return (db) => {
    const query =
      queriesByDatabase.get(db) ?? prepareQuery(db, sql.placeholder);
    queriesByDatabase.set(db, query);
    return query;
  };
}

/** A placeholder that bypasses its column's encoder, which throws on a null timestamp. */
export function createRawPlaceholder(name: string): SQL {
  return sql`${sql.placeholder(name)}`;
}

/** Compares `column` with a placeholder for an array of UUIDs. */
export function isAnyOfIds(column: Column, ids: Placeholder | string): SQL {
  // The subquery hides the array's length, for which PostgreSQL would plan each execution again.
  return sql`${column} = any((select ${typeof ids === "string" ? sql.placeholder(ids) : ids}::uuid[])::uuid[])`;
}

/** Prepares one statement for each set of columns in `changes`. Execute it with those `changes`. */
export function definePreparedUpdate<Result>(
  statementName: string,
  buildUpdate: (
    db: Database,
    assignments: Record<string, SQL>,
  ) => { prepare(name: string): PreparedQuery<AnyParameters, Result> },
): (
  db: Database,
  changes: Record<string, unknown>,
) => PreparedQuery<AnyParameters, Result> {
  const queriesByColumnList = new Map<
    string,
    (db: Database) => PreparedQuery<AnyParameters, Result>
  >();

  function defineVariant(
    columnNames: string[],
  ): (db: Database) => PreparedQuery<AnyParameters, Result> {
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
