import type { TeamRole } from "../../actor.ts";
import type { AccountMemberRow } from "../../db/schema/accounts.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import {
  notificationType,
  type NotificationType,
} from "../../db/schema/notifications.ts";
import { hasPermission } from "../accounts/team-permissions.ts";
import { DELIVERY_POLICIES } from "./notification-types.ts";

function isMoneyNotice(type: NotificationType): boolean {
  return DELIVERY_POLICIES[type].setting === "notifyMoney";
}

/** The types that a member with `teamRole` never gets. */
export function listForbiddenNoticeTypes(
  teamRole: TeamRole,
): NotificationType[] {
  return notificationType.enumValues.filter(
    (type) =>
      (isMoneyNotice(type) && !hasPermission({ teamRole }, "pay")) ||
      (type === "message" && !hasPermission({ teamRole }, "chat")),
  );
}

/**
 * Money notices go to the members who may pay. Job notices go to the managers, the poster and
 * the person at the aircraft.
 */
export function isNoticeRecipient(
  member: Pick<AccountMemberRow, "userId" | "teamRole">,
  job: Pick<JobRow, "postedById" | "onSiteUserId">,
  type: NotificationType,
): boolean {
  if (isMoneyNotice(type)) {
    return hasPermission(member, "pay");
  }

  return (
    member.teamRole === "manager" ||
    member.userId === job.postedById ||
    member.userId === job.onSiteUserId
  );
}
