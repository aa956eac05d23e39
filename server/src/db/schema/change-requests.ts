import { sql } from "drizzle-orm";
import {
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs, type BillLine } from "./jobs.ts";

export const changeRequestStatus = pgEnum("change_request_status", [
  "pending",
  "approved",
  "declined",
  "withdrawn",
  "lapsed",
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
    addCalloutCents: integer().notNull().default(0),
    addPartsCents: integer().notNull(),
    /** Itemizes `addPartsCents`, or is empty. */
    partsLines: jsonb().$type<BillLine[]>().notNull().default([]),
    // The job's terms when the request was made, from which its old and new totals are calculated.
    oldHoursTenths: integer().notNull(),
    oldCalloutCents: integer().notNull().default(0),
    oldPartsCents: integer().notNull(),
    reason: text().notNull(),
    photoKeys: uuid().array().notNull().default([]),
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
    index("change_requests_photo_keys_index")
      .using("gin", table.photoKeys)
      .where(sql`${table.photoKeys} <> '{}'`),
  ],
);

export type ChangeRequestRow = typeof changeRequests.$inferSelect;
