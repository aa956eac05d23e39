import { and, count, eq, sql, type SQL } from "drizzle-orm";
import type { ServerContext } from "../../../context.ts";
import { getFirstRow, type Database } from "../../../db/database.ts";
import type { Page } from "../../../db/pagination.ts";
import type { Actor } from "../../../actor.ts";
import { isJobInProgress } from "../../../services/jobs/job-conditions.ts";
import { isJobPosted } from "../../../services/jobs/job-conditions.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import type { Job } from "../../jobs/job-schema.ts";
import {
  defineJobListQuery,
  fetchJobPage,
  selectJobPageIds,
} from "../../jobs/list-jobs.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import {
  addAttentionItems,
  countAttentionJobs,
  listAttentionJobIds,
} from "./attention.ts";
import type { Board, BoardQuery } from "./schemas.ts";

const isUnfilled = isJobPosted();

const groupQueries = {
  unfilled: defineJobListQuery("list_unfilled_jobs", [isUnfilled]),
  in_progress: defineJobListQuery("list_jobs_in_progress", [isJobInProgress]),
};

const tailNumberPlaceholder = sql.placeholder("tailNumber");
const hasTailNumberPart = sql`strpos(${jobs.tailNumber}, ${tailNumberPlaceholder}) > 0`;

const searchQuery = defineJobListQuery("search_jobs_by_tail_number", [
  sql`${jobs.id} = any(array(
    ${selectJobPageIds(eq(jobs.tailNumber, tailNumberPlaceholder))}
    union all ${selectJobPageIds(and(isUnfilled, hasTailNumberPart))}
    union all ${selectJobPageIds(and(isJobInProgress, hasTailNumberPart))}
  ))`,
]);

const jobsByIdQuery = defineJobListQuery("list_board_jobs_by_id", [
  sql`${jobs.id} = any(${sql.placeholder("jobIds")})`,
]);

async function listAttentionJobs(
  context: ServerContext,
  dispatcher: Actor,
  query: BoardQuery,
): Promise<Page<Job>> {
  const { items: jobIds, nextCursor } = await listAttentionJobIds(
    context.db,
    context.clock.now(),
    query,
  );
  const { items } = await fetchJobPage(context, dispatcher, jobsByIdQuery, {
    jobIds,
    limit: query.limit,
  });

  items.sort(
    (first, second) => jobIds.indexOf(first.id) - jobIds.indexOf(second.id),
  );
  return { items, nextCursor };
}

function listBoardJobs(
  context: ServerContext,
  dispatcher: Actor,
  query: BoardQuery,
): Promise<Page<Job>> {
  const { group, tailNumber, cursor, limit } = query;
  const parameters = { tailNumber, cursor: cursor?.position, limit };

  if (tailNumber) {
    return fetchJobPage(context, dispatcher, searchQuery, parameters);
  }

  return group === "attention"
    ? listAttentionJobs(context, dispatcher, query)
    : fetchJobPage(context, dispatcher, groupQueries[group], parameters);
}

async function countJobs(
  db: Database,
  now: Date,
  condition: SQL,
): Promise<number> {
  const rows = await db
    .select({ jobCount: count() })
    .from(jobs)
    .where(condition)
    .execute({ now });
  return getFirstRow(rows).jobCount;
}

export async function getBoard(
  context: ServerContext,
  dispatcher: Actor,
  query: BoardQuery,
): Promise<Board> {
  const { db, clock } = context;
  const now = clock.now();

  const [page, attention, unfilled, inProgress, toReview] = await Promise.all([
    listBoardJobs(context, dispatcher, query),
    countAttentionJobs(db, now),
    countJobs(db, now, isUnfilled),
    countJobs(db, now, isJobInProgress),
    db.$count(mechanicProfiles, eq(mechanicProfiles.isAwaitingReview, true)),
  ]);

  return {
    items: await addAttentionItems(db, now, page.items),
    nextCursor: page.nextCursor,
    counts: { attention, unfilled, inProgress, toReview },
  };
}
