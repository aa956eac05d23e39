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
import { createCertificateKey } from "../certificate-key.ts";
import { createTimestampColumn } from "../columns.ts";
import { createSearchVector } from "../text-search.ts";
import { createProjectedCircle, createSpherePoint } from "../geography.ts";
import { airports } from "./airports.ts";
import { users } from "./users.ts";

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
    suspendedAt: createTimestampColumn(),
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

    /** When the mechanic last submitted an application or a qualification for review. */
    appliedAt: createTimestampColumn().notNull(),
    /** Incremented with `appliedAt`, so a decision can name the version that the dispatcher saw. */
    applicationVersion: integer().notNull().default(1),
    /** A pending application, or a qualification that an approved mechanic declared later. */
    isAwaitingReview: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`status = 'pending' or (status = 'approved' and not approved_qualifications @> declared_qualifications)`,
      ),
  },
  (table) => [
    index("mechanic_profiles_applied_index").on(table.appliedAt, table.userId),
    index("mechanic_profiles_status_index").on(
      table.status,
      table.appliedAt,
      table.userId,
    ),
    index("mechanic_profiles_review_queue_index")
      .on(table.appliedAt, table.userId)
      .where(sql`${table.isAwaitingReview}`),
    index("mechanic_profiles_cert_number_index").on(
      createCertificateKey(table.certNumber),
    ),
    index("mechanic_profiles_search_index").using(
      "gin",
      createSearchVector([
        table.legalName,
        table.certNumber,
        createCertificateKey(table.certNumber),
        table.baseAirport,
      ]),
    ),
    index("mechanic_profiles_base_index")
      .using(
        "gist",
        createSpherePoint({ lat: table.baseLat, lng: table.baseLng }),
      )
      .where(sql`${table.status} = 'approved'`),
    index("mechanic_profiles_coverage_index")
      .using(
        "gist",
        createProjectedCircle(
          { lat: table.baseLat, lng: table.baseLng },
          table.radiusNm,
        ),
      )
      .where(sql`${table.onDuty}`),
    check(
      "mechanic_profiles_duty_check",
      sql`not ${table.onDuty} or ${table.status} = 'approved'`,
    ),
  ],
);

/** The certificate numbers of mechanics who deleted their account while suspended. */
export const retainedCertificates = pgTable("retained_certificates", {
  certNumber: text().primaryKey(),
});

export type MechanicProfileRow = typeof mechanicProfiles.$inferSelect;
