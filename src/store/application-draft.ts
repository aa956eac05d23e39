import type { Airport, Qualification } from "../api/generated";
import { createPersistedStore } from "../utils/create-persisted-store";

/** The application form's fields, with text as it was typed. */
export interface ApplicationValues {
  idDocKey: string | null;
  selfieKey: string | null;
  legalName: string;
  certNumber: string;
  baseAirport: Airport | null;
  radiusNm: string;
  qualifications: Qualification[];
  /** For the qualifications that this form adds. Absent until one is checked. */
  qualificationDocuments?: {
    qualification: Qualification;
    photoKey: string | null;
    expiresOn: string | null;
  }[];
}

export interface ApplicationDraft {
  /** The version that the draft revises. Null for a first application. */
  applicationVersion: number | null;
  values: ApplicationValues;
  /** The values before any edit. If absent, the stored application stands for them. */
  initialValues?: ApplicationValues;
}

export const useApplicationDraftStore = createPersistedStore<{
  draft: ApplicationDraft | null;
}>({ draft: null }, { name: "rampside.applicationDraft", version: 1 });

/** Ignores a draft that a later submission has superseded. */
export function findApplicationDraft(
  applicationVersion: number | null,
): ApplicationDraft | undefined {
  const { draft } = useApplicationDraftStore.getState();
  return draft?.applicationVersion === applicationVersion ? draft : undefined;
}

/** Null deletes the draft. */
export async function setApplicationDraft(
  draft: ApplicationDraft | null,
): Promise<void> {
  await useApplicationDraftStore.setState({ draft });
}
