import type {
  NotificationRow,
  NotificationType,
} from "../../db/schema/notifications.ts";
import type { UserRow } from "../../db/schema/users.ts";
import { DELIVERY_POLICIES, type EmailPolicy } from "./notification-types.ts";

/** False when the recipient has turned off push and email for `type`. */
export function isTypeEnabled(
  type: NotificationType,
  recipient: UserRow,
): boolean {
  const { setting } = DELIVERY_POLICIES[type];
  return setting === null || recipient[setting];
}

/** Where to email a notification that push cannot deliver. Null unless it asks for an action and the recipient allows email. */
export function getFallbackAddress(
  { type, isActionRequired }: NotificationRow,
  recipient: UserRow,
): string | null {
  const { email } = DELIVERY_POLICIES[type];
  const isEmailed = email !== null && (isActionRequired || !email.requiresFlag);

  return isEmailed && recipient.notifyByEmail ? recipient.email : null;
}

export function getEmailPolicy(type: NotificationType): EmailPolicy {
  const { email } = DELIVERY_POLICIES[type];
  if (email === null) {
    throw new Error(`notification type ${type} has no email policy`);
  }

  return email;
}
