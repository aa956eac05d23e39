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
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const quoteStatus = pgEnum("quote_status", [
  "offered",
  "hired",
  "withdrawn",
  "lost",
]);

export type QuoteStatus = (typeof quoteStatus.enumValues)[number];

export interface PartsLine {
  description: string;
  amountCents: number;
}

export const quotes = pgTable(
  "quotes",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    status: quoteStatus().notNull(),
    etaAt: createTimestampColumn().notNull(),
    hoursTenths: integer().notNull(),
    rateCents: integer().notNull(),
    calloutCents: integer().notNull(),
    partsLines: jsonb().$type<PartsLine[]>().notNull(),
    note: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("quotes_client_id_key").on(
      table.jobId,
      table.mechanicId,
      table.clientId,
    ),
    uniqueIndex("quotes_offered_key")
      .on(table.jobId, table.mechanicId)
      .where(sql`${table.status} = 'offered'`),
    uniqueIndex("quotes_hired_key")
      .on(table.jobId)
      .where(sql`${table.status} = 'hired'`),
    index("quotes_arrival_index")
      .on(table.jobId, table.etaAt, table.id)
      .where(sql`${table.status} <> 'withdrawn'`),
    index("quotes_mechanic_offered_index")
      .on(table.mechanicId, table.createdAt, table.id)
      .where(sql`${table.status} = 'offered'`),
    index("quotes_mechanic_index").on(
      table.mechanicId,
      table.createdAt,
      table.id,
    ),
  ],
);

export type QuoteRow = typeof quotes.$inferSelect;
