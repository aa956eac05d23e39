import { eq, lte } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { teamInvitations } from "../../db/schema/accounts.ts";
import { createInvitationEmail } from "../../domain/accounts/invitation-email.ts";
import { QUEUED_EMAIL_TIMEOUT_MS } from "../../mail/mailer.ts";
import { renderEmail } from "../../mail/render-email.ts";
import {
  definePeriodicTask,
  defineTask,
  EVERY_HOUR,
} from "../../services/tasks/define-task.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { listOpenInvitations } from "../../services/teams/list-open-invitations.ts";

async function sendInvitationEmail(
  { db, clock, config, mailer }: ServerContext,
  { invitationId }: TaskPayloads["send_invitation_email"],
): Promise<void> {
  const [invitation] = await listOpenInvitations(
    db,
    eq(teamInvitations.id, invitationId),
    clock.now(),
  );

  if (invitation) {
    await mailer.sendEmail(
      renderEmail(
        invitation.email,
        createInvitationEmail(invitation),
        config.publicUrl,
      ),
      QUEUED_EMAIL_TIMEOUT_MS,
    );
  }
}

async function purgeExpiredInvitations({
  db,
  clock,
}: ServerContext): Promise<void> {
  await db
    .delete(teamInvitations)
    .where(lte(teamInvitations.expiresAt, clock.now()));
}

export const accountTasks = [
  defineTask("send_invitation_email", sendInvitationEmail, { lane: "email" }),
  definePeriodicTask(
    "purge_expired_invitations",
    EVERY_HOUR,
    purgeExpiredInvitations,
  ),
];
