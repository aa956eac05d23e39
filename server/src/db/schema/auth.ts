import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull(),
  expiresAt: createTimestampColumn().notNull(),
});

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("sessions_token_hash_key"),
    pushToken: text().unique("sessions_push_token_key"),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("sessions_user_index").on(table.userId),
    index("sessions_expiry_index").on(table.expiresAt),
  ],
);
