import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect, useEffectEvent, useState } from "react";
import { useForm, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";
import { useHasPermission } from "../../../api/permissions";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  saveDraft,
  usePostJobDraftStore,
  type PostJobDraft,
  type PostJobValues,
} from "../../../store/post-job-draft";
import { postJobSchema, type PostJobForm } from "./post-job-schema";
import { STEPS } from "./steps";

export interface DraftForm {
  form: PostJobForm;
  draft: PostJobDraft;
  /** False until the first change, so that opening and closing the screen leaves no draft. */
  isSaved: boolean;
  updateDraft: (changes: Partial<PostJobDraft>) => Promise<void>;
  goToStep: (stepIndex: number) => void;
  /** Stays on the current step if one of its fields is invalid. */
  goToNextStep: () => Promise<void>;
  goToFirstInvalidStep: () => void;
}

/** The form and its current step, saved on every change. */
export function useDraftForm(initialDraft: PostJobDraft): DraftForm {
  const { crashReporter } = useDeviceAdapters();
  const canSetBudget = useHasPermission("approve_work");
  const savedDraft = usePostJobDraftStore((state) => state.draft);
  const [stepIndex, setStepIndex] = useState(initialDraft.stepIndex);

  const form = useForm({
    resolver: zodResolver(postJobSchema),
    defaultValues: canSetBudget
      ? initialDraft.values
      : { ...initialDraft.values, mode: "open" as const },
  });
  const values = useWatch({
    control: form.control,
    compute: (formValues: PostJobValues) => formValues,
  });
  const { isDirty } = form.formState;
  const isSaved = savedDraft !== null;

  function updateDraft(changes: Partial<PostJobDraft>): Promise<void> {
    return saveDraft(initialDraft, changes).catch(crashReporter.reportError);
  }

  function isFieldInvalid(name: keyof PostJobValues): boolean {
    return form.getFieldState(name).invalid;
  }

  const handleValuesChange = useEffectEvent((nextValues: PostJobValues) => {
    if (isDirty || isSaved) {
      void updateDraft({ values: nextValues });
    }

    // react-hook-form revalidates on change only after a submit, and Next is not one.
    const invalidFieldNames = STEPS.flatMap((step) => step.fieldNames).filter(
      isFieldInvalid,
    );
    if (invalidFieldNames.length > 0) {
      void form.trigger(invalidFieldNames);
    }
  });

  useEffect(() => handleValuesChange(values), [values]);

  const focusFirstInvalidField = useEffectEvent((shownStepIndex: number) => {
    const name = STEPS[shownStepIndex]?.fieldNames.find(isFieldInvalid);
    if (name) {
      form.setFocus(name);
    }
  });

  // A submit cannot focus a field of another step, because that field is not mounted yet.
  useEffect(() => focusFirstInvalidField(stepIndex), [stepIndex]);

  function goToStep(nextStepIndex: number): void {
    Keyboard.dismiss();
    setStepIndex(nextStepIndex);
    void updateDraft({ stepIndex: nextStepIndex });
  }

  async function goToNextStep(): Promise<void> {
    if (
      await form.trigger(STEPS[stepIndex]?.fieldNames, { shouldFocus: true })
    ) {
      goToStep(stepIndex + 1);
    }
  }

  function goToFirstInvalidStep(): void {
    const invalidStepIndex = STEPS.findIndex((step) =>
      step.fieldNames.some(isFieldInvalid),
    );
    if (invalidStepIndex !== -1 && invalidStepIndex !== stepIndex) {
      goToStep(invalidStepIndex);
    }
  }

  return {
    form,
    draft: { ...(savedDraft ?? initialDraft), stepIndex, values },
    isSaved,
    updateDraft,
    goToStep,
    goToNextStep,
    goToFirstInvalidStep,
  };
}
