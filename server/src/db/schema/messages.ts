import { sql } from "drizzle-orm";
import {
  check,
  foreignKey,
  index,
  integer,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { operatorAccounts } from "./accounts.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

/** The maximum of PostgreSQL's integer type. */
export const MAX_SEQUENCE = 2 ** 31 - 1;

export type ConversationKey = { jobId: string; mechanicId: string };

/**
 * The private thread between a job's operator account and one mechanic. Its first message creates it.
 * It holds no copy of a message, so deleting messages requires no change here.
 */
export const conversations = pgTable(
  "conversations",
  {
    /** Orders the conversations that have the same `lastMessageAt`. */
    id: uuid().notNull().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    /** A copy of the job's, for the account's inbox index. */
    operatorId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    lastSequence: integer().notNull(),
    lastMessageAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.mechanicId] }),
    index("conversations_operator_index").on(
      table.operatorId,
      table.lastMessageAt,
      table.id,
    ),
    index("conversations_mechanic_index").on(
      table.mechanicId,
      table.lastMessageAt,
      table.id,
    ),
  ],
);

export const messages = pgTable(
  "messages",
  {
    id: uuid().primaryKey().defaultRandom(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    mechanicId: uuid().notNull(),
    senderId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    /** Counts from 1 within a conversation. Account deletion leaves gaps. */
    sequence: integer().notNull(),
    text: text(),
    photoKey: uuid(),
    writtenAt: createTimestampColumn().notNull(),
    sentAt: createTimestampColumn().notNull(),
  },
  (table) => [
    foreignKey({
      name: "messages_conversation_fk",
      columns: [table.jobId, table.mechanicId],
      foreignColumns: [conversations.jobId, conversations.mechanicId],
    }),
    uniqueIndex("messages_sequence_key").on(
      table.jobId,
      table.mechanicId,
      table.sequence,
    ),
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
 * How far one person has read in a conversation. The first message that is sent to them creates it,
 * so the messages from before they joined the account are not unread.
 */
export const readPositions = pgTable(
  "read_positions",
  {
    jobId: uuid().notNull(),
    mechanicId: uuid().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    /** Of the last message that was sent to this person. It lets an index hold only the unread rows. */
    lastSequence: integer().notNull(),
    lastReadSequence: integer().notNull(),
    /** Of the last message that was emailed to this person. */
    lastEmailedSequence: integer().notNull().default(0),
  },
  (table) => [
    primaryKey({ columns: [table.jobId, table.mechanicId, table.userId] }),
    foreignKey({
      name: "read_positions_conversation_fk",
      columns: [table.jobId, table.mechanicId],
      foreignColumns: [conversations.jobId, conversations.mechanicId],
    }),
    index("read_positions_unread_index")
      .on(table.userId)
      .where(sql`${table.lastReadSequence} < ${table.lastSequence}`),
  ],
);

export type ReadPositionRow = typeof readPositions.$inferSelect;
