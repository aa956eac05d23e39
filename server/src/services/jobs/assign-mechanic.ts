import { and, eq, lte, sql } from "drizzle-orm";
import { jobs, type JobRow } from "../../db/schema/jobs.ts";
import type { MechanicProfileRow } from "../../db/schema/mechanics.ts";
import type { Transaction } from "../../db/transaction.ts";
import { getMatchFeePercent } from "../../domain/jobs/job-price.ts";
import { endExpiredQualifications } from "../mechanics/end-expired-qualifications.ts";
import { checkEligibility } from "./check-eligibility.ts";
import { getJobState } from "./get-job-state.ts";
import { getProposedArrival } from "./get-proposed-arrival.ts";
import { isJobPosted } from "./job-conditions.ts";
import { publishJobChange } from "./publish-job-change.ts";
import type { JobChanges } from "./update-job.ts";

interface Assignment {
  jobId: string;
  /** A job with another hiring mode is not assigned. */
  mode: JobRow["mode"];
  /** Locked by the caller, which serializes the match with suspension and deletion. */
  profile: MechanicProfileRow;
  /** A job whose terms changed after this version is not assigned. */
  expectedVersion?: number;
  /** The promised arrival. Defaults to the proposed one. */
  etaAt?: Date;
}

const matchedJobSelection = {
  id: jobs.id,
  status: jobs.status,
  version: jobs.version,
  tailNumber: jobs.tailNumber,
  airportCode: jobs.airportCode,
  urgency: jobs.urgency,
  dueAt: jobs.dueAt,
  expiresAt: jobs.expiresAt,
};

export type MatchedJob = Pick<JobRow, keyof typeof matchedJobSelection>;

/**
 * Matches a posted job with an eligible mechanic and writes `terms`, or returns undefined. One
 * conditional update decides a race: only the first mechanic finds the job still posted.
 */
export async function assignMechanic(
  transaction: Transaction,
  { jobId, mode, profile, expectedVersion, etaAt }: Assignment,
  terms: JobChanges = {},
): Promise<MatchedJob | undefined> {
  const { db, now } = transaction;
  await endExpiredQualifications(transaction, profile);
  if (!(await checkEligibility(db, jobId, profile.userId))) {
    return undefined;
  }

  const feePercent = getMatchFeePercent(
    await getJobState(db, jobId),
    profile.level,
  );
  const promisedEtaAt =
    etaAt ?? (await getProposedArrival(transaction, jobId, profile.userId));
  const nextVersion = sql`${jobs.version} + 1`;
  const hasExpectedTerms =
    expectedVersion === undefined
      ? undefined
      : lte(jobs.termsVersion, expectedVersion);
  const [job] = await db
    .update(jobs)
    .set({
      ...terms,
      status: "matched",
      version: nextVersion,
      statusVersion: nextVersion,
      matchedAt: now,
      etaAt: promisedEtaAt,
      firstEtaAt: promisedEtaAt,
      mechanicId: profile.userId,
      mechanicLegalName: profile.legalName,
      mechanicCertNumber: profile.certNumber,
      feePercent,
    })
    .where(
      and(
        eq(jobs.id, jobId),
        eq(jobs.mode, mode),
        isJobPosted(now),
        hasExpectedTerms,
      ),
    )
    .returning(matchedJobSelection);

  if (job) {
    await publishJobChange(transaction, job, { includeCandidates: true });
  }
  return job;
}
