import type { Job, MechanicProfile } from "../../../api/generated";
import { parseTimestamp } from "../../../utils/time";

const BLANK = "____________________";

/**
 * The items that 14 CFR 43.9(a) requires in a maintenance record entry. The signature is the approval for
 * return to service, so it stays blank and the draft makes no statement of airworthiness.
 * A summary that a dispatcher wrote is left out, because the mechanic signs for the words. Undefined until the job is done.
 */
export function createLogbookDraft(
  {
    tailNumber,
    aircraftType,
    airport,
    workSummary,
    isCompletedByDispatch,
    doneAt,
  }: Job,
  profile: MechanicProfile | null | undefined,
): string | undefined {
  if (workSummary === null || doneAt === null) {
    return undefined;
  }

  const completionDate = parseTimestamp(doneAt, airport.timeZone).toFormat(
    "LLLL d, yyyy",
  );

  return [
    `Aircraft: ${aircraftType === null ? tailNumber : `${tailNumber}, ${aircraftType}`}`,
    `Completed: ${completionDate}, at ${airport.displayCode}`,
    "",
    `Work performed: ${isCompletedByDispatch ? BLANK : workSummary}`,
    "",
    `Name: ${profile?.legalName ?? BLANK}`,
    "Certificate: Mechanic, Airframe and Powerplant",
    `Certificate number: ${profile?.certNumber ?? BLANK}`,
    `Signature: ${BLANK}`,
  ].join("\n");
}
