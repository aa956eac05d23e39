import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import {
  createNotificationsInsert,
  getInsertParameters,
} from "../notifications/queries.ts";
import type { NotificationEvent } from "../notifications/schemas.ts";
import { notifications } from "../notifications/tables.ts";

const storeAlertsQuery = definePreparedQuery((db) =>
  createNotificationsInsert(db)
    .onConflictDoNothing()
    .returning({ id: notifications.id })
    .prepare("store_alerts"),
);

/** Skips each mechanic who already has the alert of this round. Returns the ids of the new notifications. */
export async function storeAlerts(
  db: Database,
  mechanicIds: string[],
  content: NotificationEvent,
  now: Date,
): Promise<string[]> {
  const rows = await storeAlertsQuery(db).execute(
    getInsertParameters(mechanicIds, content, now),
  );

  return rows.map((row) => row.id);
}
