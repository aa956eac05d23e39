import { and, eq, sql } from "drizzle-orm";
import type { Actor } from "../../../actor.ts";
import type { ServerContext } from "../../../context.ts";
import type { Page } from "../../../db/pagination.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import { mechanicProfiles } from "../../../db/schema/mechanics.ts";
import { createTailNumberKey } from "../../../db/tail-number-key.ts";
import {
  isJobInProgress,
  isJobPosted,
} from "../../../services/jobs/job-conditions.ts";
import {
  defineJobListQuery,
  fetchJobPage,
  selectJobPageIds,
} from "../../jobs/fetch-job-page.ts";
import type { Job } from "../../jobs/job-schema.ts";
import {
  addAttentionItems,
  countAttentionJobs,
  listAttentionJobIds,
} from "./attention.ts";
import type { Board, BoardQuery } from "./schemas.ts";

const groupQueries = {
  // The planner underestimates the posted jobs, and would join them all before it applies the limit.
  unfilled: defineJobListQuery(
    "list_unfilled_jobs",
    (placeholder) =>
      sql`${jobs.id} = any(array${selectJobPageIds(isJobPosted(placeholder("now")))})`,
  ),
  in_progress: defineJobListQuery(
    "list_jobs_in_progress",
    () => isJobInProgress,
  ),
};

const searchQuery = defineJobListQuery<{ tailNumber: string }>(
  "search_jobs_by_tail_number",
  (placeholder) => {
    const jobKey = createTailNumberKey(jobs.tailNumber);
    const searchKey = createTailNumberKey(placeholder("tailNumber"));
    const hasTailNumberPart = sql`strpos(${jobKey}, ${searchKey}) > 0`;

    return sql`${jobs.id} = any(array(
    ${selectJobPageIds(eq(jobKey, searchKey))}
    union all ${selectJobPageIds(and(isJobPosted(placeholder("now")), hasTailNumberPart))}
    union all ${selectJobPageIds(and(isJobInProgress, hasTailNumberPart))}
  ))`;
  },
);

const jobsByIdQuery = defineJobListQuery<{ jobIds: string[] }>(
  "list_board_jobs_by_id",
  (placeholder) => sql`${jobs.id} = any(${placeholder("jobIds")})`,
);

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
  const { items } = await fetchJobPage(
    context,
    dispatcher,
    jobsByIdQuery,
    { limit: query.limit },
    { jobIds },
  );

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
  const pageQuery = { cursor: cursor?.position, limit };

  if (tailNumber) {
    return fetchJobPage(context, dispatcher, searchQuery, pageQuery, {
      tailNumber,
    });
  }

  return group === "attention"
    ? listAttentionJobs(context, dispatcher, query)
    : fetchJobPage(context, dispatcher, groupQueries[group], pageQuery, {});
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
    db.$count(jobs, isJobPosted(now)),
    db.$count(jobs, isJobInProgress),
    db.$count(mechanicProfiles, eq(mechanicProfiles.isAwaitingReview, true)),
  ]);

  return {
    items: await addAttentionItems(db, now, page.items),
    nextCursor: page.nextCursor,
    counts: { attention, unfilled, inProgress, toReview },
  };
}
