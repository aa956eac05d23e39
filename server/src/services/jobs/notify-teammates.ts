import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import type { NotificationType } from "../../db/schema/notifications.ts";
import type { Transaction } from "../../db/transaction.ts";
import { formatJobLabel } from "../../domain/jobs/job-label.ts";
import { notifyOperator } from "./notify-participants.ts";
import { notifyUsers } from "../notifications/notify-users.ts";
import { getUser } from "../users/get-user.ts";

interface TeammateNotice {
  type: NotificationType;
  heading: string;
  /** Follows the actor's name: "approved the change". */
  action: string;
}

/** Tells the other members whom the notice concerns what `actor` did. */
export async function notifyTeammates(
  transaction: Transaction,
  actor: Pick<Actor, "id">,
  job: JobRow,
  { type, heading, action }: TeammateNotice,
): Promise<void> {
  const { displayName } = await getUser(transaction.db, actor.id);

  await notifyOperator(
    transaction,
    {
      type,
      jobId: job.id,
      sourceUserId: actor.id,
      title: `${heading}: ${formatJobLabel(job)}`,
      body: `${displayName} ${action}.`,
    },
    actor,
  );
}

export async function notifyOnSiteMember(
  transaction: Transaction,
  actor: Actor,
  job: Pick<JobRow, "id" | "onSiteUserId" | "tailNumber" | "airportCode">,
): Promise<void> {
  if (job.onSiteUserId !== actor.id) {
    await notifyUsers(transaction, [job.onSiteUserId], {
      type: "team_changed",
      jobId: job.id,
      title: `You meet the mechanic: ${formatJobLabel(job)}`,
      body: "You are named as the person at the aircraft, so the mechanic will call you.",
      isActionRequired: true,
    });
  }
}
