import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { z } from "zod";
import { LIMITS } from "../../../api/generated/limits";
import { REPAIR_OUTCOMES } from "../../../components/job/job-labels";
import { useDeviceAdapters } from "../../../device/device-adapters";
import {
  findWorkSummaryDraft,
  saveWorkSummaryDraft,
  type WorkSummaryDraft,
} from "../../../store/work-summary-drafts";
import { createTextSchema } from "../../../components/form/field-schemas";

const workSummarySchema = z.object({
  workSummary: createTextSchema(LIMITS.workSummaryLength, "Summary required"),
  repairOutcome: z
    .enum(REPAIR_OUTCOMES)
    .optional()
    .pipe(z.enum(REPAIR_OUTCOMES, "Pick an outcome")),
});

const EMPTY_DRAFT: WorkSummaryDraft = { workSummary: "" };

export type WorkSummaryForm = UseFormReturn<
  WorkSummaryDraft,
  unknown,
  Required<WorkSummaryDraft>
>;

/** Saves the draft on every change. The outbox deletes it once the server has accepted Done. */
export function useWorkSummaryForm(jobId: string): WorkSummaryForm {
  const { crashReporter } = useDeviceAdapters();
  const form = useForm({
    resolver: zodResolver(workSummarySchema),
    defaultValues: findWorkSummaryDraft(jobId) ?? EMPTY_DRAFT,
  });
  const { subscribe } = form;

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) =>
          void saveWorkSummaryDraft(jobId, { ...values }).catch(
            crashReporter.reportError,
          ),
      }),
    [subscribe, jobId, crashReporter],
  );

  return form;
}
