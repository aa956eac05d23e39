import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  numeric,
  pgEnum,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../../db/columns.ts";
import { airports } from "../airports/tables.ts";
import { users } from "../users/tables.ts";

export const mechanicStatus = pgEnum("mechanic_status", [
  "pending",
  "approved",
  "rejected",
  "suspended",
]);
export const mechanicLevel = pgEnum("mechanic_level", [
  "certified",
  "top_rated",
  "elite",
]);
export const qualification = pgEnum("qualification", [
  "drug_testing_program",
  "inspection_authorization",
]);

export type MechanicStatus = (typeof mechanicStatus.enumValues)[number];
export type MechanicLevel = (typeof mechanicLevel.enumValues)[number];
export type Qualification = (typeof qualification.enumValues)[number];

export const mechanicProfiles = pgTable(
  "mechanic_profiles",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    status: mechanicStatus().notNull(),
    legalName: text().notNull(),
    certNumber: text().notNull(),
    idDocKey: uuid().notNull(),
    selfieKey: uuid().notNull(),
    profilePhotoKey: uuid(),
    rejectReason: text(),
    suspendReason: text(),
    declaredQualifications: qualification().array().notNull().default([]),
    approvedQualifications: qualification().array().notNull().default([]),

    baseAirport: text()
      .notNull()
      .references(() => airports.icao),
    baseLat: doublePrecision().notNull(),
    baseLng: doublePrecision().notNull(),
    radiusNm: integer().notNull(),
    onDuty: boolean().notNull().default(false),

    level: mechanicLevel().notNull().default("certified"),
    completedJobs: integer().notNull().default(0),
    ratingAvg: numeric({ precision: 3, scale: 2, mode: "number" }),
    ratingCount: integer().notNull().default(0),

    payoutAccountId: text(),
    payoutAccountLast4: text(),

    appliedAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("mechanic_profiles_on_duty_index")
      .on(table.baseAirport, table.radiusNm)
      .where(sql`${table.onDuty}`),
    check(
      "mechanic_profiles_duty_check",
      sql`not ${table.onDuty} or ${table.status} = 'approved'`,
    ),
  ],
);

export type MechanicProfileRow = typeof mechanicProfiles.$inferSelect;
