import type { NotificationType } from "../../db/schema/notifications.ts";

export interface NotificationContent {
  type: NotificationType;
  jobId: string | null;
  title: string;
  body: string;
  /**
   * Required when `title` or `body` quotes another user's name or words. An email then shows the text
   * as theirs, and deleting their account deletes it.
   */
  sourceUserId?: string;
  /** Set on job alerts only. */
  alertRound?: number;
  /** On a message, it identifies the conversation together with `jobId`. On an application, the applicant. */
  mechanicId?: string;
  /** Set it on a notification that asks for an action, if its type's email policy has `requiresFlag`. */
  isActionRequired?: boolean;
}
