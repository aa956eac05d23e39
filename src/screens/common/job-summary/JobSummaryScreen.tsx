import type { ReactElement } from "react";
import { useJobSummary } from "../../../api/job-summary";
import { formatJobTitle } from "../../../components/job/job-labels";
import { ReviewCard } from "../../../components/review/ReviewCard";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import {
  Banner,
  ListRow,
  RowGroup,
  SkeletonCard,
} from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { CostCard } from "./CostCard";
import { InvoiceCard } from "./InvoiceCard";
import { CompletedWorkCard, RequestedWorkCard } from "./work-cards";
import { SharePdfButton } from "./SharePdfButton";

export function JobSummaryScreen({
  route,
  navigation,
}: ScreenProps<"JobSummary">): ReactElement {
  const { jobId } = route.params;
  const summaryQuery = useJobSummary(jobId);
  const summary = summaryQuery.data;

  const header = (
    <ScreenHeader
      title="Job Summary"
      subtitle={summary && formatJobTitle(summary)}
      leading="close"
    />
  );

  if (!summary) {
    return (
      <QueryFallbackScreen
        header={header}
        query={summaryQuery}
        skeleton={
          <>
            <SkeletonCard lineCount={5} />
            <SkeletonCard lineCount={4} />
          </>
        }
      />
    );
  }

  return (
    <Screen header={header} footer={<SharePdfButton summary={summary} />}>
      <ScrollContent onRefresh={summaryQuery.refetch}>
        <Banner tone="emphasis" icon="book-outline">
          {summary.notice}
        </Banner>
        <CompletedWorkCard summary={summary} />
        <CostCard summary={summary} />
        <InvoiceCard summary={summary} />
        {summary.review && <ReviewCard review={summary.review} />}
        {summary.allowedActions.includes("review") && (
          <RowGroup>
            <ListRow
              icon="star"
              tone="emphasis"
              title="Leave a review"
              subtitle="It helps other operators choose"
              onPress={() => navigation.navigate("Review", { jobId })}
            />
          </RowGroup>
        )}
        <RequestedWorkCard summary={summary} />
      </ScrollContent>
    </Screen>
  );
}
