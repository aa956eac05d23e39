import { eq } from "drizzle-orm";
import type { Database } from "../../../db/database.ts";
import { listJobAuditEvents } from "../../audit/list-audit-events.ts";
import type { AuditEvent } from "../../audit/schemas.ts";
import type { AuditAction } from "../../../db/schema/audit.ts";
import {
  changeRequests,
  type ChangeRequestRow,
} from "../../../db/schema/change-requests.ts";
import type { IncidentReport } from "../../incident-reports/schemas.ts";
import type { Job } from "../../jobs/job-schema.ts";
import {
  payments,
  type PaymentRow,
  type RefundRow,
} from "../../../db/schema/payments.ts";
import { convertTenthsToHours } from "../../../domain/pricing/hours.ts";
import type { JobHistoryEvent } from "./schemas.ts";

/** `occurredAt` is null for a step that has not happened. */
type CandidateEvent = Omit<JobHistoryEvent, "occurredAt"> & {
  occurredAt: Date | null;
};

const EVENT_TYPES_BY_AUDIT_ACTION: Partial<
  Record<AuditAction, JobHistoryEvent["type"]>
> = {
  alert_again: "alerted_again",
  complete_job: "done",
  close_job: "cancelled",
  refund: "refund",
  resolve_incident_report: "incident_resolved",
};

function createStatusEvents(job: Job): CandidateEvent[] {
  const mechanicName = job.mechanic?.displayName;
  const namesByRole = {
    operator: job.operatorName,
    mechanic: mechanicName,
    dispatcher: null,
  };

  return [
    { type: "posted", occurredAt: job.createdAt, actorName: job.operatorName },
    { type: "matched", occurredAt: job.matchedAt, actorName: mechanicName },
    { type: "en_route", occurredAt: job.enRouteAt, actorName: mechanicName },
    { type: "working", occurredAt: job.workingAt, actorName: mechanicName },
    { type: "done", occurredAt: job.doneAt, actorName: mechanicName },
    {
      type: "cancelled",
      occurredAt: job.cancelledAt,
      actorName: job.cancelledBy && namesByRole[job.cancelledBy],
      note: job.cancelReason,
    },
    {
      type: "expired",
      occurredAt: job.status === "expired" ? job.expiresAt : null,
    },
  ];
}

/** A refund and its audit event are inserted in one transaction, so their timestamps are equal. */
function findAuditedRefund(
  event: AuditEvent,
  refunds: RefundRow[],
): RefundRow | undefined {
  return refunds.find(
    (refund) =>
      event.action === "refund" &&
      refund.createdAt.getTime() === event.createdAt.getTime(),
  );
}

function createDispatcherEvents(
  event: AuditEvent,
  refunds: RefundRow[],
): CandidateEvent[] {
  const type = EVENT_TYPES_BY_AUDIT_ACTION[event.action];
  return type
    ? [
        {
          type,
          occurredAt: event.createdAt,
          actorName: event.dispatcherName,
          note: event.reason,
          refundStatus: findAuditedRefund(event, refunds)?.status,
        },
      ]
    : [];
}

function createChangeRequestEvents(
  request: ChangeRequestRow,
): CandidateEvent[] {
  return [
    {
      type: "change_requested",
      occurredAt: request.createdAt,
      note: request.reason,
      addHours: convertTenthsToHours(request.addHoursTenths),
      amountCents: request.addPartsCents,
    },
    {
      type:
        request.status === "approved" ? "change_approved" : "change_declined",
      occurredAt: request.decidedAt,
    },
  ];
}

function createPaymentEvent(
  { status, createdAt, totalCents }: PaymentRow,
  job: Job,
): CandidateEvent {
  return status === "pending" || status === "failed"
    ? {
        type: `payment_${status}`,
        occurredAt: createdAt,
        amountCents: totalCents,
      }
    : { type: "paid", occurredAt: job.paidAt, amountCents: totalCents };
}

function createIncidentEvent(report: IncidentReport): CandidateEvent {
  return {
    type: "incident_reported",
    occurredAt: report.createdAt,
    actorName: report.reporterName,
    note: report.description,
  };
}

export async function getJobHistory(
  db: Database,
  job: Job,
  incidentReports: IncidentReport[],
  refunds: RefundRow[],
): Promise<JobHistoryEvent[]> {
  const auditEvents = await listJobAuditEvents(db, job.id);
  const changeRequestRows = await db
    .select()
    .from(changeRequests)
    .where(eq(changeRequests.jobId, job.id));
  const paymentRows = await db
    .select()
    .from(payments)
    .where(eq(payments.jobId, job.id));

  // When a dispatcher changed the status, their audit event replaces the job's timestamp.
  const dispatcherEvents = auditEvents.flatMap((event) =>
    createDispatcherEvents(event, refunds),
  );
  const statusEvents = createStatusEvents(job).filter(
    ({ type }) => !dispatcherEvents.some((event) => event.type === type),
  );

  return [
    ...statusEvents,
    ...changeRequestRows.flatMap(createChangeRequestEvents),
    ...paymentRows.map((payment) => createPaymentEvent(payment, job)),
    ...incidentReports.map(createIncidentEvent),
    ...dispatcherEvents,
  ]
    .filter((event): event is JobHistoryEvent => event.occurredAt !== null)
    .sort(
      (first, second) =>
        first.occurredAt.getTime() - second.occurredAt.getTime(),
    );
}
