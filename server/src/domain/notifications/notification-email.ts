import type { JobRow } from "../../db/schema/jobs.ts";
import type { NotificationRow } from "../../db/schema/notifications.ts";
import type { UserRole } from "../../db/schema/users.ts";
import {
  quoteUserText,
  splitLines,
  type EmailContent,
} from "../../mail/email-content.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import { createAppPath, type AppScreen } from "../links/app-links.ts";
import { describeAlertTerms, type AlertJob } from "./alert-content.ts";
import { getEmailPolicy } from "./delivery-rules.ts";

const MAX_QUOTED_MESSAGE_COUNT = 10;

export interface EmailSource {
  notification: NotificationRow;
  job: JobRow | null;
  recipientRole: UserRole | null;
  /** The role of the user whose name or words the notification quotes. */
  sourceRole: UserRole | null;
}

export interface EmailedMessage {
  senderName: string;
  /** Null for a photo with no text. */
  text: string | null;
}

type EmailBody = Omit<EmailContent, "action" | "footer">;

function createAlertBody(job: AlertJob): EmailBody {
  const jobLabel = formatJobLabel(job);

  return {
    subject: jobLabel,
    heading: `${jobLabel} needs a mechanic.`,
    subheading: describeAlertTerms(job),
    blocks: [
      quoteUserText(
        "The operator wrote this, and Rampside has not checked it:",
        [job.aircraftType, job.problem].filter((text) => text !== null),
      ),
    ],
  };
}

/** "Work done: N123AB at KDEN" becomes a heading with the job's label under it. */
function splitTitle(
  title: string,
  job: JobRow | null,
): Pick<EmailBody, "heading" | "subheading"> {
  const jobLabel = job && formatJobLabel(job);
  if (jobLabel === null || !title.endsWith(jobLabel)) {
    return { heading: title };
  }

  return {
    heading: title.slice(0, -jobLabel.length).replace(/:? $/, ""),
    subheading: jobLabel,
  };
}

function createUpdateBody({
  notification,
  job,
  sourceRole,
}: EmailSource): EmailBody {
  const { type, title, body } = notification;
  const { subjectPrefix } = getEmailPolicy(type);
  const subject =
    job && subjectPrefix ? `${subjectPrefix}: ${formatJobLabel(job)}` : title;

  // A dispatcher speaks for Rampside.
  const blocks =
    sourceRole === null || sourceRole === "dispatcher"
      ? splitLines(body).map((paragraph) => ({ paragraph }))
      : [
          quoteUserText(
            `This includes the ${sourceRole}'s own words, which Rampside has not checked:`,
            [body],
          ),
        ];

  return { subject, ...splitTitle(title, job), blocks };
}

/** Names the sender before each run of their messages. */
function formatMessages(messages: EmailedMessage[]): string[] {
  return messages.map(({ senderName, text }, index) => {
    const content = text ?? "Sent a photo";
    return messages[index - 1]?.senderName === senderName
      ? content
      : `${senderName}: ${content}`;
  });
}

function createChatBody(job: JobRow, messages: EmailedMessage[]): EmailBody {
  const heading =
    messages.length === 1 ? "New message" : `${messages.length} new messages`;
  const quotedMessages = messages.slice(-MAX_QUOTED_MESSAGE_COUNT);
  const scope =
    quotedMessages.length < messages.length
      ? `The latest ${quotedMessages.length} from`
      : "From";

  return {
    subject: `${heading}: ${formatJobLabel(job)}`,
    heading,
    subheading: formatJobLabel(job),
    blocks: [
      quoteUserText(
        `${scope} the job's chat, which Rampside has not checked:`,
        formatMessages(quotedMessages),
      ),
    ],
  };
}

function getScreen({ notification, recipientRole }: EmailSource): AppScreen {
  const { screen } = getEmailPolicy(notification.type);
  const isOperator = recipientRole === "operator";

  if (screen === "payment" && !isOperator) {
    return "job";
  }

  return screen === "chat" && isOperator ? "operatorChat" : screen;
}

function completeEmail(body: EmailBody, source: EmailSource): EmailContent {
  const { type, jobId, mechanicId } = source.notification;
  const { action, timing } = getEmailPolicy(type);
  const explanation =
    timing === "always"
      ? "We email every dispatcher when a job needs attention."
      : "We emailed you because we could not send a notification to your phone.";

  return {
    ...body,
    action: {
      phrase: action,
      appPath: createAppPath(getScreen(source), { jobId, mechanicId }),
    },
    footer: `${explanation} You can turn these emails off in Profile, under Notification settings.`,
  };
}

/** The subject holds only fixed text and validated fields. Free text appears in the body, as a quotation. */
export function createNotificationEmail(source: EmailSource): EmailContent {
  const body =
    source.notification.type === "job_alert" && source.job
      ? createAlertBody(source.job)
      : createUpdateBody(source);

  return completeEmail(body, source);
}

/** `messages` are oldest first. */
export function createChatEmail(
  source: EmailSource & { job: JobRow },
  messages: EmailedMessage[],
): EmailContent {
  return completeEmail(createChatBody(source.job, messages), source);
}
