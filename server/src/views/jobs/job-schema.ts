import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { paymentStatus } from "../../db/schema/payments.ts";
import { LIMITS } from "../../limits.ts";
import { airportSchema } from "../airports/airport-view.ts";
import { jobActionSchema } from "../../domain/jobs/job-action.ts";
import {
  hiringModeSchema,
  jobStatusSchema,
  repairOutcomeSchema,
  urgencySchema,
} from "../../domain/jobs/schemas.ts";
import { pauseSchema } from "../../domain/jobs/pause.ts";
import { qualificationSchema } from "../../domain/mechanics/qualification-schemas.ts";
import { userRoleSchema } from "../../domain/users/schemas.ts";
import { jobLocationSchema } from "../locations/location-view.ts";
import { mechanicSummarySchema } from "../mechanics/mechanic-summary.ts";
import { priceSchema } from "../pricing/price-view.ts";
import { paidEarningsSchema } from "../pricing/settlement-view.ts";
import { billingShape } from "./billing-view.ts";
import { replacementShape } from "./replacement-view.ts";
import { declineCountSchema } from "./posted-job-counts.ts";
import { jobTeamSchema } from "./team-view.ts";

const SHARED_WHILE_CHAT_IS_WRITABLE =
  "The other party gets null unless the job's chat is writable";

export const paymentStatusSchema = z
  .enum(paymentStatus.enumValues)
  .meta({ id: "PaymentStatus" });

export const jobSchema = z
  .object({
    id: z.string(),
    clientId: z
      .string()
      .nullable()
      .describe(
        "The clientId that the job was posted with. Null except for operators",
      ),
    version: z.int(),
    status: jobStatusSchema,
    allowedActions: z.array(jobActionSchema),

    tailNumber: z.string(),
    aircraftType: z.string().nullable(),
    airportIcao: z.string(),
    airportLat: z.number(),
    airportLng: z.number(),
    airport: airportSchema,
    problem: z.string(),
    photoKeys: z.array(z.string()),
    urgency: urgencySchema,
    dueAt: z.date().nullable(),
    requiredQualifications: z.array(qualificationSchema),
    accessNote: z.string().nullable().describe(SHARED_WHILE_CHAT_IS_WRITABLE),
    contactPhone: z
      .string()
      .nullable()
      .describe(
        `Defaults to the phone of the person at the aircraft. ${SHARED_WHILE_CHAT_IS_WRITABLE}`,
      ),
    contactName: z
      .string()
      .nullable()
      .describe(
        `The person at the aircraft. Null when it equals operatorName. ${SHARED_WHILE_CHAT_IS_WRITABLE}`,
      ),
    team: jobTeamSchema
      .or(z.null())
      .describe("Null except for a member of an account that has several"),

    operatorId: z.string(),
    operatorName: z.string(),
    mechanicId: z.string().nullable(),
    mechanic: mechanicSummarySchema.or(z.null()),
    mechanicPhone: z
      .string()
      .nullable()
      .describe(SHARED_WHILE_CHAT_IS_WRITABLE),

    alertedMechanicCount: z.int(),
    isAlertPending: z
      .boolean()
      .describe("True until the first alert round has been sent"),
    viewedMechanicCount: z.int(),
    declineCounts: z
      .array(declineCountSchema)
      .describe(
        "Most frequent reason first. Empty for mechanics, and unless the job is posted",
      ),
    operatorPaidJobCount: z
      .int()
      .nullable()
      .describe(
        `At most ${LIMITS.maxCountedPaidJobs}. Null unless the job is posted`,
      ),
    quoteCount: z
      .int()
      .nullable()
      .describe("Offered quotes. Null for mechanics"),
    ownQuoteId: z
      .string()
      .nullable()
      .describe("The calling mechanic's offered quote"),
    acceptedQuoteId: z.string().nullable(),
    quoteNote: z
      .string()
      .nullable()
      .describe("The hired quote's note. Its lines are in price.rows"),
    etaAt: z.date().nullable().describe("The mechanic's promised arrival"),
    proposedEtaAt: z
      .date()
      .nullable()
      .describe(
        "What an Accept without etaAt would promise now. Null unless the caller can accept",
      ),
    travelFromBase: z
      .object({ distanceNm: z.number(), driveMinutes: z.int() })
      .nullable()
      .describe(
        "From the assigned mechanic's base or, before the match, the calling mechanic's",
      ),
    basePosition: z
      .object({ lat: z.number(), lng: z.number() })
      .nullable()
      .describe("Of the calling mechanic's base airport"),
    isLocationShared: z.boolean(),
    location: jobLocationSchema.or(z.null()),

    mode: hiringModeSchema,
    budgetCents: z.int().nullable(),
    nextAlertBudgetCents: z
      .int()
      .nullable()
      .describe(
        "The lowest raise that alerts mechanics again. Null for mechanics",
      ),
    repeatDiscount: z.boolean(),
    price: priceSchema.or(z.null()),
    refundedCents: z.int(),
    earnings: paidEarningsSchema
      .or(z.null())
      .describe("Null for operators, and until the job is paid"),
    changeRequestCount: z.int(),
    pendingChangeRequestId: z.string().nullable(),
    paymentStatus: paymentStatusSchema.or(z.null()),
    ...billingShape,
    reviewStars: z.int().nullable(),

    pause: pauseSchema.or(z.null()),
    visitCount: z
      .int()
      .describe("One more than the times that the work was resumed"),
    logbookPhotoKey: z.string().nullable(),
    workSummary: z.string().nullable(),
    isCompletedByDispatch: z
      .boolean()
      .describe("True when a dispatcher, not the mechanic, wrote workSummary"),
    repairOutcome: repairOutcomeSchema.or(z.null()),
    cancelledBy: userRoleSchema.or(z.null()),
    cancelReason: z.string().nullable(),
    ...replacementShape,

    createdAt: z.date(),
    expiresAt: z.date(),
    matchedAt: z.date().nullable(),
    enRouteAt: z.date().nullable(),
    workingAt: z.date().nullable(),
    doneAt: z.date().nullable(),
    paidAt: z.date().nullable(),
    cancelledAt: z.date().nullable(),
  })
  .meta({ id: "Job" });

export const jobPageSchema = createPageSchema("JobPage", jobSchema);

export type Job = z.output<typeof jobSchema>;

/** Enough to name a job in a list and open it. */
export const jobReferenceSchema = z
  .object({
    id: z.string(),
    tailNumber: z.string(),
    airportCode: z.string(),
    status: jobStatusSchema,
  })
  .meta({ id: "JobReference" });
