import type {
  Airport,
  HiringMode,
  Qualification,
  Urgency,
} from "../api/generated";
import type { PhotoAdapter } from "../device/interfaces";
import {
  createPersistedStore,
  resetPersistedStore,
} from "../utils/create-persisted-store";

/** The form's fields, with text as it was typed. */
export interface PostJobValues {
  tailNumber: string;
  aircraftType: string;
  airport: Airport | null;
  problem: string;
  urgency: Urgency;
  dueAt: string | null;
  mode: HiringMode;
  budget: string;
  accessNote: string;
  contactPhone: string;
  /** The poster, unless it is set. */
  onSiteUserId?: string;
  requiredQualifications: Qualification[];
}

/** A stored file until it is uploaded, and a key from then on. */
export type DraftPhoto = { fileName: string } | { photoKey: string };

export interface PostJobDraft {
  /** Saved with the draft, so that posting again after a lost response and a restart creates no second job. */
  clientId: string;
  stepIndex: number;
  values: PostJobValues;
  photos: DraftPhoto[];
}

export const usePostJobDraftStore = createPersistedStore<{
  draft: PostJobDraft | null;
}>({ draft: null }, { name: "rampside.postJobDraft", version: 1 });

export function getFileNames(photos: DraftPhoto[]): string[] {
  return photos.flatMap((photo) =>
    "fileName" in photo ? [photo.fileName] : [],
  );
}

export function getPhotoKeys(photos: DraftPhoto[]): string[] {
  return photos.flatMap((photo) =>
    "photoKey" in photo ? [photo.photoKey] : [],
  );
}

export function replaceUploadedPhoto(
  photos: DraftPhoto[],
  fileName: string,
  photoKey: string,
): DraftPhoto[] {
  return photos.map((photo) =>
    "fileName" in photo && photo.fileName === fileName ? { photoKey } : photo,
  );
}

/** Applies `changes` to the saved draft or, on the first change, to `initialDraft`. */
export async function saveDraft(
  initialDraft: PostJobDraft,
  changes: Partial<PostJobDraft>,
): Promise<void> {
  await usePostJobDraftStore.setState(({ draft }) => ({
    draft: { ...(draft ?? initialDraft), ...changes },
  }));
}

/** An upload can finish after the screen has closed, or after its draft was discarded. */
export async function saveUploadedPhoto(
  fileName: string,
  photoKey: string,
): Promise<void> {
  const { draft } = usePostJobDraftStore.getState();
  if (!draft) {
    return;
  }

  await saveDraft(draft, {
    photos: replaceUploadedPhoto(draft.photos, fileName, photoKey),
  });
}

export async function deleteDraft(photoAdapter: PhotoAdapter): Promise<void> {
  const { draft } = usePostJobDraftStore.getState();
  if (!draft) {
    return;
  }

  await resetPersistedStore(usePostJobDraftStore);
  getFileNames(draft.photos).forEach((fileName) =>
    photoAdapter.deletePhoto(fileName),
  );
}
