import {
  and,
  countDistinct,
  eq,
  inArray,
  isNotNull,
  isNull,
  lte,
  min,
  notExists,
  sql,
  type SQLWrapper,
} from "drizzle-orm";
import { unionAll } from "drizzle-orm/pg-core";
import { getFirstRow, type Database } from "../../../db/database.ts";
import { createPage, type Page } from "../../../db/pagination.ts";
import { attentionNotices } from "../../../db/schema/attention.ts";
import { incidentReports } from "../../../db/schema/incident-reports.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { payments } from "../../../db/schema/payments.ts";
import { reviewReports } from "../../../db/schema/reviews.ts";
import { UNDER_WAY_STATUSES } from "../../../domain/jobs/lifecycle.ts";
import {
  isArrivalOverdue,
  isJobPosted,
  isReturnOverdue,
} from "../../../services/jobs/job-conditions.ts";
import { isPaymentPending } from "../../../services/payments/payment-rows.ts";
import { addMilliseconds, DAY_MS, MINUTE_MS } from "../../../utils/time.ts";
import type { Job } from "../../jobs/job-schema.ts";
import { createSelection } from "./attention-selection.ts";
import type { AttentionReason, BoardJob, BoardQuery } from "./schemas.ts";

const UNFILLED_AFTER_MS = 15 * MINUTE_MS;
const UNPAID_AFTER_MS = DAY_MS;
// Every payment is pending while its card is charged.
const UNCONFIRMED_AFTER_MS = MINUTE_MS;

/** One row for each job and reason. A lower rank is worse. */
function selectAttentionItems(db: Database, now: Date) {
  const isOlderThan = (timestamp: SQLWrapper, ageMs: number) =>
    lte(timestamp, addMilliseconds(now, -ageMs));
  const isPostedAogJob = and(isJobPosted(now), eq(jobs.urgency, "aog_now"));

  return unionAll(
    db
      .select(createSelection("nobody_alerted", jobs.id, jobs.createdAt))
      .from(jobs)
      .where(and(isPostedAogJob, eq(jobs.alertedMechanicCount, 0))),
    db
      .select(createSelection("unfilled", jobs.id, jobs.createdAt))
      .from(jobs)
      .where(
        and(isPostedAogJob, isOlderThan(jobs.createdAt, UNFILLED_AFTER_MS)),
      ),
    db
      .select(
        createSelection(
          "mechanic_suspended",
          jobs.id,
          mechanicProfiles.suspendedAt,
        ),
      )
      .from(jobs)
      .innerJoin(mechanicProfiles, eq(mechanicProfiles.userId, jobs.mechanicId))
      .where(
        and(
          inArray(jobs.status, UNDER_WAY_STATUSES),
          eq(mechanicProfiles.status, "suspended"),
        ),
      ),
    db
      .select(
        createSelection(
          "incident_reported",
          incidentReports.jobId,
          min(incidentReports.createdAt),
        ),
      )
      .from(incidentReports)
      .where(isNull(incidentReports.resolvedAt))
      .groupBy(incidentReports.jobId),
    db
      .select(createSelection("mechanic_late", jobs.id, jobs.etaAt))
      .from(jobs)
      .where(isArrivalOverdue(now)),
    db
      .select(createSelection("return_missed", jobs.id, jobs.returnAt))
      .from(jobs)
      .where(isReturnOverdue(now)),
    db
      .select(
        createSelection(
          "payment_unconfirmed",
          payments.jobId,
          payments.createdAt,
        ),
      )
      .from(payments)
      .where(
        and(
          isPaymentPending,
          isNull(payments.confirmationUrl),
          isOlderThan(payments.createdAt, UNCONFIRMED_AFTER_MS),
        ),
      ),
    db
      .select(
        createSelection("charge_declined", jobs.id, jobs.chargeDeclinedAt),
      )
      .from(jobs)
      .where(and(eq(jobs.status, "done"), isNotNull(jobs.chargeDeclinedAt))),
    db
      .select(createSelection("unpaid", jobs.id, jobs.doneAt))
      .from(jobs)
      .where(
        and(eq(jobs.status, "done"), isOlderThan(jobs.doneAt, UNPAID_AFTER_MS)),
      ),
    db
      .select(
        createSelection(
          "review_reported",
          reviewReports.jobId,
          min(reviewReports.createdAt),
        ),
      )
      .from(reviewReports)
      .where(isNull(reviewReports.resolvedAt))
      .groupBy(reviewReports.jobId),
  ).as("attention_items");
}

export async function countAttentionJobs(
  db: Database,
  now: Date,
): Promise<number> {
  const items = selectAttentionItems(db, now);
  const rows = await db
    .select({ jobCount: countDistinct(items.jobId) })
    .from(items);
  return getFirstRow(rows).jobCount;
}

/** Ordered by each job's worst reason, then by how long that reason has applied. */
export async function listAttentionJobIds(
  db: Database,
  now: Date,
  { cursor, limit }: BoardQuery,
): Promise<Page<string>> {
  const items = selectAttentionItems(db, now);
  const worstItems = db
    .selectDistinctOn([items.jobId])
    .from(items)
    .orderBy(items.jobId, items.rank)
    .as("worst_items");
  const sortKey = sql`(${worstItems.rank}, ${worstItems.since}, ${worstItems.jobId})`;

  const rows = await db
    .select()
    .from(worstItems)
    .where(
      cursor?.position &&
        sql`${sortKey} > (${cursor.rank}, ${cursor.position.timestamp}, ${cursor.position.id})`,
    )
    .orderBy(sortKey)
    .limit(limit + 1);

  const page = createPage(rows, limit, (row) => ({
    timestamp: row.since,
    id: row.jobId,
  }));
  const lastRow = page.items.at(-1);
  return {
    items: page.items.map((row) => row.jobId),
    nextCursor:
      page.nextCursor && lastRow ? `${page.nextCursor}.${lastRow.rank}` : null,
  };
}

export async function addAttentionItems(
  db: Database,
  now: Date,
  jobViews: Job[],
): Promise<BoardJob[]> {
  const jobIds = jobViews.map((job) => job.id);
  const items = selectAttentionItems(db, now);
  const rows = await db
    .select()
    .from(items)
    .where(inArray(items.jobId, jobIds))
    .orderBy(items.rank);

  return jobViews.map((job) => ({
    ...job,
    attentionItems: rows.filter((row) => row.jobId === job.id),
  }));
}

export interface UnnotifiedJob {
  jobId: string;
  /** Worst first. */
  reasons: AttentionReason[];
}

/** The jobs with reasons that dispatchers have not been notified of, worst first. */
export function listUnnotifiedJobs(
  db: Database,
  now: Date,
  limit: number,
): Promise<UnnotifiedJob[]> {
  const items = selectAttentionItems(db, now);
  const notices = db
    .select()
    .from(attentionNotices)
    .where(
      and(
        eq(attentionNotices.jobId, sql`attention_items.job_id`),
        eq(attentionNotices.reason, sql`attention_items.reason`),
      ),
    );

  return db
    .select({
      jobId: items.jobId,
      reasons: sql<
        AttentionReason[]
      >`array_agg(${items.reason} order by ${items.rank})`,
    })
    .from(items)
    .where(notExists(notices))
    .groupBy(items.jobId)
    .orderBy(sql`min(${items.rank})`)
    .limit(limit);
}
