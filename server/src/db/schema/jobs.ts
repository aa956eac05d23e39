import { sql } from "drizzle-orm";
import {
  boolean,
  check,
  doublePrecision,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  smallint,
  text,
  uuid,
  type AnyPgColumn,
} from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { createTailNumberKey } from "../tail-number-key.ts";
import { operatorAccounts } from "./accounts.ts";
import { airports } from "./airports.ts";
import { createJobIndexes } from "./job-indexes.ts";
import { qualification } from "./mechanics.ts";
import { userRole, users } from "./users.ts";

export const jobStatus = pgEnum("job_status", [
  "posted",
  "matched",
  "en_route",
  "working",
  "done",
  "paid",
  "cancelled",
  "expired",
]);
export const urgency = pgEnum("urgency", ["aog_now", "today", "scheduled"]);
export const hiringMode = pgEnum("hiring_mode", ["budget", "open"]);
export const repairOutcome = pgEnum("repair_outcome", [
  "repaired",
  "needs_parts",
  "diagnosis_only",
  "could_not_reach",
]);

export type JobStatus = (typeof jobStatus.enumValues)[number];
export type Urgency = (typeof urgency.enumValues)[number];
export type RepairOutcome = (typeof repairOutcome.enumValues)[number];

/** A part, a core charge or freight on the bill. A credit is negative. */
export interface BillLine {
  description: string;
  partNumber: string | null;
  amountCents: number;
}

export const jobs = pgTable(
  "jobs",
  {
    id: uuid().primaryKey().defaultRandom(),
    operatorId: uuid()
      .notNull()
      .references(() => operatorAccounts.id),
    postedById: uuid()
      .notNull()
      .references(() => users.id),
    /** The member at the aircraft, whose number the mechanic gets. */
    onSiteUserId: uuid()
      .notNull()
      .references(() => users.id),
    clientId: text().notNull(),
    requestHash: text().notNull(),
    /** Can still be "posted" after `expiresAt`. Read it through `getEffectiveStatus`. */
    status: jobStatus().notNull().default("posted"),
    version: integer().notNull().default(1),
    // The versions at which the status and the terms last changed, which `expectedVersion` is compared with.
    statusVersion: integer().notNull().default(1),
    termsVersion: integer().notNull().default(1),

    /** As posted. */
    tailNumber: text().notNull(),
    /** Set when the operator corrects the aircraft's tail number, so that the job stays with the aircraft. */
    correctedTailNumber: text(),
    aircraftKey: text()
      .notNull()
      .generatedAlwaysAs(
        createTailNumberKey(sql`coalesce(corrected_tail_number, tail_number)`),
      ),
    aircraftType: text(),
    airportIcao: text()
      .notNull()
      .references(() => airports.icao),
    airportCode: text().notNull(),
    airportLat: doublePrecision().notNull(),
    airportLng: doublePrecision().notNull(),
    problem: text().notNull(),
    photoKeys: uuid().array().notNull(),
    urgency: urgency().notNull(),
    dueAt: createTimestampColumn(),
    requiredQualifications: qualification().array().notNull(),
    accessNote: text(),
    contactPhone: text(),

    alertRound: integer().notNull().default(1),
    /** The budget with which the latest alert round started. */
    alertedBudgetCents: integer(),
    /** Null until the first alert round has been sent. */
    alertedMechanicCount: integer(),

    mechanicId: uuid().references(() => users.id),
    // The identity that was verified at the time of the match, for the job summary.
    mechanicLegalName: text(),
    mechanicCertNumber: text(),
    acceptedQuoteId: uuid(),
    /** The promised arrival. Null before the match, and for a budget job that release 1.0 matched. */
    etaAt: createTimestampColumn(),
    /** The first value of `etaAt`, which a later change does not move. */
    firstEtaAt: createTimestampColumn(),
    /** When the mechanic was told that the current `etaAt` is overdue. */
    arrivalPromptedAt: createTimestampColumn(),

    // A replacement is a new job, because a job is one engagement with one mechanic.
    previousJobId: uuid().references((): AnyPgColumn => jobs.id),
    nextJobId: uuid().references((): AnyPgColumn => jobs.id),
    /** The mechanics of the earlier jobs in the replacement chain. They are not eligible. */
    formerMechanicIds: uuid().array().notNull().default([]),

    // The agreed terms: the budget or the hired quote, plus approved change requests.
    mode: hiringMode().notNull(),
    budgetCents: integer(),
    rateCents: integer(),
    hoursTenths: integer().notNull().default(0),
    /** Negative on a budget job whose budget was reduced. */
    calloutCents: integer().notNull().default(0),
    partsCents: integer().notNull().default(0),
    /** Itemizes `partsCents`. An amount that was requested without lines has none. */
    partsLines: jsonb().$type<BillLine[]>().notNull().default([]),
    /** Fixed at the match. */
    feePercent: smallint(),
    /** Fixed at payment. Until then the discount follows the account's `firstJobPaid`. */
    discountPercent: smallint(),
    /** The operator pays the mechanic without a processor, so there is no fee and no discount. */
    isPaidDirectly: boolean().notNull().default(false),
    /** The account had a card on file when the job was posted. */
    isBackedByCard: boolean().notNull().default(false),
    /** When the server received Done, or a later change was approved; see also `postponeAutomaticCharge`. The payment deadlines count from it. */
    billedAt: createTimestampColumn(),
    /** Set while a declined automatic charge awaits another card. */
    chargeDeclinedAt: createTimestampColumn(),

    // A pause for parts. Read it through `findPause`.
    pausedAt: createTimestampColumn(),
    returnAt: createTimestampColumn(),
    pauseNote: text(),
    pauseTrackingNumber: text(),
    /** Each resumption starts another visit. */
    visitCount: integer().notNull().default(1),

    workSummary: text(),
    repairOutcome: repairOutcome(),
    logbookPhotoKey: uuid(),
    /** True when `workSummary` holds a dispatcher's words, not the mechanic's. */
    isCompletedByDispatch: boolean().notNull().default(false),
    cancelledBy: userRole(),
    cancelReason: text(),

    createdAt: createTimestampColumn().notNull(),
    expiresAt: createTimestampColumn().notNull(),
    matchedAt: createTimestampColumn(),
    enRouteAt: createTimestampColumn(),
    workingAt: createTimestampColumn(),
    doneAt: createTimestampColumn(),
    paymentRemindedAt: createTimestampColumn(),
    paidAt: createTimestampColumn(),
    purchaseOrder: text(),
    cancelledAt: createTimestampColumn(),
  },
  (table) => [
    ...createJobIndexes(table),
    check(
      "jobs_budget_check",
      sql`(${table.mode} = 'budget') = (${table.budgetCents} is not null)`,
    ),
    check(
      "jobs_mechanic_check",
      sql`${table.status} = 'cancelled' or (${table.status} in ('posted', 'expired')) = (${table.mechanicId} is null)`,
    ),
    check(
      "jobs_work_summary_check",
      sql`${table.status} not in ('done', 'paid') or ${table.workSummary} is not null`,
    ),
  ],
);

export type JobRow = typeof jobs.$inferSelect;

/** What the operator can change while the job is posted. */
export const EDITABLE_JOB_FIELDS = [
  "problem",
  "photoKeys",
  "aircraftType",
  "accessNote",
  "contactPhone",
  "mode",
  "budgetCents",
] as const;

export type EditableJobField = (typeof EDITABLE_JOB_FIELDS)[number];
