import type {
  MechanicProfileRow,
  Qualification,
} from "../../db/schema/mechanics.ts";

type QualificationColumns = Pick<
  MechanicProfileRow,
  "declaredQualifications" | "approvedQualifications"
>;

export interface QualificationEdit {
  /** Replaces the declared list. */
  qualifications?: Qualification[];
  addQualifications?: Qualification[];
  removeQualifications?: Qualification[];
}

export function getPendingQualifications(
  profile: QualificationColumns,
): Qualification[] {
  return profile.declaredQualifications.filter(
    (qualification) => !profile.approvedQualifications.includes(qualification),
  );
}

/** A qualification that is no longer declared loses its approval. */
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

  return {
    declaredQualifications,
    approvedQualifications: profile.approvedQualifications.filter(
      (qualification) => declaredQualifications.includes(qualification),
    ),
  };
}

export function hasNewQualification(
  profile: QualificationColumns,
  changedProfile: QualificationColumns,
): boolean {
  return changedProfile.declaredQualifications.some(
    (qualification) => !profile.declaredQualifications.includes(qualification),
  );
}

const QUALIFICATION_LABELS: Record<Qualification, string> = {
  drug_testing_program: "Drug and alcohol program",
  inspection_authorization: "Inspection Authorization",
};

export function formatQualifications(qualifications: Qualification[]): string {
  return qualifications
    .map((qualification) => QUALIFICATION_LABELS[qualification])
    .join(", ");
}
