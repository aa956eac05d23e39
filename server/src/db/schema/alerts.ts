import { index, pgTable, primaryKey, uuid } from "drizzle-orm/pg-core";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

/** The mechanics who opened a job while it was posted. */
export const jobViewers = pgTable(
  "job_viewers",
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.mechanicId] }),
    index("job_viewers_mechanic_index").on(table.mechanicId),
  ],
);

/** The mechanics whom a dispatcher made eligible for a job, whatever their radius. */
export const jobInvitations = pgTable(
  "job_invitations",
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.mechanicId] }),
    index("job_invitations_mechanic_index").on(table.mechanicId),
  ],
);
