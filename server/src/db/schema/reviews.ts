import { sql } from "drizzle-orm";
import {
  check,
  index,
  pgTable,
  primaryKey,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const reviews = pgTable(
  "reviews",
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    text: text(),
    createdAt: createTimestampColumn().notNull(),
    /** Set by a dispatcher. The row stays, so that the job cannot be reviewed again. */
    removedAt: createTimestampColumn(),
  },
  (table) => [
    index("reviews_mechanic_index").on(
      table.mechanicId,
      table.createdAt,
      table.jobId,
    ),
    index("reviews_operator_index").on(table.operatorId),
    check("reviews_stars_check", sql`${table.stars} between 1 and 5`),
  ],
);

export const reviewReports = pgTable(
  "review_reports",
  {
    jobId: uuid()
      .notNull()
      .references(() => reviews.jobId),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    reason: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    resolvedAt: createTimestampColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.reporterId] }),
    index("review_reports_reporter_index").on(table.reporterId),
    index("review_reports_open_index")
      .on(table.jobId)
      .where(sql`${table.resolvedAt} is null`),
  ],
);
