import { eq } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { ServerContext } from "../../context.ts";
import type { Database } from "../../db/database.ts";
import type { ConversationKey } from "../../db/schema/messages.ts";
import { notifications } from "../../db/schema/notifications.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { users } from "../../db/schema/users.ts";
import { isChatWritable } from "../../domain/jobs/chat-window.ts";
import type { JobState } from "../../domain/jobs/job-state.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import {
  createChatEmail,
  createNotificationEmail,
  type EmailSource,
} from "../../domain/notifications/notification-email.ts";
import type { EmailContent } from "../../mail/email-content.ts";
import { QUEUED_EMAIL_TIMEOUT_MS } from "../../mail/mailer.ts";
import { renderEmail } from "../../mail/render-email.ts";
import { checkEligibility } from "../../services/jobs/check-eligibility.ts";
import { getJobState } from "../../services/jobs/get-job-state.ts";
import type { TaskPayloads } from "../../services/tasks/task-payloads.ts";
import { findDeliveries } from "./find-deliveries.ts";
import {
  getConversationReader,
  listUnemailedMessages,
  markMessagesEmailed,
  type ConversationReader,
} from "./unemailed-messages.ts";

const sourceUsers = alias(users, "source_users");

async function findEmailSource(
  db: Database,
  notificationId: string,
): Promise<EmailSource | undefined> {
  const [source] = await db
    .select({
      notification: notifications,
      job: jobs,
      recipientRole: users.role,
      sourceRole: sourceUsers.role,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
    .leftJoin(jobs, eq(jobs.id, notifications.jobId))
    .leftJoin(sourceUsers, eq(sourceUsers.id, notifications.sourceUserId))
    .where(eq(notifications.id, notificationId));

  return source;
}

/** A question's thread closes when the job is no longer posted, or its mechanic is blocked or otherwise ineligible. */
async function checkConversationOpen(
  { db, clock }: ServerContext,
  job: JobState,
  { mechanicId }: ConversationKey,
): Promise<boolean> {
  const now = clock.now();

  return mechanicId === job.mechanicId
    ? isChatWritable(job, job.hasDeletedParty, now)
    : getEffectiveStatus(job, now) === "posted" &&
        checkEligibility(db, job.id, mechanicId);
}

function sendContent(
  { mailer, config }: ServerContext,
  to: string,
  content: EmailContent,
): Promise<void> {
  return mailer.sendEmail(
    renderEmail(to, content, config.publicUrl),
    QUEUED_EMAIL_TIMEOUT_MS,
  );
}

/** Marks the messages after the send, so a crash between the two repeats an email and never loses one. */
async function sendChatEmail(
  context: ServerContext,
  to: string,
  source: EmailSource,
  reader: ConversationReader,
): Promise<void> {
  const { db } = context;
  const job = await getJobState(db, reader.jobId);
  const messages = await listUnemailedMessages(db, reader);
  const lastMessage = messages.at(-1);
  if (!lastMessage || !(await checkConversationOpen(context, job, reader))) {
    return;
  }

  await sendContent(context, to, createChatEmail({ ...source, job }, messages));
  await markMessagesEmailed(db, reader, lastMessage.sequence);
}

export async function sendNotificationEmail(
  context: ServerContext,
  { notificationId }: TaskPayloads["send_notification_email"],
): Promise<void> {
  const [delivery] = await findDeliveries(context, [notificationId]);
  const to = delivery?.emailAddress;
  const source = to && (await findEmailSource(context.db, notificationId));
  if (!to || !source) {
    return;
  }

  const reader = getConversationReader(source.notification);
  await (reader
    ? sendChatEmail(context, to, source, reader)
    : sendContent(context, to, createNotificationEmail(source)));
}
