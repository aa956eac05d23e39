import { StackActions, useNavigation } from "@react-navigation/native";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { getProblem } from "../../../api/errors";
import { usePostJob } from "../../../api/jobs";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  deleteDraft,
  getFileNames,
  getPhotoKeys,
  type DraftPhoto,
} from "../../../store/post-job-draft";
import type { JobDetails } from "./post-job-schema";
import { FIELDS_BY_API_NAME, STEP_INDEXES } from "./steps";
import type { DraftForm } from "./useDraftForm";

export interface DraftSubmission {
  submitDraft: () => Promise<void>;
  isSubmitting: boolean;
  submitError: Error | null;
  /** Why the server refused the photos. Undefined again once they change. */
  photoError: string | undefined;
}

/** True when an earlier attempt was posted, its response was lost, and the draft has changed since. */
export function isAlreadyPostedError(error: unknown): boolean {
  return getProblem(error)?.code === "client_id_reused";
}

export function useDraftSubmission({
  form,
  draft,
  updateDraft,
  goToStep,
  goToFirstInvalidStep,
}: DraftForm): DraftSubmission {
  const navigation = useNavigation();
  const { photos: photoAdapter, crashReporter } = useDeviceAdapters();
  const postJob = usePostJob();
  const [photoRefusal, setPhotoRefusal] = useState<{
    photos: DraftPhoto[];
    message: string;
  }>();

  async function postDraft(details: JobDetails): Promise<void> {
    // Only a deliberate second post gets a new id. Until then, the old one links the draft to its job.
    const clientId = isAlreadyPostedError(postJob.error)
      ? randomUUID()
      : draft.clientId;
    await updateDraft({ clientId });

    try {
      const job = await postJob.mutateAsync({
        ...details,
        clientId,
        photoKeys: getPhotoKeys(draft.photos),
      });
      await deleteDraft(photoAdapter).catch(crashReporter.reportError);
      navigation.dispatch(StackActions.replace("Job", { jobId: job.id }));
    } catch (error) {
      const photoFieldError = getProblem(error)?.errors?.find(
        ({ field }) => field === "photoKeys",
      );
      if (!photoFieldError) {
        throw error;
      }

      setPhotoRefusal({
        photos: draft.photos,
        message: photoFieldError.message,
      });
      goToStep(STEP_INDEXES.problem);
    }
  }

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    postDraft,
    FIELDS_BY_API_NAME,
  );

  async function submitDraft(): Promise<void> {
    if (getFileNames(draft.photos).length > 0) {
      goToStep(STEP_INDEXES.problem);
      return;
    }

    await submitForm();
    goToFirstInvalidStep();
  }

  return {
    submitDraft,
    isSubmitting,
    submitError,
    photoError:
      photoRefusal?.photos === draft.photos ? photoRefusal.message : undefined,
  };
}
