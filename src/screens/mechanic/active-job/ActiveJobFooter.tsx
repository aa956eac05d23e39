import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, type ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { Job } from "../../../api/generated";
import { REPAIR_OUTCOME_APPEARANCE } from "../../../components/job/job-labels";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Text, type IconName } from "../../../components/ui";
import type { StatusChange } from "../../../outbox/outbox-entry";
import { enqueueEntry } from "../../../outbox/outbox-store";
import type { WorkSummaryForm } from "./useWorkSummaryForm";

/** The next status's button appears under the finger, and a status change cannot be undone. */
const DOUBLE_TAP_GUARD_MS = 800;

const MAIN_ACTIONS = [
  "mark_en_route",
  "mark_working",
  "mark_done",
  "view_summary",
] as const;

type MainAction = (typeof MAIN_ACTIONS)[number];

interface FooterContent {
  prompt?: string;
  label: string;
  icon: IconName;
  onPress: () => void;
}

interface ActiveJobFooterProps {
  jobId: string;
  action: MainAction;
  workSummaryForm: WorkSummaryForm;
}

export function findMainAction(job: Job): MainAction | undefined {
  return MAIN_ACTIONS.find((action) => job.allowedActions.includes(action));
}

export function ActiveJobFooter({
  jobId,
  action,
  workSummaryForm,
}: ActiveJobFooterProps): ReactElement {
  const navigation = useNavigation();
  const repairOutcome = useWatch({
    control: workSummaryForm.control,
    name: "repairOutcome",
  });
  const {
    mutate: changeStatus,
    reset,
    isPending,
    isSuccess,
    error,
  } = useMutation({
    mutationFn: (change: StatusChange) =>
      enqueueEntry(jobId, { type: "status", change }),
  });

  useEffect(() => {
    if (isSuccess) {
      const timer = setTimeout(reset, DOUBLE_TAP_GUARD_MS);
      return () => clearTimeout(timer);
    }
  }, [isSuccess, reset]);

  const contentByAction: Record<MainAction, FooterContent> = {
    mark_en_route: {
      prompt: "Leaving now?",
      label: "On the way",
      icon: "navigate",
      onPress: () => changeStatus({ status: "en_route" }),
    },
    mark_working: {
      prompt: "At the aircraft?",
      label: "Working",
      icon: "construct",
      onPress: () => changeStatus({ status: "working" }),
    },
    mark_done: {
      prompt: `Finished? Outcome: ${REPAIR_OUTCOME_APPEARANCE[repairOutcome].label}`,
      label: "Done",
      icon: "checkmark-circle",
      onPress: workSummaryForm.handleSubmit((values) =>
        changeStatus({ status: "done", ...values }),
      ),
    },
    view_summary: {
      label: "Job Summary",
      icon: "document-text",
      onPress: () => navigation.navigate("JobSummary", { jobId }),
    },
  };
  const { prompt, ...buttonProps } = contentByAction[action];

  return (
    <>
      <RequestErrorBanner error={error} onRetry={buttonProps.onPress} />
      {prompt !== undefined && (
        <Text variant="small" color="secondary" align="center">
          {prompt}
        </Text>
      )}
      <Button {...buttonProps} isBusy={isPending || isSuccess} />
    </>
  );
}
