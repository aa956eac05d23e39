import { bigint, index, jsonb, pgTable, uuid } from "drizzle-orm/pg-core";
import { createTimestampColumn } from "../columns.ts";
import { jobs, type EditableJobField } from "./jobs.ts";
import { users } from "./users.ts";

/**
 * A payload refers to the row that holds a party's text, so account deletion has no copy to erase.
 * A `dispatcherReason` is for dispatchers only.
 */
export type JobEventPayload =
  | { type: "posted" }
  | { type: "edited"; fields: EditableJobField[] }
  | { type: "contact_changed" }
  | { type: "alerted_again" }
  | { type: "mechanic_invited"; mechanicId: string }
  | { type: "matched" }
  | { type: "arrival_changed"; etaAt: string }
  | { type: "mechanic_unavailable" }
  | { type: "mechanic_reinstated" }
  | { type: "replaced" }
  | { type: "en_route" }
  | { type: "working" }
  | { type: "paused"; returnAt: string }
  | { type: "return_changed"; returnAt: string }
  | { type: "resumed" }
  | { type: "logbook_photo_added" }
  | { type: "done"; dispatcherReason?: string }
  | { type: "cancelled" }
  | { type: "expired" }
  | { type: "change_requested"; changeRequestId: string }
  | { type: "change_approved"; changeRequestId: string }
  | { type: "change_declined"; changeRequestId: string }
  | { type: "change_withdrawn"; changeRequestId: string }
  | { type: "change_lapsed"; changeRequestId: string }
  | { type: "payment_started"; paymentId: string }
  | { type: "payment_failed"; paymentId: string }
  | { type: "paid"; paymentId: string }
  | { type: "refund_requested"; refundId: string; dispatcherReason: string }
  | { type: "refund_failed"; refundId: string }
  | { type: "refunded"; refundId: string }
  | { type: "incident_reported"; incidentReportId: string }
  | { type: "incident_resolved"; incidentReportId: string };

/** Append-only. */
export const jobEvents = pgTable(
  "job_events",
  {
    /** Orders the events that have the same `occurredAt`. */
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    /** Null for a step that the server or the payment processor took. */
    actorId: uuid().references(() => users.id),
    payload: jsonb().$type<JobEventPayload>().notNull(),
    occurredAt: createTimestampColumn().notNull(),
  },
  (table) => [
    index("job_events_job_index").on(table.jobId, table.occurredAt, table.id),
  ],
);
