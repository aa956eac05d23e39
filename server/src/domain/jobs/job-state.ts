import type { JobRow } from "../../db/schema/jobs.ts";
import type { PaymentStatus } from "../../db/schema/payments.ts";

/** What the rules about a job need to know from other tables. */
export interface JobFacts {
  /** False while the assigned mechanic is not approved. */
  hasMechanicAccess: boolean;
  isOperatorSuspended: boolean;
  hasDeletedParty: boolean;
  /** Of the job's pending, captured or refunded payment. */
  paymentStatus: PaymentStatus | null;
  /** Set while the job's charge awaits the cardholder's confirmation. */
  confirmationUrl: string | null;
  /** The job is done, and the operator has an unresolved report on it. */
  isDisputed: boolean;
  pendingChangeRequestId: string | null;
  changeRequestCount: number;
  reviewStars: number | null;
  /** True when the job's account has more than one member. */
  hasTeam: boolean;
}

export type JobState = JobRow & JobFacts;
