import { useState, type ReactElement } from "react";
import { useDispatchJob } from "../../../api/dispatch-jobs";
import type { DispatchJob, JobAction } from "../../../api/generated";
import { DirectPaymentSheet } from "../../../components/job/DirectPaymentSheet";
import { formatJobTitle } from "../../../components/job/job-labels";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { SkeletonCard } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { formatCentsCompact } from "../../../utils/money";
import { joinDetails, shortenAirportName } from "../../../utils/text";
import { CloseJobSheet } from "./CloseJobSheet";
import { CompleteJobSheet } from "./CompleteJobSheet";
import { DispatchJobDetails } from "./DispatchJobDetails";
import { hasFooterAction, JobActionFooter } from "./JobActionFooter";
import { PostedJobMenu } from "./PostedJobMenu";
import { RefundSheet } from "./RefundSheet";

export function DispatchJobScreen({ route }: ScreenProps<"Job">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useDispatchJob(jobId);

  if (!jobQuery.data) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Job" />}
        query={jobQuery}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard lineCount={4} />
            <SkeletonCard lineCount={4} />
          </>
        }
      />
    );
  }

  // The key keeps a reason typed for one job from being submitted for the next.
  return (
    <LoadedJob key={jobId} job={jobQuery.data} onRefresh={jobQuery.refetch} />
  );
}

function describeTerms({ budgetCents }: DispatchJob): string {
  return budgetCents === null
    ? "Open for quotes"
    : `Budget ${formatCentsCompact(budgetCents)}`;
}

interface LoadedJobProps {
  job: DispatchJob;
  onRefresh: () => Promise<unknown>;
}

function LoadedJob({ job, onRefresh }: LoadedJobProps): ReactElement {
  const [actionToConfirm, setActionToConfirm] = useState<JobAction | null>(
    null,
  );

  function closeSheet(): void {
    setActionToConfirm(null);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={formatJobTitle(job)}
          subtitle={joinDetails(
            job.aircraftType,
            job.status === "posted"
              ? describeTerms(job)
              : shortenAirportName(job.airport.name),
          )}
          trailing={
            job.status === "posted" && (
              <PostedJobMenu
                job={job}
                onCloseSelect={() => setActionToConfirm("close")}
              />
            )
          }
        />
      }
      footer={
        hasFooterAction(job) && (
          <JobActionFooter
            job={job}
            onRequestConfirmation={setActionToConfirm}
          />
        )
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <DispatchJobDetails job={job} />
      </ScrollContent>

      <CompleteJobSheet
        job={job}
        isOpen={actionToConfirm === "complete"}
        onClose={closeSheet}
      />
      <CloseJobSheet
        job={job}
        isOpen={actionToConfirm === "close"}
        onClose={closeSheet}
      />
      {job.price && (
        <DirectPaymentSheet
          jobId={job.id}
          totalCents={job.price.totalCents}
          isOpen={actionToConfirm === "confirm_direct_payment"}
          onClose={closeSheet}
        />
      )}
      {job.price && (
        <RefundSheet
          job={job}
          totalCents={job.price.totalCents}
          isOpen={actionToConfirm === "refund"}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
