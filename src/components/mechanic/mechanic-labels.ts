import type { MechanicLevel, Qualification } from "../../api/generated";

export const LEVEL_LABELS: Record<MechanicLevel, string> = {
  certified: "Certified",
  top_rated: "Top Rated",
  elite: "Elite",
};

export const QUALIFICATIONS: Qualification[] = [
  "drug_testing_program",
  "inspection_authorization",
  "liability_insurance",
];

export const QUALIFICATION_TEXTS: Record<
  Qualification,
  { label: string; description: string; documentHint: string }
> = {
  drug_testing_program: {
    label: "Drug and alcohol program",
    description: "Needed for charter (Part 135) aircraft",
    documentHint: "Your program's enrollment letter",
  },
  inspection_authorization: {
    label: "Inspection Authorization",
    description: "Needed to approve major repairs",
    documentHint: "Your IA card, FAA Form 8310-5",
  },
  liability_insurance: {
    label: "Liability insurance",
    description: "Covers damage caused by the work",
    documentHint: "Your certificate of insurance",
  },
};

export function formatQualifications(qualifications: Qualification[]): string {
  return qualifications
    .map((qualification) => QUALIFICATION_TEXTS[qualification].label)
    .join(", ");
}
