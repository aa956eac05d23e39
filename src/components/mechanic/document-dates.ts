import { DateTime } from "luxon";

/** "Mar 31, 2027" for "2027-03-31". */
export function formatExpiryDate(expiresOn: string): string {
  return DateTime.fromISO(expiresOn).toLocaleString(DateTime.DATE_MED, {
    locale: "en-US",
  });
}

export function formatValidity(expiresOn: string): string {
  return `Valid through ${formatExpiryDate(expiresOn)}`;
}
