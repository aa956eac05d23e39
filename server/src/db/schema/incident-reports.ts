import { sql } from "drizzle-orm";
import { index, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core";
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
