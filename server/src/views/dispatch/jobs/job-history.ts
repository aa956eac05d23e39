import type { Database } from "../../../db/database.ts";
import { formatAirportTime } from "../../../domain/airports/airport-time.ts";
import { convertTenthsToHours } from "../../../domain/pricing/hours.ts";
import {
  listEventRows,
  type EventRow,
} from "../../job-events/list-event-rows.ts";
import type { Job } from "../../jobs/job-schema.ts";
import type { JobHistoryEvent } from "./schemas.ts";

type EventDetails = Omit<JobHistoryEvent, "occurredAt">;

/** A payment or a refund is one entry that shows its current state, so its other events return null. */
function describeEvent(
  {
    payload,
    invitedMechanicName,
    changeRequest,
    payment,
    refund,
    report,
  }: EventRow,
  job: Job,
): EventDetails | null {
  const { type } = payload;

  switch (type) {
    case "mechanic_invited":
      return { type, note: invitedMechanicName };
    case "matched":
      return { type, actorName: job.mechanic?.displayName };
    case "arrival_changed":
      return {
        type,
        note: formatAirportTime(
          new Date(payload.etaAt),
          job.airport,
          "dayTime",
        ),
      };
    case "paused":
    case "return_changed":
      return {
        type,
        note: `Back ${formatAirportTime(new Date(payload.returnAt), job.airport, "dayTime")}`,
      };
    case "done":
      return { type, note: payload.dispatcherReason };
    case "cancelled":
      return { type, note: job.cancelReason };
    case "change_requested":
      return (
        changeRequest && {
          type,
          note: changeRequest.reason,
          addHours: convertTenthsToHours(changeRequest.addHoursTenths),
          addCalloutCents: changeRequest.addCalloutCents,
          amountCents: changeRequest.addPartsCents,
        }
      );
    case "payment_started":
      return payment?.status === "pending"
        ? { type: "payment_pending", amountCents: payment.totalCents }
        : null;
    case "payment_failed":
    case "paid":
      return { type, amountCents: payment?.totalCents };
    case "refund_requested":
      return {
        type: "refund",
        note: payload.dispatcherReason,
        amountCents: refund?.amountCents,
        refundStatus: refund?.status,
      };
    case "refund_failed":
    case "refunded":
      return null;
    case "incident_reported":
      return { type, note: report?.description };
    case "incident_resolved":
      return { type, note: report?.resolutionNote };
    default:
      return { type };
  }
}

export async function getJobHistory(
  db: Database,
  job: Job,
): Promise<JobHistoryEvent[]> {
  const rows = await listEventRows(db, job.id);
  const history = rows.flatMap((row): JobHistoryEvent[] => {
    const details = describeEvent(row, job);
    return details
      ? [{ occurredAt: row.occurredAt, actorName: row.actorName, ...details }]
      : [];
  });

  // A job reads as expired from `expiresAt`, and the periodic task records the event up to a minute later.
  const isExpiryUnrecorded =
    job.status === "expired" &&
    !history.some((event) => event.type === "expired");
  return isExpiryUnrecorded
    ? [...history, { type: "expired", occurredAt: job.expiresAt }]
    : history;
}
