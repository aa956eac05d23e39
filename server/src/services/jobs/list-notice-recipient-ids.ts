import { eq } from "drizzle-orm";
import type { Database } from "../../db/database.ts";
import { accountMembers } from "../../db/schema/accounts.ts";
import { jobs } from "../../db/schema/jobs.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";
import { isNoticeRecipient } from "../../domain/notifications/notice-audience.ts";

/** The members of the job's account who get a notification of `type`. */
export async function listNoticeRecipientIds(
  db: Database,
  jobId: string,
  type: NotificationType,
): Promise<string[]> {
  const rows = await db
    .select({
      member: accountMembers,
      job: { postedById: jobs.postedById, onSiteUserId: jobs.onSiteUserId },
    })
    .from(jobs)
    .innerJoin(accountMembers, eq(accountMembers.accountId, jobs.operatorId))
    .where(eq(jobs.id, jobId));

  return rows
    .filter(({ member, job }) => isNoticeRecipient(member, job, type))
    .map(({ member }) => member.userId);
}
