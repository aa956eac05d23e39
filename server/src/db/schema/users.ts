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

export const userRole = pgEnum("user_role", [
  "operator",
  "mechanic",
  "dispatcher",
]);

export type UserRole = (typeof userRole.enumValues)[number];

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    /** Null after deletion, so the address can sign up again. */
    email: text().unique(),
    /** Null, with an empty `displayName`, until the user picks a role. */
    role: userRole(),
    displayName: text().notNull().default(""),
    phone: text(),
    notifyJobUpdates: boolean().notNull().default(true),
    notifyMessages: boolean().notNull().default(true),
    notifyMoney: boolean().notNull().default(true),
    notifyByEmail: boolean().notNull().default(true),
    createdAt: createTimestampColumn().notNull(),
    deletedAt: createTimestampColumn(),
  },
  (table) => [
    index("users_dispatcher_index")
      .on(table.id)
      .where(sql`${table.role} = 'dispatcher'`),
    index("users_operator_search_index")
      .using("gin", createSearchVector([table.displayName, table.email]))
      .where(sql`${table.role} = 'operator'`),
    index("users_mechanic_search_index")
      .using("gin", createSearchVector([table.displayName, table.email]))
      .where(sql`${table.role} = 'mechanic'`),
  ],
);

export type UserRow = typeof users.$inferSelect;
