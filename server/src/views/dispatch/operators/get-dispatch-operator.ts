import { and, desc, eq, or } from "drizzle-orm";
import type { ServerContext } from "../../../context.ts";
import { operatorAccounts } from "../../../db/schema/accounts.ts";
import { jobs } from "../../../db/schema/jobs.ts";
import { users } from "../../../db/schema/users.ts";
import { createNotFoundError } from "../../../errors.ts";
import {
  hasActiveStatus,
  isJobInProgress,
  isJobPosted,
} from "../../../services/jobs/job-conditions.ts";
import { listOperatorDecisions } from "../../audit/list-audit-events.ts";
import { isPrimaryMember, operatorSelection } from "./list-operators.ts";
import type { DispatchOperator } from "./schemas.ts";

export async function getDispatchOperator(
  { db, clock }: ServerContext,
  accountId: string,
): Promise<DispatchOperator> {
  const [operator] = await db
    .select(operatorSelection)
    .from(operatorAccounts)
    .innerJoin(users, isPrimaryMember)
    .where(eq(operatorAccounts.id, accountId));
  if (!operator) {
    throw createNotFoundError("Operator");
  }

  const isAccountJob = eq(jobs.operatorId, accountId);
  const activeJobs = await db
    .select()
    .from(jobs)
    .where(
      and(
        isAccountJob,
        hasActiveStatus,
        or(isJobInProgress, isJobPosted(clock.now())),
      ),
    )
    .orderBy(desc(jobs.createdAt));

  return {
    ...operator,
    activeJobs,
    paidJobCount: await db.$count(
      jobs,
      and(isAccountJob, eq(jobs.status, "paid")),
    ),
    decisions: await listOperatorDecisions(db, accountId),
  };
}
