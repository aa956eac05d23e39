import { and, eq, sql } from "drizzle-orm";
import type { ServerContext } from "../../context.ts";
import { definePreparedQuery, isAnyOfIds } from "../../db/prepared-query.ts";
import { sessions } from "../auth/tables.ts";
import { users } from "../users/tables.ts";
import { DELIVERY_POLICIES } from "./notification-types.ts";
import { isVisibleToRecipient } from "./queries.ts";
import type { OutgoingNotification } from "./send-push.ts";
import { notifications } from "./tables.ts";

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

const deliveriesQuery = definePreparedQuery((db) =>
  db
    .select({
      notification: {
        id: notifications.id,
        type: notifications.type,
        jobId: notifications.jobId,
        title: notifications.title,
        body: notifications.body,
      },
      user: {
        email: users.email,
        notifyJobUpdates: users.notifyJobUpdates,
        notifyMessages: users.notifyMessages,
        notifyMoney: users.notifyMoney,
        notifyByEmail: users.notifyByEmail,
      },
      pushTargets: sql<PushTarget[]>`to_json(array(
        select json_build_object('sessionId', ${sessions.id}, 'pushToken', ${sessions.pushToken})
        from ${sessions}
        where ${sessions.userId} = ${users.id}
          and ${sessions.pushToken} is not null
          and ${sessions.expiresAt} > ${sql.placeholder("now")}
      ))`,
    })
    .from(notifications)
    .innerJoin(users, eq(users.id, notifications.userId))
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
  const rows = await deliveriesQuery(db).execute({
    notificationIds,
    now: clock.now(),
  });

  return rows.flatMap(({ notification, user, pushTargets }) => {
    const { setting, isUrgent } = DELIVERY_POLICIES[notification.type];
    if (setting !== null && !user[setting]) {
      return [];
    }

    const emailAddress = isUrgent && user.notifyByEmail ? user.email : null;
    return [{ notification, pushTargets, emailAddress }];
  });
}
