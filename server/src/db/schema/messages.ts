import { sql } from "drizzle-orm";
import {
  check,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

/** The maximum of PostgreSQL's integer type. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    /** Counts from 1 within a job. Account deletion leaves gaps. */
    sequence: integer().notNull(),
    text: text(),
    photoKey: uuid(),
    writtenAt: createTimestampColumn().notNull(),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("messages_sequence_key").on(table.jobId, table.sequence),
    uniqueIndex("messages_client_id_key").on(
      table.senderId,
      table.jobId,
      table.clientId,
    ),
    index("messages_photo_index")
      .on(table.photoKey)
      .where(sql`${table.photoKey} is not null`),
    check(
      "messages_content_check",
      sql`${table.text} is not null or ${table.photoKey} is not null`,
    ),
  ],
);

export type MessageRow = typeof messages.$inferSelect;

/**
 * One party's view of a job's chat. The first message creates a row for each party. It holds no copy
 * of a message, so deleting messages requires no change here.
 */
export const conversations = pgTable(
  "conversations",
  {
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lastSequence: integer().notNull(),
    lastReadSequence: integer().notNull(),
    lastMessageAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.userId] }),
    index("conversations_inbox_index").on(
      table.userId,
      table.lastMessageAt,
      table.jobId,
    ),
    index("conversations_unread_index")
      .on(table.userId)
      .where(sql`${table.lastReadSequence} < ${table.lastSequence}`),
  ],
);

export type ConversationRow = typeof conversations.$inferSelect;
