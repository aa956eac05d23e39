import type { DeviceAdapters } from "../device/device-adapters";
import { useTrackingStore } from "../location/tracking-store";
import { useOutboxStore } from "../outbox/outbox-store";
import { useUnsentReadStore } from "../outbox/unsent-reads";
import { useApplicationDraftStore } from "../store/application-draft";
import {
  loadPersistedStore,
  resetPersistedStore,
  type PersistedStore,
} from "../utils/create-persisted-store";
import { useMessageDraftStore } from "../store/message-drafts";
import { usePhotoPickStore } from "../store/photo-pick";
import { usePostJobDraftStore } from "../store/post-job-draft";
import { useWorkSummaryDraftStore } from "../store/work-summary-drafts";

async function applyToAccountStores(
  operation: <State>(store: PersistedStore<State>) => Promise<void>,
): Promise<void> {
  await Promise.all([
    operation(useOutboxStore),
    operation(useUnsentReadStore),
    operation(useApplicationDraftStore),
    operation(useMessageDraftStore),
    operation(usePhotoPickStore),
    operation(usePostJobDraftStore),
    operation(useWorkSummaryDraftStore),
    operation(useTrackingStore),
  ]);
}

export function loadLocalData(): Promise<void> {
  return applyToAccountStores(loadPersistedStore);
}

/** Erases the outbox, the drafts and their photos. */
export async function clearLocalData({
  photos,
}: DeviceAdapters): Promise<void> {
  await applyToAccountStores(resetPersistedStore);
  await photos.deleteAllPhotos();
}
