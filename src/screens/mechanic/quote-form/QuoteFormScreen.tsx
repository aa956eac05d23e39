import type { ReactElement } from "react";
import { useJob } from "../../../api/jobs";
import { useOwnQuote, useQuoteDefaults } from "../../../api/mechanic-quotes";
import { formatJobTitle } from "../../../components/job/job-labels";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Button,
  SkeletonCard,
  SkeletonGroup,
  StateMessage,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { JobFallbackScreen } from "../common/JobFallbackScreen";
import {
  createNewQuoteValues,
  createRevisionValues,
} from "./quote-form-schema";
import { QuoteForm } from "./QuoteForm";

export function QuoteFormScreen({
  route,
  navigation,
}: ScreenProps<"QuoteForm">): ReactElement {
  const { jobId } = route.params;
  const jobQuery = useJob(jobId);
  const ownQuote = useOwnQuote(jobId);
  const quoteDefaults = useQuoteDefaults();
  const job = jobQuery.data;

  function openJob(): void {
    navigation.popTo("Job", { jobId });
  }

  if (!job) {
    return <JobFallbackScreen jobId={jobId} query={jobQuery} />;
  }

  const header = (
    <ScreenHeader
      title={job.ownQuoteId === null ? "Your quote" : "Revise quote"}
      subtitle={formatJobTitle(job)}
    />
  );

  if (!job.allowedActions.includes("quote")) {
    return (
      <Screen
        header={header}
        footer={<Button label="Open job" onPress={openJob} />}
      >
        <ScrollContent>
          {job.mode === "budget" ? (
            <StateMessage
              icon="pricetag-outline"
              title="No quote needed"
              message="The operator set a budget for this job."
            />
          ) : (
            <StateMessage
              icon="checkmark-circle"
              tone="success"
              title="You were hired"
              message="The operator took the quote that you had sent. If the work grows, send a change request."
            />
          )}
        </ScrollContent>
      </Screen>
    );
  }

  // `isFetched` stays true through a refetch, so the form is never unmounted once it is shown.
  if (!ownQuote.isFetched || !quoteDefaults.isFetched) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <SkeletonGroup>
            <SkeletonCard />
            <SkeletonCard lineCount={5} />
          </SkeletonGroup>
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <QuoteForm
      job={job}
      header={header}
      initialValues={
        ownQuote.data
          ? createRevisionValues(ownQuote.data)
          : createNewQuoteValues(quoteDefaults.data)
      }
      onSent={openJob}
    />
  );
}
