import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { users } from "./users.ts";

export const teamRole = pgEnum("team_role", ["manager", "crew", "billing"]);

/** The customer. Every `operatorId` of a job, an aircraft or a payment is an account's id. */
export const operatorAccounts = pgTable("operator_accounts", {
  /** Equal to the id of the user who created the account. */
  id: uuid().primaryKey(),
  /** While null, the account is shown under its primary member's name. */
  companyName: text(),
  firstJobPaid: boolean().notNull().default(false),
  createdAt: createTimestampColumn().notNull(),
});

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
  },
  (table) => [
    index("account_members_account_index").on(
      table.accountId,
      table.joinedAt,
      table.userId,
    ),
  ],
);

export type OperatorAccountRow = typeof operatorAccounts.$inferSelect;
