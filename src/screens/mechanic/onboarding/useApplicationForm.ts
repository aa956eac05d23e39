import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { MechanicProfile } from "../../../api/generated";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  findDraftValues,
  setApplicationDraft,
  type ApplicationValues,
} from "../../../store/application-draft";
import {
  applicationSchema,
  createApplicationValues,
  type ApplicationFormMethods,
} from "./application-schema";

interface ApplicationFormState {
  form: ApplicationFormMethods;
  values: ApplicationValues;
  hasUnsavedChanges: boolean;
  deleteDraft: () => void;
}

/** Saves a draft on every change, because Android can kill the process while the camera is open. */
export function useApplicationForm(
  profile: MechanicProfile | null,
): ApplicationFormState {
  const { crashReporter } = useDeviceAdapters();
  const applicationVersion = profile?.applicationVersion ?? null;
  const [restoredValues] = useState(() => findDraftValues(applicationVersion));

  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: restoredValues ?? createApplicationValues(profile),
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: ApplicationValues) => formValues,
  });
  const hasUnsavedChanges =
    form.formState.isDirty || restoredValues !== undefined;

  const saveDraft = useEffectEvent((draftValues: ApplicationValues | null) => {
    setApplicationDraft(
      draftValues && { applicationVersion, values: draftValues },
    ).catch(crashReporter.reportError);
  });

  useEffect(
    () => saveDraft(hasUnsavedChanges ? values : null),
    [hasUnsavedChanges, values],
  );

  function deleteDraft(): void {
    setApplicationDraft(null).catch(crashReporter.reportError);
  }

  return { form, values, hasUnsavedChanges, deleteDraft };
}
