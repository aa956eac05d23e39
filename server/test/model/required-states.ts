import { hasOverdueJob } from "./billing.ts";
import { listStoredStates } from "./compare-state.ts";

/** The sequences must reach each of these, since the checks would otherwise prove little. */
export const REQUIRED_STATES = [
  ...["paid", "cancelled", "expired"].map((status) => `jobs:${status}`),
  ...["hired", "withdrawn", "lost"].map((status) => `quotes:${status}`),
  ...["approved", "declined"].map((status) => `change_requests:${status}`),
  ...["pending", "failed", "refunded"].map((status) => `payments:${status}`),
  ...["pending", "failed"].map((status) => `refunds:${status}`),
  ...["direct", "held", "scheduled", "sending", "sent", "reversed"].map(
    (state) => `earnings:${state}`,
  ),
  "jobs:replaced",
  "jobs:reduced_to_callout",
  "payments:automatic",
  "payments:raced",
  "payments:needs_confirmation",
  "jobs:charge_declined",
  "accounts:overdue",
  "refunds:partial",
  "refunds:borne_by_platform",
  "payouts:failed",
  "mechanic_profiles:suspended",
];

function listRefundStates(job) {
  return [
    job.refundedCents > 0 &&
      job.lastPayment.status === "captured" &&
      "refunds:partial",
    job.deductedCents < job.refundShareCents && "refunds:borne_by_platform",
  ].filter(Boolean);
}

function listBillingStates(model, job) {
  return [
    job.lastPayment?.isAutomatic && "payments:automatic",
    job.lastPayment?.wasRaced && "payments:raced",
    job.lastPayment?.needsConfirmation && "payments:needs_confirmation",
    job.lastChange?.isCalloutReduction &&
      job.lastChange.status === "approved" &&
      "jobs:reduced_to_callout",
    job.isChargeDeclined && "jobs:charge_declined",
    hasOverdueJob(model, job.operator) && "accounts:overdue",
  ].filter(Boolean);
}

/** The states that the model and the database are in now. */
export async function listCurrentStates(model) {
  const jobStates = model.jobs.flatMap((job) => [
    `earnings:${job.earningState}`,
    ...(job.replacement ? ["jobs:replaced"] : []),
    ...listRefundStates(job),
    ...listBillingStates(model, job),
  ]);

  return [...jobStates, ...(await listStoredStates())];
}
