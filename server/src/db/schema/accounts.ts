import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { createSearchVector } from "../text-search.ts";
import { users } from "./users.ts";

export const teamRole = pgEnum("team_role", ["manager", "crew", "billing"]);

/** The customer. Every `operatorId` of a job, an aircraft or a payment is an account's id. */
export const operatorAccounts = pgTable(
  "operator_accounts",
  {
    /** Equal to the id of the user who created the account. */
    id: uuid().primaryKey(),
    /** While null, the account is shown under its primary member's name. */
    companyName: text(),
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
