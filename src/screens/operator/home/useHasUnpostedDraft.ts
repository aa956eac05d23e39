import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import type { Job } from "../../../api/generated";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  deleteDraft,
  usePostJobDraftStore,
} from "../../../store/post-job-draft";

/** Deletes a draft whose job is among `jobs`: it was posted, and the response was lost. */
export function useHasUnpostedDraft(jobs: Job[]): boolean {
  const { photos, crashReporter } = useDeviceAdapters();
  const clientId = usePostJobDraftStore((state) => state.draft?.clientId);
  const isPosted =
    clientId !== undefined && jobs.some((job) => job.clientId === clientId);

  // While another screen is in front, the draft may be open in the editor.
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isPosted && isFocused) {
      deleteDraft(photos).catch(crashReporter.reportError);
    }
  }, [isPosted, isFocused, photos, crashReporter]);

  return clientId !== undefined && !isPosted;
}
