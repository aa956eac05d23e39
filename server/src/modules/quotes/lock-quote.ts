import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import { quotes, type QuoteRow } from "../../db/schema/quotes.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { isJobParticipant } from "../../domain/jobs/participants.ts";
import { createNotFoundError } from "../../errors.ts";
import type { Actor } from "../../actor.ts";
import { lockJob } from "../../services/jobs/lock-job.ts";
import { lockMechanicProfile } from "../../services/mechanics/lock-profile.ts";

/** Checks no access. Only a quote's status ever changes, and only under its job's lock. */
async function getQuoteRow(db: Database, quoteId: string): Promise<QuoteRow> {
  const [quote] = await db.select().from(quotes).where(eq(quotes.id, quoteId));
  if (!quote) {
    throw createNotFoundError("Quote");
  }

  return quote;
}

export interface LockedQuote {
  quote: QuoteRow;
  job: JobState;
  /** Undefined once the quote's mechanic has deleted their account. */
  profile: MechanicProfileRow | undefined;
}

/** Locks the quote's mechanic and job. Throws 404 unless `actor` sent or received the quote. */
export async function lockQuote(
  db: Database,
  quoteId: string,
  actor: Actor,
): Promise<LockedQuote> {
  const { jobId, mechanicId } = await getQuoteRow(db, quoteId);
  const profile = await lockMechanicProfile(db, mechanicId);
  const job = await lockJob(db, jobId);

  const isVisible =
    actor.role === "mechanic"
      ? actor.id === mechanicId
      : isJobParticipant(job, actor);
  if (!isVisible) {
    throw createNotFoundError("Quote");
  }

  // The status can change until the job is locked, so the quote is read again.
  return { quote: await getQuoteRow(db, quoteId), job, profile };
}
