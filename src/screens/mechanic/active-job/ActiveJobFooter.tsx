import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import type { Job } from "../../../api/generated";
import { REPAIR_OUTCOME_APPEARANCE } from "../../../components/job/job-labels";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Button,
  Text,
  TextButton,
  type IconName,
} from "../../../components/ui";
import { useIsLargeText } from "../../../hooks/useIsLargeText";
import { useSheet } from "../../../hooks/useSheet";
import type { EntryContent, StatusChange } from "../../../outbox/outbox-entry";
import { enqueueEntry } from "../../../outbox/outbox-store";
import { DoneSheet } from "./DoneSheet";
import { UnreachedDoneSheet } from "./UnreachedDoneSheet";
import type { WorkSummaryForm } from "./useWorkSummaryForm";

const MAIN_ACTIONS = [
  "mark_en_route",
  "mark_working",
  "resume",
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
  job: Job;
  action: MainAction;
  workSummaryForm: WorkSummaryForm;
}

export function findMainAction(job: Job): MainAction | undefined {
  return MAIN_ACTIONS.find((action) => job.allowedActions.includes(action));
}

export function ActiveJobFooter({
  job,
  action,
  workSummaryForm,
}: ActiveJobFooterProps): ReactElement {
  const jobId = job.id;
  const navigation = useNavigation();
  const repairOutcome = useWatch({
    control: workSummaryForm.control,
    name: "repairOutcome",
  });
  const isLargeText = useIsLargeText();
  const doneSheet = useSheet();
  const {
    mutate: sendEntry,
    isPending,
    error,
  } = useMutation({
    mutationFn: (content: EntryContent) => enqueueEntry(jobId, content),
  });

  const openDoneSheet = workSummaryForm.handleSubmit(doneSheet.openSheet);

  function changeStatus(change: StatusChange): void {
    sendEntry({ type: "status", change });
  }

  function markDone(calloutCents?: number): void {
    void workSummaryForm.handleSubmit((values) =>
      changeStatus({ status: "done", ...values, calloutCents }),
    )();
  }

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
    resume: {
      label: "Resume work",
      icon: "play",
      onPress: () => sendEntry({ type: "resume" }),
    },
    mark_done: {
      prompt: repairOutcome
        ? `Finished? Outcome: ${REPAIR_OUTCOME_APPEARANCE[repairOutcome].label}`
        : "Finished?",
      label: "Done",
      icon: "checkmark-circle",
      onPress: openDoneSheet,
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
      {prompt !== undefined && !isLargeText && (
        <Text variant="small" color="secondary" align="center">
          {prompt}
        </Text>
      )}
      <Button {...buttonProps} isBusy={isPending} />
      {action === "resume" && (
        <TextButton
          label="Finish without another visit"
          size="small"
          onPress={openDoneSheet}
        />
      )}
      {repairOutcome === "could_not_reach" && job.price ? (
        <UnreachedDoneSheet
          {...doneSheet.sheetProps}
          price={job.price}
          onDone={markDone}
        />
      ) : (
        repairOutcome && (
          <DoneSheet
            {...doneSheet.sheetProps}
            repairOutcome={repairOutcome}
            onDone={markDone}
          />
        )
      )}
    </>
  );
}
