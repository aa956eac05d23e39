import { useState } from "react";
import type { DispatchMechanic, Qualification } from "../../../api/generated";
import { useDocumentLoads, type DocumentLoads } from "./useDocumentLoads";

export const IDENTITY_CHECKS = [
  { check: "selfie", label: "Selfie matches the ID" },
  { check: "legal_name", label: "Legal name matches the ID" },
  { check: "certificate", label: "Certificate checked with the FAA" },
] as const;

type ReviewCheck = (typeof IDENTITY_CHECKS)[number]["check"] | Qualification;

export interface ReviewProgress {
  /** The version that the checks apply to. */
  applicationVersion: number;
  /** True when the mechanic has changed the application since the review started. */
  isOutdated: boolean;
  isComplete: boolean;
  /** A checked qualification's document is still loading, or failed to load. */
  hasUnseenDocument: boolean;
  documentLoads: DocumentLoads;
  confirmedQualifications: Qualification[];
  isConfirmed: (check: ReviewCheck) => boolean;
  toggleCheck: (check: ReviewCheck) => void;
  restartReview: () => void;
}

export function useReviewProgress(mechanic: DispatchMechanic): ReviewProgress {
  const [applicationVersion, setApplicationVersion] = useState(
    mechanic.applicationVersion,
  );
  const [confirmedChecks, setConfirmedChecks] = useState<ReviewCheck[]>([]);
  const documentLoads = useDocumentLoads(mechanic);

  function isConfirmed(check: ReviewCheck): boolean {
    return confirmedChecks.includes(check);
  }

  function toggleCheck(check: ReviewCheck): void {
    setConfirmedChecks((checks) =>
      checks.includes(check)
        ? checks.filter((other) => other !== check)
        : [...checks, check],
    );
  }

  function restartReview(): void {
    setApplicationVersion(mechanic.applicationVersion);
    setConfirmedChecks([]);
  }

  const confirmedQualifications =
    mechanic.pendingQualifications.filter(isConfirmed);
  const hasUnseenDocument = mechanic.pendingDocuments.some(
    ({ qualification, photoKey }) =>
      isConfirmed(qualification) &&
      documentLoads.getLoadState(photoKey) !== "loaded",
  );
  const areChecksDone =
    mechanic.status === "pending"
      ? documentLoads.overallState === "loaded" &&
        IDENTITY_CHECKS.every(({ check }) => isConfirmed(check))
      : confirmedQualifications.length > 0;

  return {
    applicationVersion,
    isOutdated: applicationVersion !== mechanic.applicationVersion,
    isComplete: areChecksDone && !hasUnseenDocument,
    hasUnseenDocument,
    documentLoads,
    confirmedQualifications,
    isConfirmed,
    toggleCheck,
    restartReview,
  };
}
