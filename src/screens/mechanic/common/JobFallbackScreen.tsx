import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { getProblem } from "../../../api/errors";
import type { JobQuery } from "../../../api/jobs";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import { RefusedEntryList } from "../../../components/outbox/RefusedEntryList";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  SkeletonCard,
  StateMessage,
  type IconName,
} from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { useJobEntries } from "../../../outbox/outbox-store";
import { UnsentWorkSummaryCard } from "./UnsentWorkSummaryCard";

interface Notice {
  icon: IconName;
  title: string;
  message: string;
}

const SUSPENSION_NOTICE: Notice = {
  icon: "pause-circle-outline",
  title: "Account suspended",
  message: "You cannot open this job until dispatch reinstates you.",
};

const NOTICES_BY_PROBLEM_CODE: Record<string, Notice> = {
  job_already_taken: {
    icon: "people-outline",
    title: "Job already taken",
    message:
      "It went to another mechanic. Stay on duty to be alerted to the next one.",
  },
  job_cancelled: {
    icon: "close-circle-outline",
    title: "Job cancelled",
    message:
      "This job was called off. If it is posted again, it appears in your nearby jobs.",
  },
  job_expired: {
    icon: "time-outline",
    title: "Job expired",
    message:
      "Nobody was hired in time. If it is posted again, it appears in your nearby jobs.",
  },
  not_found: {
    icon: "eye-off-outline",
    title: "Job not available",
    message:
      "A job is open only to approved mechanics who cover its airport and hold the qualifications it needs. One that you declined stays hidden until its budget changes.",
  },
};

/** Shown for a job that is loading, failed to load, or is no longer open to the mechanic. */
export function JobFallbackScreen({
  jobId,
  query,
}: {
  jobId: string;
  query: JobQuery;
}): ReactElement {
  const navigation = useNavigation();
  const entries = useJobEntries(jobId);
  const problem = getProblem(query.error);
  const isSuspended = useMechanicProfile().data?.status === "suspended";
  const jobNotice = problem && NOTICES_BY_PROBLEM_CODE[problem.code];
  const notice = jobNotice && isSuspended ? SUSPENSION_NOTICE : jobNotice;
  useAnnouncement(notice?.title);

  const header = <ScreenHeader title="Job" leading="close" />;

  if (!notice) {
    return (
      <QueryFallbackScreen
        header={header}
        query={query}
        skeleton={
          <>
            <SkeletonCard lineCount={4} />
            <SkeletonCard lineCount={1} />
            <SkeletonCard lineCount={3} />
          </>
        }
      />
    );
  }

  return (
    <Screen
      header={header}
      footer={
        <Button
          label={isSuspended ? "See why" : "See nearby jobs"}
          onPress={() =>
            navigation.dispatch(
              StackActions.popTo("Drawer", { screen: "Home" }),
            )
          }
        />
      }
    >
      <ScrollContent>
        <StateMessage tone="secondary" {...notice} />
        <RefusedEntryList entries={entries} />
        <UnsentWorkSummaryCard jobId={jobId} />
      </ScrollContent>
    </Screen>
  );
}
