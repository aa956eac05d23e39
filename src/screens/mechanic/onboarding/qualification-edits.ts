import type { Qualification } from "../../../api/generated";

interface QualificationEdits {
  addQualifications: Qualification[];
  removeQualifications: Qualification[];
}

/** Sending the whole list could declare again a qualification that dispatch has just refused. */
export function getQualificationEdits(
  initialList: Qualification[],
  list: Qualification[],
): QualificationEdits {
  return {
    addQualifications: list.filter((item) => !initialList.includes(item)),
    removeQualifications: initialList.filter((item) => !list.includes(item)),
  };
}
