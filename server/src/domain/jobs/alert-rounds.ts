import type { JobRow } from "../../db/schema/jobs.ts";

const MIN_ALERTED_RAISE_PERCENT = 10;

/** The lowest budget for which a raise starts another alert round. Null for a job without a budget. */
export function getNextAlertBudgetCents(
  job: Pick<JobRow, "budgetCents" | "alertedBudgetCents">,
): number | null {
  const baseCents = job.alertedBudgetCents ?? job.budgetCents;
  return baseCents === null
    ? null
    : Math.ceil((baseCents * (100 + MIN_ALERTED_RAISE_PERCENT)) / 100);
}

export function isAlertedRaise(job: JobRow, budgetCents: number): boolean {
  const minBudgetCents = getNextAlertBudgetCents(job);
  return minBudgetCents !== null && budgetCents >= minBudgetCents;
}
