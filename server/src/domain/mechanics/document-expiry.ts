import type {
  MechanicProfileRow,
  Qualification,
  QualificationDocument,
} from "../../db/schema/mechanics.ts";
import { LIMITS } from "../../limits.ts";
import { DAY_MS, HOUR_MS } from "../../utils/time.ts";
import { findDocument, type QualificationColumns } from "./qualifications.ts";

/** A document expires at midnight, so the 15 hours move the reminder to the morning. */
const REMINDER_LEAD_MS = LIMITS.expiryReminderDays * DAY_MS + 15 * HOUR_MS;

export function isExpired(document: QualificationDocument, now: Date): boolean {
  return document.expiresAtMs <= now.getTime();
}

export function isReminderDue(
  document: QualificationDocument,
  now: Date,
): boolean {
  return (
    !document.isReminded &&
    document.expiresAtMs - REMINDER_LEAD_MS <= now.getTime()
  );
}

/** The documents behind `approvedQualifications`. */
export function listCurrentDocuments(
  profile: QualificationColumns,
): QualificationDocument[] {
  return profile.approvedDocuments.filter((document) =>
    profile.approvedQualifications.includes(document.qualification),
  );
}

/** The qualifications that are past their date, and not yet removed from `approvedQualifications`. */
export function listExpiredQualifications(
  profile: QualificationColumns,
  now: Date,
): Qualification[] {
  return listCurrentDocuments(profile)
    .filter((document) => isExpired(document, now))
    .map((document) => document.qualification);
}

/** Approved without a document. Such an approval has no expiry. */
export function listUndocumentedQualifications(
  profile: QualificationColumns,
): Qualification[] {
  const documents = [...profile.approvedDocuments, ...profile.pendingDocuments];
  return profile.approvedQualifications.filter(
    (qualification) => !findDocument(documents, qualification),
  );
}

/** An expired qualification stays declared only while its renewal awaits review. Its document is kept. */
export function expireQualifications(
  profile: QualificationColumns,
  expired: Qualification[],
): Pick<
  QualificationColumns,
  "declaredQualifications" | "approvedQualifications"
> {
  return {
    declaredQualifications: profile.declaredQualifications.filter(
      (item) =>
        !expired.includes(item) || findDocument(profile.pendingDocuments, item),
    ),
    approvedQualifications: profile.approvedQualifications.filter(
      (item) => !expired.includes(item),
    ),
  };
}

/** The time of the profile's next document request, reminder or expiry. */
export function getDocumentsDueAt(
  profile: MechanicProfileRow,
  now: Date,
): Date | null {
  if (
    !profile.areDocumentsRequested &&
    listUndocumentedQualifications(profile).length > 0
  ) {
    return now;
  }

  const dueTimesMs = listCurrentDocuments(profile).map(
    ({ expiresAtMs, isReminded }) =>
      isReminded ? expiresAtMs : expiresAtMs - REMINDER_LEAD_MS,
  );
  return dueTimesMs.length === 0 ? null : new Date(Math.min(...dueTimesMs));
}
