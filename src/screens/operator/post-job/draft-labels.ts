import { tailNumberSchema } from "../../../components/aircraft/aircraft-fields";
import { URGENCY_APPEARANCE } from "../../../components/job/job-labels";
import type { PostJobValues } from "../../../store/post-job-draft";
import { joinDetails } from "../../../utils/text";
import { STEP_INDEXES } from "./steps";

/** "N412KA at KDEN" */
export function formatDraftTitle({
  tailNumber,
  airport,
}: PostJobValues): string {
  const aircraftLabel =
    tailNumberSchema.safeParse(tailNumber).data ?? "Aircraft";
  return airport ? `${aircraftLabel} at ${airport.displayCode}` : aircraftLabel;
}

/** Summarizes the steps before `stepIndex`. */
export function formatStepSubtitle(
  stepIndex: number,
  values: PostJobValues,
): string {
  if (stepIndex === STEP_INDEXES.aircraft) {
    return "Which aircraft, and where?";
  }

  return joinDetails(
    formatDraftTitle(values),
    stepIndex === STEP_INDEXES.hiring &&
      URGENCY_APPEARANCE[values.urgency].label,
  );
}
