import { createConflictError } from "../../errors.ts";
import { getEffectiveStatus } from "../jobs/lifecycle.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { QuoteRow, QuoteStatus } from "../../db/schema/quotes.ts";

const STATUS_CONFLICT_TITLES: Record<
  Exclude<QuoteStatus, "offered">,
  string
> = {
  hired: "The operator has already hired this quote",
  withdrawn: "The mechanic has withdrawn or revised this quote",
  lost: "This quote is closed",
};

/** An offered quote is lost once its job has expired, whether or not the expiry task has run. */
export function getEffectiveQuoteStatus(
  quote: QuoteRow,
  job: Pick<JobRow, "status" | "expiresAt">,
  now: Date,
): QuoteStatus {
  return quote.status === "offered" &&
    getEffectiveStatus(job, now) === "expired"
    ? "lost"
    : quote.status;
}

/** Throws a 409 whose code is `quote_<status>`. */
export function assertQuoteOffered({ id, status }: QuoteRow): void {
  if (status !== "offered") {
    throw createConflictError(
      `quote_${status}`,
      STATUS_CONFLICT_TITLES[status],
      `quote ${id} has status ${status}, expected offered`,
    );
  }
}
