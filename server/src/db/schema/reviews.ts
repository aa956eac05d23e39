import { sql } from "drizzle-orm";
import {
  check,
  index,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs } from "./jobs.ts";
import { users } from "./users.ts";

export const reviews = pgTable(
  "reviews",
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id),
    operatorId: uuid()
      .notNull()
      .references(() => users.id),
    mechanicId: uuid()
      .notNull()
      .references(() => users.id),
    stars: smallint().notNull(),
    text: text(),
    createdAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("reviews_mechanic_index").on(
      table.mechanicId,
      table.createdAt,
      table.jobId,
    ),
    index("reviews_operator_index").on(table.operatorId),
    check("reviews_stars_check", sql`${table.stars} between 1 and 5`),
  ],
);
