import type { Database } from "../../db/database.ts";
import { definePreparedQuery } from "../../db/prepared-query.ts";
import {
  createDeliveries,
  deliverySelection,
  type Delivery,
} from "../../services/notifications/find-deliveries.ts";
import {
  createNotificationsInsert,
  getInsertParameters,
} from "../../services/notifications/queries.ts";
import type { NotificationEvent } from "../../domain/notifications/schemas.ts";

const storeAlertsQuery = definePreparedQuery((db) =>
  createNotificationsInsert(db)
    .onConflictDoNothing()
    .returning(deliverySelection)
    .prepare("store_alerts"),
);

/** Skips each mechanic who already has the alert of this round. Returns the deliveries of the others. */
export async function storeAlerts(
  db: Database,
  mechanicIds: string[],
  content: NotificationEvent,
  now: Date,
): Promise<Delivery[]> {
  const rows = await storeAlertsQuery(db).execute(
    getInsertParameters(mechanicIds, content, now),
  );

  return createDeliveries(rows);
}
