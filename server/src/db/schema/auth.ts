import {
  index,
  integer,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { PUSH_PLATFORMS } from "../../vendors/push-sender.ts";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

/** Each device has its own code for an address, so no other device can replace or exhaust it. */
export const signInCodes = pgTable(
  "sign_in_codes",
  {
    email: text().notNull(),
    /** Empty for a code that was requested with no `deviceId`. */
    deviceHash: text().notNull().default(""),
    codeHash: text().notNull(),
    attemptCount: integer().notNull(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.email, table.deviceHash] })],
);

/** The devices that have signed in to an account. Each has its own quota of codes and guesses. */
export const knownDevices = pgTable(
  "known_devices",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    deviceHash: text().notNull(),
    signedInAt: createTimestampColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.deviceHash] })],
);

export const pushPlatform = pgEnum("push_platform", PUSH_PLATFORMS);

/** The terms and privacy policy that the app linked when the user signed up or in. */
export const policyAcceptances = pgTable(
  "policy_acceptances",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    termsUrl: text().notNull(),
    privacyUrl: text().notNull(),
    acceptedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.termsUrl, table.privacyUrl] }),
  ],
);

export const sessions = pgTable(
  "sessions",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    tokenHash: text().notNull().unique("sessions_token_hash_key"),
    pushToken: text().unique("sessions_push_token_key"),
    /** Null if the app that registered `pushToken` sent none. */
    pushPlatform: pushPlatform(),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("sessions_user_index").on(table.userId),
    index("sessions_expiry_index").on(table.expiresAt),
  ],
);
