import { eq, sql, type SQL } from "drizzle-orm";
import type { Database } from "../../../db/database.ts";
import { changeRequests } from "../../../db/schema/change-requests.ts";
import { incidentReports } from "../../../db/schema/incident-reports.ts";
import { jobEvents } from "../../../db/schema/job-events.ts";
import { payments, refunds } from "../../../db/schema/payments.ts";
import { users } from "../../../db/schema/users.ts";
import { convertTenthsToHours } from "../../../domain/pricing/hours.ts";
import type { Job } from "../../jobs/job-schema.ts";
import type { JobHistoryEvent } from "./schemas.ts";

type EventRow = Awaited<ReturnType<typeof listEventRows>>[number];
type EventDetails = Omit<JobHistoryEvent, "occurredAt">;

function selectPayloadId(key: string): SQL {
  return sql`(${jobEvents.payload} ->> ${key})::uuid`;
}

/** Each event with its actor's name and the row that its payload refers to, oldest first. */
function listEventRows(db: Database, jobId: string) {
  return db
    .select({
      payload: jobEvents.payload,
      occurredAt: jobEvents.occurredAt,
      actorName: users.displayName,
      changeRequest: changeRequests,
      payment: payments,
      refund: refunds,
      report: incidentReports,
    })
    .from(jobEvents)
    .leftJoin(users, eq(users.id, jobEvents.actorId))
    .leftJoin(
      changeRequests,
      eq(changeRequests.id, selectPayloadId("changeRequestId")),
    )
    .leftJoin(payments, eq(payments.id, selectPayloadId("paymentId")))
    .leftJoin(refunds, eq(refunds.id, selectPayloadId("refundId")))
    .leftJoin(
      incidentReports,
      eq(incidentReports.id, selectPayloadId("incidentReportId")),
    )
    .where(eq(jobEvents.jobId, jobId))
    .orderBy(jobEvents.occurredAt, jobEvents.id);
}

/** A payment or a refund is one entry that shows its current state, so its other events return null. */
function describeEvent(
  { payload, changeRequest, payment, refund, report }: EventRow,
  job: Job,
): EventDetails | null {
  const { type } = payload;

  switch (type) {
    case "matched":
      return { type, actorName: job.mechanic?.displayName };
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
