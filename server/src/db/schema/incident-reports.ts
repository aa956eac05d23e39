import { sql } from "drizzle-orm";
import {
  index,
  integer,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const incidentReports = pgTable(
  "incident_reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    reporterId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    /** Null, as is `resolutionNote`, after the reporter has deleted their account. */
    description: text(),
    resolutionNote: text(),
    createdAt: createTimestampColumn().notNull(),
    resolvedAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex("incident_reports_client_id_key").on(
      table.jobId,
      table.reporterId,
      table.clientId,
    ),
    index("incident_reports_reporter_index").on(table.reporterId),
    uniqueIndex("incident_reports_unresolved_key")
      .on(table.jobId, table.reporterId)
      .where(sql`${table.resolvedAt} is null`),
  ],
);

/** What the reporter and the dispatchers add to a report. Deleting the reporter's account deletes all of it. */
export const incidentReplies = pgTable(
  "incident_replies",
  {
    id: uuid().primaryKey().defaultRandom(),
    reportId: uuid()
      .notNull()
      .references(() => incidentReports.id),
    authorId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    /** Counts from 1 within a report. */
    sequence: integer().notNull(),
    text: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("incident_replies_client_id_key").on(
      table.reportId,
      table.authorId,
      table.clientId,
    ),
  ],
);
