import { and, eq } from "drizzle-orm";
import { z } from "zod";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import { getAccountId, type Actor } from "../../actor.ts";
import { jobReferenceSchema } from "../jobs/job-schema.ts";
import {
  getPartyId,
  listJobsInProgress,
} from "../../services/jobs/jobs-in-progress.ts";
import { isJobPosted } from "../../services/jobs/job-conditions.ts";
import { jobs } from "../../db/schema/jobs.ts";
import {
  mechanicProfiles,
  type MechanicProfileRow,
} from "../../db/schema/mechanics.ts";
import { hasUnsentEarnings } from "../../services/payouts/unsent-earnings.ts";
import { countOfferedQuotes } from "../../services/quotes/count-offered-quotes.ts";
import {
  hasOtherManager,
  isTeamMember,
} from "../../services/teams/team-managers.ts";
import { LAST_MANAGER_REFUSAL } from "../../domain/accounts/team-rules.ts";

const deletionBlockerSchema = z
  .object({
    code: z.enum(["job_in_progress", "unsent_earnings", "last_manager"]),
    title: z.string().describe("The reason and the way forward"),
    jobs: z.array(jobReferenceSchema),
  })
  .meta({ id: "DeletionBlocker" });

export const deletionPreviewSchema = z
  .object({
    blockers: z
      .array(deletionBlockerSchema)
      .describe("Empty when the account can be deleted"),
    postedJobCount: z.int().describe("Deletion cancels these jobs"),
    offeredQuoteCount: z.int().describe("Deletion withdraws these quotes"),
    isCertNumberRetained: z.boolean(),
  })
  .meta({ id: "DeletionPreview" });

type DeletionBlocker = z.output<typeof deletionBlockerSchema>;
type DeletionPreview = z.output<typeof deletionPreviewSchema>;

export function isCertNumberRetained(profile: MechanicProfileRow): boolean {
  return profile.status === "suspended";
}

export async function listDeletionBlockers(
  db: Database,
  user: Actor,
  profile: MechanicProfileRow | undefined,
): Promise<DeletionBlocker[]> {
  const blockers: DeletionBlocker[] = [];

  const partyId = getPartyId(user);
  const jobsInProgress =
    partyId === null ? [] : await listJobsInProgress(db, partyId);
  if (jobsInProgress.length > 0) {
    const isSuspended = profile?.status === "suspended";
    blockers.push({
      code: "job_in_progress",
      title: isSuspended
        ? "Dispatch is still settling one of your jobs. You can delete your account once it is paid or closed."
        : "You have a job in progress. You can delete your account once it is paid or cancelled. If it is stuck, report a problem from the job.",
      jobs: isSuspended ? [] : jobsInProgress,
    });
  }

  if (profile && (await hasUnsentEarnings(db, user.id))) {
    blockers.push({
      code: "unsent_earnings",
      title:
        profile.payoutAccountId === null
          ? "You have earnings that we have not sent yet. Set up payouts to receive them first."
          : "You have earnings that we have not sent yet. You can delete your account after your next payout.",
      jobs: [],
    });
  }

  return blockers;
}

async function countPostedJobs(
  db: Database,
  { accountId }: Actor,
  now: Date,
): Promise<number> {
  return accountId === null
    ? 0
    : db.$count(jobs, and(eq(jobs.operatorId, accountId), isJobPosted(now)));
}

/** A team's jobs stay with its other members. */
async function getMemberDeletionPreview(
  db: Database,
  user: Actor,
): Promise<DeletionPreview> {
  const member = { accountId: getAccountId(user), userId: user.id };

  return {
    blockers: (await hasOtherManager(db, member))
      ? []
      : [{ ...LAST_MANAGER_REFUSAL, jobs: [] }],
    postedJobCount: 0,
    offeredQuoteCount: 0,
    isCertNumberRetained: false,
  };
}

export async function getDeletionPreview(
  { db, clock }: ServerContext,
  user: Actor,
): Promise<DeletionPreview> {
  if (await isTeamMember(db, user)) {
    return getMemberDeletionPreview(db, user);
  }

  const [profile] = await db
    .select()
    .from(mechanicProfiles)
    .where(eq(mechanicProfiles.userId, user.id));

  return {
    blockers: await listDeletionBlockers(db, user, profile),
    postedJobCount: await countPostedJobs(db, user, clock.now()),
    offeredQuoteCount: await countOfferedQuotes(db, user.id),
    isCertNumberRetained:
      profile !== undefined && isCertNumberRetained(profile),
  };
}
