import type { PhotoRequest } from "../device/interfaces";
import { createPersistedStore } from "../utils/create-persisted-store";

/** The field that asked for photos, and the screen that holds it. */
export interface PhotoTarget {
  routeName: string;
  routeParams: object | undefined;
  fieldId: string;
}

interface PhotoPick {
  target: PhotoTarget;
  request: PhotoRequest;
  /** Set after a restart, until the target has taken them. */
  recoveredFileNames?: string[];
}

/** The pick in progress. It is saved because Android can destroy the activity behind the camera or the library. */
export const usePhotoPickStore = createPersistedStore<{
  pick: PhotoPick | null;
}>({ pick: null }, { name: "rampside.photoPick", version: 1 });

export async function setPhotoPick(pick: PhotoPick | null): Promise<void> {
  await usePhotoPickStore.setState({ pick });
}
