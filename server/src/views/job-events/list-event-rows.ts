import { eq, sql, type SQL } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import type { Database } from "../../db/database.ts";
import { changeRequests } from "../../db/schema/change-requests.ts";
import { incidentReports } from "../../db/schema/incident-reports.ts";
import { jobEvents } from "../../db/schema/job-events.ts";
import { jobs } from "../../db/schema/jobs.ts";
import { payments, refunds } from "../../db/schema/payments.ts";
import { users } from "../../db/schema/users.ts";
import { selectPayerId } from "../../services/job-events/select-payer-id.ts";

const mechanics = alias(users, "mechanics");
const payers = alias(users, "payers");
const invitedMechanics = alias(users, "invited_mechanics");

function selectPayloadId(key: string): SQL {
  return sql`(${jobEvents.payload} ->> ${key})::uuid`;
}

function selectEventRows(db: Database) {
  return db
    .select({
      id: jobEvents.id,
      payload: jobEvents.payload,
      occurredAt: jobEvents.occurredAt,
      actorId: jobEvents.actorId,
      actorName: users.displayName,
      actorRole: users.role,
      mechanicName: mechanics.displayName,
      invitedMechanicName: invitedMechanics.displayName,
      changeRequest: changeRequests,
      payment: payments,
      payer: { id: payers.id, displayName: payers.displayName },
      refund: refunds,
      report: incidentReports,
    })
    .from(jobEvents)
    .innerJoin(jobs, eq(jobs.id, jobEvents.jobId))
    .leftJoin(users, eq(users.id, jobEvents.actorId))
    .leftJoin(mechanics, eq(mechanics.id, jobs.mechanicId))
    .leftJoin(
      invitedMechanics,
      eq(invitedMechanics.id, selectPayloadId("mechanicId")),
    )
    .leftJoin(
      changeRequests,
      eq(changeRequests.id, selectPayloadId("changeRequestId")),
    )
    .leftJoin(payments, eq(payments.id, selectPayloadId("paymentId")))
    .leftJoin(payers, eq(payers.id, selectPayerId(jobs.id, payments.id)))
    .leftJoin(refunds, eq(refunds.id, selectPayloadId("refundId")))
    .leftJoin(
      incidentReports,
      eq(incidentReports.id, selectPayloadId("incidentReportId")),
    );
}

export type EventRow = Awaited<ReturnType<typeof selectEventRows>>[number];

/** Each event with its actor and the row that its payload refers to, oldest first. Checks no access. */
export function listEventRows(
  db: Database,
  jobId: string,
): Promise<EventRow[]> {
  return selectEventRows(db)
    .where(eq(jobEvents.jobId, jobId))
    .orderBy(jobEvents.occurredAt, jobEvents.id);
}
