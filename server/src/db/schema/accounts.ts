import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { TEAM_ROLES } from "../../actor.ts";
import { createTimestampColumn } from "../columns.ts";
import { createSearchVector } from "../text-search.ts";
import { users } from "./users.ts";

export const teamRole = pgEnum("team_role", TEAM_ROLES);

/** The customer. Every `operatorId` of a job, an aircraft or a payment is an account's id. */
export const operatorAccounts = pgTable(
  "operator_accounts",
  {
    /** The id of the user who created it, except for the account that a removed member is given. */
    id: uuid().primaryKey(),
    /** While null, the account is shown under its primary member's name. */
    companyName: text(),
    billingAddress: text(),
    firstJobPaid: boolean().notNull().default(false),
    /** Null unless the account is suspended. */
    suspendReason: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("operator_accounts_created_index").on(table.createdAt, table.id),
    index("operator_accounts_suspended_index")
      .on(table.createdAt, table.id)
      .where(sql`${table.suspendReason} is not null`),
    index("operator_accounts_search_index").using(
      "gin",
      createSearchVector([table.companyName]),
    ),
  ],
);

/** The people who act for an account. A user belongs to at most one. */
export const accountMembers = pgTable(
  "account_members",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    accountId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    teamRole: teamRole().notNull(),
    joinedAt: createTimestampColumn().notNull(),
    /** The accepted invitation, by which a repeated request is recognized. Null for the account's creator. */
    invitationId: uuid(),
  },
  (table) => [
    index("account_members_account_index").on(
      table.accountId,
      table.joinedAt,
      table.userId,
    ),
  ],
);

/** Deleted when it is accepted, declined or revoked, and purged after `expiresAt`. */
export const teamInvitations = pgTable(
  "team_invitations",
  {
    id: uuid().primaryKey().defaultRandom(),
    accountId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    email: text().notNull(),
    teamRole: teamRole().notNull(),
    invitedById: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: createTimestampColumn().notNull(),
  },
  (table) => [
    uniqueIndex("team_invitations_email_key").on(table.email, table.accountId),
    index("team_invitations_account_index").on(table.accountId),
  ],
);

export type AccountMemberRow = typeof accountMembers.$inferSelect;
export type TeamInvitationRow = typeof teamInvitations.$inferSelect;
export type OperatorAccountRow = typeof operatorAccounts.$inferSelect;
