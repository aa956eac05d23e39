import type { Actor } from "../../actor.ts";
import type { JobRow } from "../../db/schema/jobs.ts";
import { formatAirportTime } from "../../domain/airports/airport-time.ts";
import { describeEditedFields } from "../../domain/jobs/job-edit.ts";
import { calculateChangePrices } from "../../domain/change-requests/change-amounts.ts";
import {
  isUnrepaired,
  REPAIR_OUTCOME_LABELS,
} from "../../domain/jobs/repair-outcomes.ts";
import type { PriceRates } from "../../domain/pricing/calculate-price.ts";
import { isDeclinedAutomaticCharge } from "../../domain/payments/payment-failures.ts";
import { formatCents } from "../../utils/format.ts";
import type { EventRow } from "./list-event-rows.ts";

interface ActivityScope {
  job: JobRow;
  rates: PriceRates;
  airport: { timeZone: string };
  viewer: Actor;
}

interface ActivityText {
  text: string;
  note?: string | null;
}

/** The parties are never told which dispatcher acted. */
function formatActorName(event: EventRow, viewer: Actor): string {
  if (event.actorId === viewer.id) {
    return "You";
  }

  return event.actorRole === "dispatcher"
    ? "Dispatch"
    : (event.actorName ?? "Rampside");
}

/** "+$285.00", "−$85.00" or, at no charge, "the change" */
function formatChange(
  { changeRequest }: EventRow,
  job: JobRow,
  rates: PriceRates,
): string {
  const prices =
    changeRequest && calculateChangePrices(changeRequest, job, rates);
  const addedCents =
    prices && prices.newPrice.totalCents - prices.oldPrice.totalCents;

  return addedCents
    ? `${addedCents > 0 ? "+" : ""}${formatCents(addedCents)}`
    : "the change";
}

function describePayment(
  { payer }: EventRow,
  total: string,
  viewer: Actor,
): string {
  if (!payer) {
    return `${total} was paid`;
  }

  return `${payer.id === viewer.id ? "You" : payer.displayName} paid ${total}`;
}

/** Words one event for `viewer`, or returns null if `viewer` may not see it. */
export function describeActivity(
  event: EventRow,
  { job, rates, airport, viewer }: ActivityScope,
): ActivityText | null {
  const { payload, changeRequest, payment, refund, report } = event;
  const actor = formatActorName(event, viewer);
  const isMechanic = viewer.role === "mechanic";
  const mechanic = isMechanic ? "you" : event.mechanicName;
  const isOwnSideReport =
    (report?.reporterId === job.mechanicId) === isMechanic;

  switch (payload.type) {
    case "posted":
      return job.previousJobId === null || isMechanic
        ? {
            text: isMechanic ? "The job was posted" : `${actor} posted the job`,
          }
        : { text: "The search for another mechanic began" };
    case "contact_changed":
      return event.actorId === null
        ? { text: "A manager became the contact at the aircraft" }
        : { text: `${actor} changed who is at the aircraft` };
    case "edited":
      return isMechanic
        ? null
        : { text: `${actor} changed ${describeEditedFields(payload.fields)}` };
    case "alerted_again":
      return isMechanic ? null : { text: "Mechanics were alerted again" };
    case "mechanic_invited":
      return isMechanic ? null : { text: "Dispatch invited a mechanic" };
    case "matched":
      return job.acceptedQuoteId === null
        ? { text: `${actor} accepted the job` }
        : { text: `${actor} hired ${mechanic}` };
    case "arrival_changed":
      return {
        text: `${actor} changed the arrival to ${formatAirportTime(new Date(payload.etaAt), airport, "dayTime")}`,
      };
    case "mechanic_unavailable":
      return isMechanic ? null : { text: `${mechanic} became unavailable` };
    case "mechanic_reinstated":
      return isMechanic ? null : { text: `${mechanic} became available again` };
    case "replaced":
      // The replacement's own posted event says it.
      return null;
    case "en_route":
      return { text: `${actor} left for the airport` };
    case "working":
      return { text: `${actor} started work` };
    case "paused":
      return { text: `${actor} paused the work for parts` };
    case "return_changed":
      return {
        text: `${actor} changed the return to ${formatAirportTime(new Date(payload.returnAt), airport, "dayTime")}`,
      };
    case "resumed":
      return { text: `${actor} resumed the work` };
    case "done":
      return {
        text: `${actor} marked the work done`,
        note: isUnrepaired(job.repairOutcome)
          ? REPAIR_OUTCOME_LABELS[job.repairOutcome]
          : null,
      };
    case "logbook_photo_added":
      return { text: `${actor} added a photo of the logbook entry` };
    case "cancelled":
      return {
        text: `${actor} ${event.actorRole === "dispatcher" ? "closed" : "cancelled"} the job`,
        note: job.cancelReason,
      };
    case "expired":
      return { text: "The job expired" };

    case "change_requested":
      return {
        text: `${actor} asked for a change`,
        note: changeRequest?.reason,
      };
    case "change_approved":
      return { text: `${actor} approved ${formatChange(event, job, rates)}` };
    case "change_declined":
      return { text: `${actor} declined the change` };
    case "change_withdrawn":
      return { text: `${actor} withdrew the change request` };
    case "change_lapsed":
      return { text: "The change request lapsed" };

    case "payment_failed":
      if (payment && isDeclinedAutomaticCharge(payment)) {
        return { text: "The card on file could not be charged" };
      }
      return isMechanic ? null : { text: "The payment did not go through" };
    case "paid":
      if (payment?.method === "direct") {
        return {
          text: `${actor} confirmed the ${formatCents(payment.totalCents)} payment`,
        };
      }
      return payment && !isMechanic
        ? {
            text: describePayment(
              event,
              formatCents(payment.totalCents),
              viewer,
            ),
          }
        : { text: "The job was paid" };
    case "refunded":
      return (
        refund && { text: `${formatCents(refund.amountCents)} was refunded` }
      );
    case "payment_started":
    case "refund_requested":
    case "refund_failed":
      return null;

    case "incident_reported":
      return isOwnSideReport ? { text: `${actor} reported a problem` } : null;
    case "incident_resolved":
      return isOwnSideReport ? { text: `${actor} resolved the report` } : null;
  }
}
