import type { MechanicProfile, Qualification } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  formatExpiryDate,
  formatValidity,
} from "../../../components/mechanic/document-dates";
import { findDocument } from "../../../components/mechanic/document-schema";
import { QUALIFICATION_TEXTS } from "../../../components/mechanic/mechanic-labels";
import type { StatusBadgeProps } from "../../../components/ui";
import { parseTimestamp } from "../../../utils/time";

export interface QualificationStatus {
  /** Absent for a qualification that the mechanic has not added. */
  badge?: StatusBadgeProps;
  detail: string;
  needsDocument: boolean;
}

function isExpiring(
  expiresOn: string,
  timeZone: string,
  nowMs: number,
): boolean {
  const reminderDay = parseTimestamp(expiresOn, timeZone).minus({
    days: LIMITS.expiryReminderDays,
  });
  return reminderDay.toMillis() <= nowMs;
}

export function getQualificationStatus(
  profile: MechanicProfile,
  qualification: Qualification,
  nowMs: number,
): QualificationStatus {
  const isApproved = profile.approvedQualifications.includes(qualification);
  const document = findDocument(profile.approvedDocuments, qualification);

  if (findDocument(profile.pendingDocuments, qualification)) {
    return {
      badge: { label: "Under review", tone: "info" },
      detail: isApproved
        ? "Your current approval stays valid meanwhile"
        : "It counts once dispatch approves it",
      needsDocument: false,
    };
  }

  if (document && !isApproved) {
    return {
      badge: { label: "Expired", tone: "danger" },
      detail: `Expired after ${formatExpiryDate(document.expiresOn)}`,
      needsDocument: true,
    };
  }

  if (
    document &&
    isExpiring(document.expiresOn, profile.airport.timeZone, nowMs)
  ) {
    return {
      badge: { label: "Expires soon", tone: "emphasis" },
      detail: `Renew by ${formatExpiryDate(document.expiresOn)}`,
      needsDocument: true,
    };
  }

  if (document) {
    return {
      badge: { label: "Approved", tone: "success" },
      detail: formatValidity(document.expiresOn),
      needsDocument: false,
    };
  }

  if (profile.qualifications.includes(qualification)) {
    return {
      badge: { label: "Document needed", tone: "emphasis" },
      detail: isApproved
        ? "Still approved. Add its document and expiration date"
        : "Under review. Add its document and expiration date",
      needsDocument: true,
    };
  }

  return {
    detail: QUALIFICATION_TEXTS[qualification].description,
    needsDocument: false,
  };
}
