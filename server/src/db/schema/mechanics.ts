import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  index,
  integer,
  jsonb,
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
  "liability_insurance",
]);

export type MechanicStatus = (typeof mechanicStatus.enumValues)[number];
export type MechanicLevel = (typeof mechanicLevel.enumValues)[number];
export type Qualification = (typeof qualification.enumValues)[number];

export interface QualificationDocument {
  qualification: Qualification;
  photoKey: string;
  /** The last valid day, as YYYY-MM-DD. */
  expiresOn: string;
  /** The end of `expiresOn` at the mechanic's base. */
  expiresAtMs: number;
  isReminded: boolean;
}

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
    /** What matches jobs. `endExpiredQualifications` removes a qualification when its document expires. */
    approvedQualifications: qualification().array().notNull().default([]),
    /** At most one per qualification. */
    pendingDocuments: jsonb()
      .$type<QualificationDocument[]>()
      .notNull()
      .default([]),
    /** At most one per qualification. An expired one stays until it is replaced or removed. */
    approvedDocuments: jsonb()
      .$type<QualificationDocument[]>()
      .notNull()
      .default([]),
    /** True once the mechanic has been asked for the documents that their approvals lack. */
    areDocumentsRequested: boolean().notNull().default(false),
    /** When `checkDocuments` next has work on this profile. */
    documentsDueAt: createTimestampColumn(),

    certificatedYear: integer(),
    description: text(),
    aircraftTypes: text().array().notNull().default([]),
    engineTypes: text().array().notNull().default([]),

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
    /** A pending application, or a qualification or document that an approved mechanic submitted later. */
    isAwaitingReview: boolean()
      .notNull()
      .generatedAlwaysAs(
        sql`status = 'pending' or (status = 'approved' and (not approved_qualifications @> declared_qualifications or pending_documents <> '[]'))`,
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
    index("mechanic_profiles_documents_due_index")
      .on(table.documentsDueAt)
      .where(sql`${table.documentsDueAt} is not null`),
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
export const retainedCertificates = pgTable(
  "retained_certificates",
  {
    certNumber: text().primaryKey(),
  },
  (table) => [
    index("retained_certificates_key_index").on(
      createCertificateKey(table.certNumber),
    ),
  ],
);

export type MechanicProfileRow = typeof mechanicProfiles.$inferSelect;
