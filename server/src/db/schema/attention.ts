import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { jobs } from "./jobs.ts";

/** The attention reasons of a job that dispatchers have been notified of. */
export const attentionNotices = pgTable(
  "attention_notices",
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    reason: text().notNull(),
  },
  (table) => [primaryKey({ columns: [table.jobId, table.reason] })],
);
