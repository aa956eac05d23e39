import type { ReactElement } from "react";
import { useJob } from "../../../api/jobs";
import { formatJobTitle } from "../../../components/job/job-labels";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, SkeletonCard, StateMessage } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { formatCount } from "../../../utils/text";
import { ReviewForm } from "./ReviewForm";
import { isActionRestricted } from "../../../components/team/describe-manager-wait";

export function ReviewScreen({
  route,
  navigation,
}: ScreenProps<"Review">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const job = jobQuery.data;

  function openSummary(): void {
    if (navigation.isFocused()) {
      navigation.popTo("JobSummary", { jobId });
    }
  }

  if (!job) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Review" leading="close" />}
        query={jobQuery}
        skeleton={<SkeletonCard lineCount={5} />}
      />
    );
  }

  if (job.mechanic && job.allowedActions.includes("review")) {
    return (
      <ReviewForm job={job} mechanic={job.mechanic} onFinish={openSummary} />
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Review"
          subtitle={formatJobTitle(job)}
          leading="close"
        />
      }
      footer={
        job.allowedActions.includes("view_summary") && (
          <Button label="View Job Summary" onPress={openSummary} />
        )
      }
    >
      <ScrollContent onRefresh={jobQuery.refetch}>
        {job.reviewStars === null ? (
          <StateMessage
            icon="star-outline"
            tone="secondary"
            title="Not ready for a review"
            message={
              isActionRestricted(job, "review")
                ? "A manager writes your team's review."
                : "You can review a job once its payment is confirmed."
            }
          />
        ) : (
          <StateMessage
            icon="star"
            tone="emphasis"
            title="Review sent"
            message={`${job.team ? "Your team" : "You"} gave this job ${formatCount(job.reviewStars, "star")}. Thank you.`}
          />
        )}
      </ScrollContent>
    </Screen>
  );
}
