import { sql } from "drizzle-orm";
import {
  check,
  integer,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";

export const changeRequestStatus = pgEnum("change_request_status", [
  "pending",
  "approved",
  "declined",
]);

export const changeRequests = pgTable(
  "change_requests",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    status: changeRequestStatus().notNull(),
    addHoursTenths: integer().notNull(),
    addPartsCents: integer().notNull(),
    // The job's terms when the request was made, from which its old and new totals are calculated.
    oldHoursTenths: integer().notNull(),
    oldPartsCents: integer().notNull(),
    reason: text().notNull(),
    createdAt: createTimestampColumn().notNull(),
    decidedAt: createTimestampColumn(),
  },
  (table) => [
    uniqueIndex("change_requests_client_id_key").on(
      table.jobId,
      table.clientId,
    ),
    uniqueIndex("change_requests_pending_key")
      .on(table.jobId)
      .where(sql`${table.status} = 'pending'`),
    check(
      "change_requests_addition_check",
      sql`${table.addHoursTenths} > 0 or ${table.addPartsCents} > 0`,
    ),
  ],
);

export type ChangeRequestRow = typeof changeRequests.$inferSelect;
