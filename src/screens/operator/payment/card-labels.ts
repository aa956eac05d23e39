import type { Job, SavedCard } from "../../../api/generated";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";
import { formatDate } from "../../../utils/time";

/** "Visa ending 1881" */
export function formatCardName({ cardBrand, cardLast4 }: SavedCard): string {
  return `${cardBrand} ending ${cardLast4}`;
}

/** "Expires 08/29" */
export function formatCardExpiry({
  expiryMonth,
  expiryYear,
}: SavedCard): string {
  return `Expires ${String(expiryMonth).padStart(2, "0")}/${String(expiryYear).slice(-2)}`;
}

/** What will happen to the card on file for this job. */
export function describeAutomaticCharge(job: Job): string {
  const { automaticCharge, hasCardOnFile, airport } = job;

  switch (automaticCharge?.status) {
    case "scheduled":
      return `Charged on ${formatDate(automaticCharge.dueAt, airport.timeZone)} unless you pay or report a problem first`;
    case "held_by_change":
      return isActionRestricted(job, "decide_change")
        ? "The charge waits for a manager to answer the change request"
        : "The charge waits for your answer to the change request";
    case "held_by_report":
      return "The charge is on hold while your report is open";
    case "declined":
      return "Declined. If you replace it, the new card is charged right away";
    case undefined:
      return hasCardOnFile
        ? "Charged 48 hours after the work is done"
        : "Charged only when you pay";
  }
}
