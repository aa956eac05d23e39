import { and, eq, sql } from "drizzle-orm";
import type { SelectResultFields } from "drizzle-orm/query-builders/select.types";
import type { ServerContext } from "../../context.ts";
import { packColumns, packRelatedColumns } from "../../db/packed-columns.ts";
import { definePreparedQuery, isAnyOfIds } from "../../db/prepared-query.ts";
import { sessions } from "../../db/schema/auth.ts";
import { users } from "../../db/schema/users.ts";
import { DELIVERY_POLICIES } from "../../domain/notifications/notification-types.ts";
import { isVisibleToRecipient } from "./queries.ts";
import type { OutgoingNotification } from "./send-push.ts";
import { notifications } from "../../db/schema/notifications.ts";

interface PushTarget {
  sessionId: string;
  pushToken: string;
}

/** A notification and the channels through which it may be sent now. */
export interface Delivery {
  notification: OutgoingNotification;
  pushTargets: PushTarget[];
  /** Null unless the notification is urgent and the user allows email. */
  emailAddress: string | null;
}

const pushTargets = sql<PushTarget[]>`array(
  select json_build_object('sessionId', ${sessions.id}, 'pushToken', ${sessions.pushToken})
  from ${sessions}
  where ${sessions.userId} = ${users.id}
    and ${sessions.pushToken} is not null
    and ${sessions.expiresAt} > ${sql.placeholder("now")}
)`;

/** What `createDeliveries` needs from a row of `notifications`. Execute its statement with `now`. */
export const deliverySelection = {
  notification: packColumns({
    id: notifications.id,
    type: notifications.type,
    jobId: notifications.jobId,
    title: notifications.title,
    body: notifications.body,
  }),
  recipient: packRelatedColumns(users, eq(users.id, notifications.userId), {
    email: users.email,
    notifyJobUpdates: users.notifyJobUpdates,
    notifyMessages: users.notifyMessages,
    notifyMoney: users.notifyMoney,
    notifyByEmail: users.notifyByEmail,
    pushTargets,
  }),
};

/** Omits a notification whose setting is off. */
export function createDeliveries(
  rows: SelectResultFields<typeof deliverySelection>[],
): Delivery[] {
  return rows.flatMap(({ notification, recipient }) => {
    const { setting, isUrgent } = DELIVERY_POLICIES[notification.type];
    if (setting !== null && !recipient[setting]) {
      return [];
    }

    const emailAddress =
      isUrgent && recipient.notifyByEmail ? recipient.email : null;
    return [{ notification, pushTargets: recipient.pushTargets, emailAddress }];
  });
}

const deliveriesQuery = definePreparedQuery((db) =>
  db
    .select(deliverySelection)
    .from(notifications)
    .where(
      and(
        isAnyOfIds(notifications.id, "notificationIds"),
        isVisibleToRecipient,
      ),
    )
    .prepare("find_deliveries"),
);

/** Omits a notification that was deleted, that its user cannot see, or whose setting is off. */
export async function findDeliveries(
  { db, clock }: ServerContext,
  notificationIds: string[],
): Promise<Delivery[]> {
  return createDeliveries(
    await deliveriesQuery(db).execute({ notificationIds, now: clock.now() }),
  );
}
