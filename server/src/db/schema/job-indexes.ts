import { sql } from "drizzle-orm";
import {
  index,
  uniqueIndex,
  type ExtraConfigColumn,
  type IndexBuilder,
} from "drizzle-orm/pg-core";
import { createTailNumberKey } from "../tail-number-key.ts";

type IndexedColumnName =
  | "aircraftKey"
  | "airportLat"
  | "alertedMechanicCount"
  | "clientId"
  | "createdAt"
  | "doneAt"
  | "etaAt"
  | "expiresAt"
  | "id"
  | "logbookPhotoKey"
  | "mechanicId"
  | "operatorId"
  | "photoKeys"
  | "previousJobId"
  | "returnAt"
  | "status"
  | "tailNumber"
  | "urgency";

/** The indexes of `jobs`. */
export function createJobIndexes(
  table: Record<IndexedColumnName, ExtraConfigColumn>,
): IndexBuilder[] {
  return [
    uniqueIndex("jobs_client_id_key").on(table.operatorId, table.clientId),
    uniqueIndex("jobs_previous_job_key")
      .on(table.previousJobId)
      .where(sql`${table.previousJobId} is not null`),
    index("jobs_operator_index").on(
      table.operatorId,
      table.createdAt,
      table.id,
    ),
    index("jobs_operator_active_index")
      .on(table.operatorId, table.createdAt, table.id)
      .where(
        sql`${table.status} in ('posted', 'matched', 'en_route', 'working', 'done')`,
      ),
    index("jobs_mechanic_index")
      .on(table.mechanicId, table.createdAt, table.id)
      .where(sql`${table.mechanicId} is not null`),
    index("jobs_mechanic_active_index")
      .on(table.mechanicId, table.createdAt, table.id)
      .where(
        sql`${table.mechanicId} is not null and ${table.status} in ('posted', 'matched', 'en_route', 'working', 'done')`,
      ),
    index("jobs_aircraft_index").on(
      table.operatorId,
      table.aircraftKey,
      table.createdAt,
      table.id,
    ),
    index("jobs_tail_number_index").on(
      createTailNumberKey(table.tailNumber),
      table.createdAt,
      table.id,
    ),
    // Trailing columns let the nearby list and the Board filter active jobs without reading the table.
    index("jobs_in_progress_index")
      .on(table.createdAt, table.id, table.tailNumber)
      .where(
        sql`${table.status} in ('matched', 'en_route', 'working', 'done')`,
      ),
    index("jobs_arrival_index")
      .on(table.etaAt)
      .where(
        sql`${table.status} in ('matched', 'en_route') and ${table.etaAt} is not null`,
      ),
    index("jobs_return_index")
      .on(table.returnAt)
      .where(
        sql`${table.status} = 'working' and ${table.returnAt} is not null`,
      ),
    index("jobs_logbook_photo_index")
      .on(table.logbookPhotoKey)
      .where(sql`${table.logbookPhotoKey} is not null`),
    index("jobs_posted_aog_index")
      .on(
        table.alertedMechanicCount,
        table.createdAt,
        table.expiresAt,
        table.id,
      )
      .where(sql`${table.status} = 'posted' and ${table.urgency} = 'aog_now'`),
    index("jobs_posted_index")
      .on(
        table.createdAt,
        table.id,
        table.airportLat,
        table.expiresAt,
        table.tailNumber,
      )
      .where(sql`${table.status} = 'posted'`),
    index("jobs_operator_paid_index")
      .on(table.operatorId)
      .where(sql`${table.status} = 'paid'`),
    index("jobs_unpaid_index")
      .on(table.doneAt)
      .where(sql`${table.status} = 'done'`),
    index("jobs_photo_keys_index")
      .using("gin", table.photoKeys)
      .where(sql`${table.photoKeys} <> '{}'`),
  ];
}
