import { index, pgEnum, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const declineReason = pgEnum("decline_reason", [
  "budget_too_low",
  "too_far",
  "busy",
  "aircraft_type",
  "other",
]);

export type DeclineReason = (typeof declineReason.enumValues)[number];

/** The mechanics who declined a job. A change of its budget or mode deletes its rows. */
export const jobDeclines = pgTable(
  "job_declines",
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    reason: declineReason().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.mechanicId] }),
    index("job_declines_mechanic_index").on(table.mechanicId),
  ],
);
