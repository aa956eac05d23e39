import { z } from "zod";
import { createPageSchema } from "../../db/pagination.ts";
import { LIMITS } from "../../limits.ts";
import { payoutScheduleSchema } from "../../domain/mechanics/level-schemas.ts";
import { payoutFailureReason, payoutStatus } from "../../db/schema/payouts.ts";
import { refundSchema } from "../payments/schemas.ts";

const jobEarningSchema = z
  .object({
    jobId: z.string(),
    tailNumber: z.string(),
    airportCode: z.string(),
    paidAt: z.date(),
    grossCents: z
      .int()
      .describe("Labour, call-out and parts, before any discount"),
    platformFeeCents: z.int(),
    deductedCents: z.int().describe("The mechanic's shares of refunds"),
    mechanicNetCents: z
      .int()
      .describe("The gross, less the fee and deductedCents"),
  })
  .meta({ id: "JobEarning" });

const earningsWeekSchema = z
  .object({
    startDate: z.iso.date().describe("A Monday, in UTC"),
    netCents: z.int(),
  })
  .meta({ id: "EarningsWeek" });

const payoutFailureReasonSchema = z
  .enum(payoutFailureReason.enumValues)
  .meta({ id: "PayoutFailureReason" });

const failedPayoutSchema = z
  .object({
    amountCents: z.int(),
    scheduledFor: z.iso.date(),
    failureReason: payoutFailureReasonSchema,
  })
  .meta({ id: "FailedPayout" });

export const earningsSchema = z
  .object({
    payoutSchedule: payoutScheduleSchema,
    payoutAccountLast4: z
      .string()
      .nullable()
      .describe("Null until an account is connected"),
    pendingAccount: z
      .object({
        accountLast4: z.string(),
        verificationUrl: z
          .string()
          .nullable()
          .describe("Null while the processor reviews the identity checks"),
      })
      .meta({ id: "PendingPayoutAccount" })
      .or(z.null())
      .describe(
        "An account that takes no payout until its identity checks pass",
      ),
    directJobs: z
      .array(jobEarningSchema)
      .describe(
        `The newest ${LIMITS.maxPageSize} jobs that were paid directly during weeks`,
      ),
    failedPayout: failedPayoutSchema
      .or(z.null())
      .describe(
        "The latest failure, until the account is replaced or a later payout is sent",
      ),
    nextPayoutDate: z.iso
      .date()
      .nullable()
      .describe("Null when no payout is scheduled"),
    nextPayoutCents: z.int(),
    nextPayoutJobCount: z.int(),
    heldCents: z.int().describe("Awaiting payout setup"),
    heldJobCount: z.int(),
    heldJobs: z
      .array(jobEarningSchema)
      .describe(`The newest ${LIMITS.maxPageSize}`),
    weeks: z
      .array(earningsWeekSchema)
      .describe("Oldest first, ending with the current week"),
    weeksTotalCents: z.int(),
    recentRefunds: z
      .array(refundSchema)
      .describe("The refunds made during weeks, newest first"),
  })
  .meta({ id: "Earnings" });

const payoutSchema = z
  .object({
    id: z.string(),
    mechanicId: z.string(),
    status: z.enum(payoutStatus.enumValues).meta({ id: "PayoutStatus" }),
    isSending: z
      .boolean()
      .describe("True while a scheduled payout awaits the processor's result"),
    amountCents: z.int(),
    scheduledFor: z.iso
      .date()
      .describe("In the time zone of the mechanic's base"),
    failureReason: payoutFailureReasonSchema.or(z.null()),
    jobs: z
      .array(jobEarningSchema)
      .describe(
        "Empty for a failed payout, whose jobs have moved to a later one",
      ),
  })
  .meta({ id: "Payout" });

export const payoutPageSchema = createPageSchema("PayoutPage", payoutSchema);

export type JobEarning = z.output<typeof jobEarningSchema>;
export type EarningsWeek = z.output<typeof earningsWeekSchema>;
export type Earnings = z.output<typeof earningsSchema>;
export type Payout = z.output<typeof payoutSchema>;
