import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { Job } from "../../../api/generated";
import { REPAIR_OUTCOME_APPEARANCE } from "../../../components/job/job-labels";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Text, type IconName } from "../../../components/ui";
import { useSheet } from "../../../hooks/useSheet";
import type { StatusChange } from "../../../outbox/outbox-entry";
import { enqueueEntry } from "../../../outbox/outbox-store";
import { DoneSheet } from "./DoneSheet";
import type { WorkSummaryForm } from "./useWorkSummaryForm";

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
  const doneSheet = useSheet();
  const {
    mutate: changeStatus,
    isPending,
    error,
  } = useMutation({
    mutationFn: (change: StatusChange) =>
      enqueueEntry(jobId, { type: "status", change }),
  });

  const markDone = workSummaryForm.handleSubmit((values) =>
    changeStatus({ status: "done", ...values }),
  );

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
      onPress: workSummaryForm.handleSubmit(doneSheet.openSheet),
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
      <Button {...buttonProps} isBusy={isPending} />
      {action === "mark_done" && (
        <DoneSheet
          {...doneSheet.sheetProps}
          repairOutcome={repairOutcome}
          onDone={markDone}
        />
      )}
    </>
  );
}
