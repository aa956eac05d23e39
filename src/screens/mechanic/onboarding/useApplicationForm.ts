import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import type { MechanicProfile } from "../../../api/generated";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  findApplicationDraft,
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
  initialValues: ApplicationValues;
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
  const [draft] = useState(() => findApplicationDraft(applicationVersion));
  const [initialValues] = useState(
    draft?.initialValues ?? createApplicationValues(profile),
  );

  const form = useForm({
    resolver: zodResolver(applicationSchema),
    defaultValues: draft?.values ?? initialValues,
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: ApplicationValues) => formValues,
  });
  const hasUnsavedChanges = form.formState.isDirty || draft !== undefined;

  const saveDraft = useEffectEvent((draftValues: ApplicationValues | null) => {
    setApplicationDraft(
      draftValues && { applicationVersion, values: draftValues, initialValues },
    ).catch(crashReporter.reportError);
  });

  useEffect(
    () => saveDraft(hasUnsavedChanges ? values : null),
    [hasUnsavedChanges, values],
  );

  function deleteDraft(): void {
    setApplicationDraft(null).catch(crashReporter.reportError);
  }

  return { form, initialValues, values, hasUnsavedChanges, deleteDraft };
}
