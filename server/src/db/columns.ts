import { timestamp, type PgTimestampBuilderInitial } from "drizzle-orm/pg-core";

/** Millisecond precision matches `Date`, so a pagination cursor round-trips exactly. */
export function createTimestampColumn(): PgTimestampBuilderInitial<""> {
  return timestamp({ withTimezone: true, precision: 3, mode: "date" });
}
