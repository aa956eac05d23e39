import { and, eq, inArray, sql, type SQL } from "drizzle-orm";
import { alias, type PgTable } from "drizzle-orm/pg-core";
import { z } from "zod";
import type { Database } from "../../../db/database.ts";
import { createSpherePoint } from "../../../db/geography.ts";
import { airports } from "../../../db/schema/airports.ts";
import { jobViewers } from "../../../db/schema/alerts.ts";
import { declineReason, jobDeclines } from "../../../db/schema/declines.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { notifications } from "../../../db/schema/notifications.ts";
import { quotes } from "../../../db/schema/quotes.ts";
import { users } from "../../../db/schema/users.ts";
import {
  canInviteCandidate,
  candidateStateSchema,
  getCandidateState,
} from "../../../domain/jobs/candidates.ts";
import {
  candidateDistanceNm,
  isCandidateForJob,
} from "../../../services/jobs/candidate-conditions.ts";
import { getJobState } from "../../../services/jobs/get-job-state.ts";
import {
  isInvitedToJob,
  isQualifiedForJob,
  jobPosition,
} from "../../../services/jobs/job-conditions.ts";
import {
  basePosition,
  isWithinRadius,
} from "../../../services/mechanics/eligibility.ts";

const MAX_CANDIDATE_COUNT = 20;

const candidateSchema = z
  .object({
    mechanicId: z.string(),
    displayName: z.string(),
    phone: z.string().nullable(),
    profilePhotoKey: z.string().nullable(),
    baseAirportCode: z.string(),
    baseLat: z.number(),
    baseLng: z.number(),
    distanceNm: z.number(),
    onDuty: z.boolean(),
    isWithinRadius: z.boolean(),
    isBusy: z.boolean().describe("Has another job from matched to working"),
    isInvited: z.boolean(),
    state: candidateStateSchema.or(z.null()),
    declineReason: z.enum(declineReason.enumValues).nullable(),
    canInvite: z.boolean(),
  })
  .meta({ id: "Candidate" });

export const candidateListSchema = z
  .object({
    items: z
      .array(candidateSchema)
      .describe(`The nearest ${MAX_CANDIDATE_COUNT}, nearest first`),
  })
  .meta({ id: "CandidateList" });

export type CandidateList = z.output<typeof candidateListSchema>;

const { userId } = mechanicProfiles;
const otherJobs = alias(jobs, "other_jobs");

function selectFacts(db: Database) {
  const hasRow = (table: PgTable, ...conditions: SQL[]) =>
    sql<boolean>`(${db
      .select({ isFound: sql`true` })
      .from(table)
      .where(and(...conditions))
      .limit(1)} is not null)`;

  return {
    isBusy: hasRow(
      otherJobs,
      eq(otherJobs.mechanicId, userId),
      inArray(otherJobs.status, ["matched", "en_route", "working"]),
    ),
    hasQuoted: hasRow(
      quotes,
      eq(quotes.jobId, jobs.id),
      eq(quotes.mechanicId, userId),
      eq(quotes.status, "offered"),
    ),
    hasViewed: hasRow(
      jobViewers,
      eq(jobViewers.jobId, jobs.id),
      eq(jobViewers.mechanicId, userId),
    ),
    isAlerted: hasRow(
      notifications,
      eq(notifications.jobId, jobs.id),
      eq(notifications.userId, userId),
      eq(notifications.type, "job_alert"),
    ),
    isInvited: isInvitedToJob,
    isWithinRadius: isWithinRadius(jobPosition),
  };
}

// With a limit on distance here, a job with few candidates would scan the whole index.
const nearestMechanicIds = sql`array(
  select ${userId} from ${mechanicProfiles} where ${isQualifiedForJob}
  order by ${createSpherePoint(basePosition)} <-> ${createSpherePoint(jobPosition)}
  limit ${MAX_CANDIDATE_COUNT}
)`;

export async function listCandidates(
  db: Database,
  jobId: string,
): Promise<CandidateList> {
  const job = await getJobState(db, jobId);

  const rows = await db
    .select({
      mechanicId: userId,
      displayName: users.displayName,
      phone: users.phone,
      profilePhotoKey: mechanicProfiles.profilePhotoKey,
      baseAirportCode: airports.displayCode,
      baseLat: mechanicProfiles.baseLat,
      baseLng: mechanicProfiles.baseLng,
      distanceNm: candidateDistanceNm,
      onDuty: mechanicProfiles.onDuty,
      declineReason: jobDeclines.reason,
      ...selectFacts(db),
    })
    .from(jobs)
    .innerJoin(mechanicProfiles, sql`${userId} = any(${nearestMechanicIds})`)
    .innerJoin(users, eq(users.id, userId))
    .innerJoin(airports, eq(airports.icao, mechanicProfiles.baseAirport))
    .leftJoin(
      jobDeclines,
      and(eq(jobDeclines.jobId, jobs.id), eq(jobDeclines.mechanicId, userId)),
    )
    .where(and(eq(jobs.id, job.id), isCandidateForJob))
    .orderBy(candidateDistanceNm, userId);

  const items = rows.map((row) => {
    const facts = { ...row, hasDeclined: row.declineReason !== null };
    return {
      ...row,
      state: getCandidateState(facts),
      canInvite: canInviteCandidate(facts),
    };
  });
  return { items };
}
