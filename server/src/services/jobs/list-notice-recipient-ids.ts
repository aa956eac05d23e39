import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import {
  definePreparedQuery,
  type PlaceholderFactory,
} from "../../db/prepared-query.ts";
import { accountMembers } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";
import { isNoticeRecipient } from "../../domain/notifications/notice-audience.ts";

const jobMembersQuery = definePreparedQuery(
  (db, placeholder: PlaceholderFactory<{ jobId: string }>) =>
    db
      .select({
        member: {
          userId: accountMembers.userId,
          teamRole: accountMembers.teamRole,
        },
        job: { postedById: jobs.postedById, onSiteUserId: jobs.onSiteUserId },
      })
      .from(jobs)
      .innerJoin(accountMembers, eq(accountMembers.accountId, jobs.operatorId))
      .where(eq(jobs.id, placeholder("jobId")))
      .prepare("list_job_members"),
);

/** The members of the job's account who get a notification of `type`. */
export async function listNoticeRecipientIds(
  db: Database,
  jobId: string,
  type: NotificationType,
): Promise<string[]> {
  const rows = await jobMembersQuery(db).execute({ jobId });

  return rows
    .filter(({ member, job }) => isNoticeRecipient(member, job, type))
    .map(({ member }) => member.userId);
}
