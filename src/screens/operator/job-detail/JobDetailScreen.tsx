import { useEffect, type ReactElement } from "react";
import { useJobQuotes } from "../../../api/job-quotes";
import { useJob } from "../../../api/jobs";
import {
  formatJobTitle,
  URGENCY_APPEARANCE,
} from "../../../components/job/job-labels";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
} from "../../../components/screen";
import { SkeletonCard, SkeletonRows } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { joinDetails } from "../../../utils/text";
import { JobDetailMenu } from "./JobDetailMenu";
import { JobOverview } from "./JobOverview";
import { findMainAction, MainActionButton } from "./MainActionButton";
import { QuoteList } from "./quotes/QuoteList";
import { usePosterLabel } from "./usePosterLabel";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";

export function JobDetailScreen({
  route,
  navigation,
}: ScreenProps<"Job">): ReactElement {
  const jobQuery = useJob(route.params.jobId);
  const job = jobQuery.data;
  const posterLabel = usePosterLabel(job);

  // `QuoteList` is mounted once the job has loaded, so its own request would be a second round trip.
  useJobQuotes(route.params.jobId, { enabled: !job });

  const replacementId =
    job?.isSuperseded && !route.params.showsSupersededJob
      ? job.nextJobId
      : null;
  useEffect(() => {
    if (replacementId) {
      navigation.setParams({ jobId: replacementId });
    }
  }, [navigation, replacementId]);

  if (!job || replacementId) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Job" />}
        query={jobQuery}
        skeleton={
          <>
            <SkeletonCard lineCount={3} />
            <SkeletonRows />
            <SkeletonCard />
          </>
        }
      />
    );
  }

  const mainAction = findMainAction(job);

  return (
    <Screen
      // A notification can replace the route's job. An open sheet must not carry over to it.
      key={job.id}
      header={
        <ScreenHeader
          title={formatJobTitle(job)}
          subtitle={joinDetails(
            posterLabel ?? job.aircraftType,
            URGENCY_APPEARANCE[job.urgency].label,
          )}
          trailing={<JobDetailMenu job={job} />}
        />
      }
      footer={mainAction && <MainActionButton job={job} action={mainAction} />}
    >
      {job.allowedActions.includes("hire") ||
      isActionRestricted(job, "hire") ? (
        <QuoteList job={job} onRefresh={jobQuery.refetch} />
      ) : (
        <JobOverview job={job} onRefresh={jobQuery.refetch} />
      )}
    </Screen>
  );
}
