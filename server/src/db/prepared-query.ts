import { sql, type Placeholder } from "drizzle-orm";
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
export function definePreparedQuery<
  Result,
  Parameters extends AnyParameters = never,
>(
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
