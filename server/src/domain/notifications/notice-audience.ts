import type { AccountMemberRow } from "../../db/schema/accounts.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";
import { hasPermission } from "../accounts/team-permissions.ts";
import { DELIVERY_POLICIES } from "./notification-types.ts";

/**
 * Money notices go to the members who may pay. Job notices go to the managers, the poster and
 * the person at the aircraft.
 */
export function isNoticeRecipient(
  member: Pick<AccountMemberRow, "userId" | "teamRole">,
  job: Pick<JobRow, "postedById" | "onSiteUserId">,
  type: NotificationType,
): boolean {
  if (DELIVERY_POLICIES[type].setting === "notifyMoney") {
    return hasPermission(member, "pay");
  }

  return (
    member.teamRole === "manager" ||
    member.userId === job.postedById ||
    member.userId === job.onSiteUserId
  );
}
