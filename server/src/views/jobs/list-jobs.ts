import {
  and,
  eq,
  gt,
  not,
  or,
  sql,
  type Placeholder,
  type SQL,
} from "drizzle-orm";
import { z } from "zod";
import { getAccountId, type Actor } from "../../actor.ts";
import type { ServerContext } from "../../context.ts";
import { pageQuerySchema, type Page } from "../../db/pagination.ts";
import { jobs } from "../../db/schema/jobs.ts";
import {
  hasActiveStatus,
  isJobSuperseded,
} from "../../services/jobs/job-conditions.ts";
import { hasJobAccess } from "../../services/mechanic-access/has-job-access.ts";
import { defineJobListQuery, fetchJobPage } from "./fetch-job-page.ts";
import type { Job } from "./job-schema.ts";

export const jobListQuerySchema = pageQuerySchema.extend({
  group: z.enum(["active", "past"]).default("active"),
});

export type JobListQuery = z.output<typeof jobListQuerySchema>;

type AccountFilter = { accountId: string };

function isInGroup(group: JobListQuery["group"], now: Placeholder): SQL {
  const isActive = sql`(${hasActiveStatus} and (${jobs.status} <> 'posted' or ${gt(jobs.expiresAt, now)}))`;
  return group === "active" ? isActive : not(isActive);
}

function defineOperatorQuery(group: JobListQuery["group"]) {
  return defineJobListQuery<AccountFilter>(
    `list_${group}_operator_jobs`,
    (placeholder) =>
      and(
        eq(jobs.operatorId, placeholder("accountId")),
        not(isJobSuperseded),
        isInGroup(group, placeholder("now")),
      ),
  );
}

function defineMechanicQuery(group: JobListQuery["group"]) {
  return defineJobListQuery(`list_${group}_mechanic_jobs`, (placeholder) =>
    and(
      eq(jobs.mechanicId, placeholder("viewerId")),
      // A mechanic who has lost job access keeps their paid jobs, for the summaries.
      or(eq(jobs.status, "paid"), hasJobAccess(placeholder("viewerId"))),
      isInGroup(group, placeholder("now")),
    ),
  );
}

const operatorQueries = {
  active: defineOperatorQuery("active"),
  past: defineOperatorQuery("past"),
};
const mechanicQueries = {
  active: defineMechanicQuery("active"),
  past: defineMechanicQuery("past"),
};

export function listOwnJobs(
  context: ServerContext,
  viewer: Actor,
  listQuery: JobListQuery,
): Promise<Page<Job>> {
  const { group } = listQuery;

  return viewer.role === "operator"
    ? fetchJobPage(context, viewer, operatorQueries[group], listQuery, {
        accountId: getAccountId(viewer),
      })
    : fetchJobPage(context, viewer, mechanicQueries[group], listQuery, {});
}
