import type { NotificationRow } from "../../db/schema/notifications.ts";
import type { UserRole } from "../../db/schema/users.ts";
import { describeAlertTerms, type AlertJob } from "./alert-content.ts";
import { formatJobLabel } from "../jobs/job-label.ts";
import { DELIVERY_POLICIES } from "./notification-types.ts";

const LINE_BREAKS = /[\n\v\f\r\u0085\u2028\u2029]+/;

export interface EmailSource {
  notification: Pick<NotificationRow, "type" | "title" | "body">;
  job: AlertJob | null;
  /** The role of the user whose name or words the notification quotes. */
  sourceRole: UserRole | null;
}

interface EmailContent {
  subject: string;
  paragraphs: string[];
}

/** Marks every line, so that no part of `text` can pass for Rampside's own. */
export function quoteUserText(introduction: string, text: string): string {
  const lines = text.split(LINE_BREAKS).map((line) => `> ${line}`);
  return [introduction, ...lines].join("\n");
}

function createAlertEmail(job: AlertJob): EmailContent {
  const jobLabel = formatJobLabel(job);
  const operatorText =
    job.aircraftType === null
      ? job.problem
      : `${job.aircraftType}\n${job.problem}`;

  return {
    subject: jobLabel,
    paragraphs: [
      `${jobLabel} needs a mechanic.\n${describeAlertTerms(job)}`,
      quoteUserText(
        "The operator wrote this, and Rampside has not checked it:",
        operatorText,
      ),
    ],
  };
}

function createUpdateEmail({
  notification,
  job,
  sourceRole,
}: EmailSource): EmailContent {
  const { type, title, body } = notification;
  const heading = DELIVERY_POLICIES[type].emailHeading ?? "Rampside";
  const subject = job ? `${heading}: ${formatJobLabel(job)}` : heading;

  // A dispatcher speaks for Rampside.
  if (sourceRole === null || sourceRole === "dispatcher") {
    return { subject: job ? subject : title, paragraphs: [title, body] };
  }

  return {
    subject,
    paragraphs: [
      subject,
      quoteUserText(
        `This includes the ${sourceRole}'s own words, which Rampside has not checked:`,
        body,
      ),
    ],
  };
}

function createClosingParagraphs({ notification }: EmailSource): string[] {
  const explanation = DELIVERY_POLICIES[notification.type].isAlwaysEmailed
    ? "We email every dispatcher when a job needs attention."
    : "We emailed you because we could not send a notification to your phone.";

  return [
    "Open Rampside for the details.",
    `${explanation} You can turn these emails off in Profile, under Notification settings.`,
  ];
}

/** The subject holds only fixed text and validated fields. Free text appears in the body, as a quotation. */
export function createNotificationEmail(source: EmailSource): {
  subject: string;
  text: string;
} {
  const { subject, paragraphs } =
    source.notification.type === "job_alert" && source.job
      ? createAlertEmail(source.job)
      : createUpdateEmail(source);

  return {
    subject,
    text: [...paragraphs, ...createClosingParagraphs(source)].join("\n\n"),
  };
}
