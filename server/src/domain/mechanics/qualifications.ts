import type {
  MechanicProfileRow,
  Qualification,
  QualificationDocument,
} from "../../db/schema/mechanics.ts";

export type QualificationColumns = Pick<
  MechanicProfileRow,
  | "declaredQualifications"
  | "approvedQualifications"
  | "pendingDocuments"
  | "approvedDocuments"
>;

export interface QualificationEdit {
  /** Replaces the declared list. */
  qualifications?: Qualification[];
  addQualifications?: Qualification[];
  removeQualifications?: Qualification[];
}

export function findDocument(
  documents: QualificationDocument[],
  qualification: Qualification,
): QualificationDocument | undefined {
  return documents.find((document) => document.qualification === qualification);
}

export function omitDocuments(
  documents: QualificationDocument[],
  qualifications: Qualification[],
): QualificationDocument[] {
  return documents.filter(
    (document) => !qualifications.includes(document.qualification),
  );
}

/** Includes an approved qualification whose renewal awaits review. */
export function getPendingQualifications(
  profile: QualificationColumns,
): Qualification[] {
  return profile.declaredQualifications.filter(
    (qualification) =>
      !profile.approvedQualifications.includes(qualification) ||
      findDocument(profile.pendingDocuments, qualification),
  );
}

/** A qualification that is no longer declared loses its approval and its documents. */
export function applyQualificationEdit(
  profile: QualificationColumns,
  {
    qualifications = profile.declaredQualifications,
    addQualifications = [],
    removeQualifications = [],
  }: QualificationEdit,
): QualificationColumns {
  const declaredQualifications = [
    ...new Set([...qualifications, ...addQualifications]),
  ]
    .filter((qualification) => !removeQualifications.includes(qualification))
    .sort();
  const removed = [
    ...profile.declaredQualifications,
    ...removeQualifications,
  ].filter((qualification) => !declaredQualifications.includes(qualification));

  return {
    declaredQualifications,
    approvedQualifications: profile.approvedQualifications.filter(
      (qualification) => !removed.includes(qualification),
    ),
    pendingDocuments: omitDocuments(profile.pendingDocuments, removed),
    approvedDocuments: omitDocuments(profile.approvedDocuments, removed),
  };
}

function includesDocument(
  documents: QualificationDocument[],
  { qualification, photoKey, expiresOn }: QualificationDocument,
): boolean {
  const stored = findDocument(documents, qualification);
  return stored?.photoKey === photoKey && stored.expiresOn === expiresOn;
}

/** Declares the document's qualification. An approval that it renews stays valid during the review. */
export function addPendingDocument(
  profile: QualificationColumns,
  document: QualificationDocument,
): QualificationColumns {
  if (includesDocument(profile.approvedDocuments, document)) {
    return profile;
  }

  const qualifications = [document.qualification];
  return {
    ...applyQualificationEdit(profile, { addQualifications: qualifications }),
    pendingDocuments: [
      ...omitDocuments(profile.pendingDocuments, qualifications),
      document,
    ],
  };
}

export function hasNewSubmission(
  profile: QualificationColumns,
  changedProfile: QualificationColumns,
): boolean {
  return (
    changedProfile.declaredQualifications.some(
      (item) => !profile.declaredQualifications.includes(item),
    ) ||
    changedProfile.pendingDocuments.some(
      (document) => !includesDocument(profile.pendingDocuments, document),
    )
  );
}

/** Approves the pending qualifications in `approved` and refuses the others. A refused renewal keeps its current approval. */
export function settlePendingQualifications(
  profile: QualificationColumns,
  approved: Qualification[],
): QualificationColumns {
  const qualifications = profile.declaredQualifications.filter(
    (item) =>
      approved.includes(item) || profile.approvedQualifications.includes(item),
  );

  return {
    declaredQualifications: qualifications,
    approvedQualifications: qualifications,
    pendingDocuments: [],
    approvedDocuments: [
      ...omitDocuments(profile.approvedDocuments, approved),
      ...profile.pendingDocuments.filter((document) =>
        approved.includes(document.qualification),
      ),
    ],
  };
}

/** Returns every declared qualification to review, with its latest document. */
export function revokeApprovals(
  profile: QualificationColumns,
): QualificationColumns {
  const documents = [...profile.pendingDocuments, ...profile.approvedDocuments];

  return {
    declaredQualifications: profile.declaredQualifications,
    approvedQualifications: [],
    pendingDocuments: profile.declaredQualifications.flatMap(
      (qualification) => findDocument(documents, qualification) ?? [],
    ),
    approvedDocuments: [],
  };
}

const QUALIFICATION_LABELS: Record<Qualification, string> = {
  drug_testing_program: "Drug and alcohol program",
  inspection_authorization: "Inspection Authorization",
  liability_insurance: "Liability insurance",
};

export function formatQualifications(qualifications: Qualification[]): string {
  return qualifications
    .map((qualification) => QUALIFICATION_LABELS[qualification])
    .join(", ");
}
