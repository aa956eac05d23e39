import { useState, type ReactElement } from "react";
import type { Job, JobQuote } from "../../../../api/generated";
import { useJobQuotes } from "../../../../api/job-quotes";
import { IncidentReportList } from "../../../../components/incident/IncidentReportList";
import { ActivityList } from "../../../../components/job/ActivityList";
import { hasArrivalPassed } from "../../../../components/job/arrival-time";
import { ProblemCard } from "../../../../components/job/ProblemCard";
import { PreviousJobLink } from "../../../../components/job/ReplacementLinks";
import { PagedList } from "../../../../components/screen";
import {
  Card,
  ListRow,
  SectionLabel,
  SkeletonCard,
} from "../../../../components/ui";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";
import { useSheet } from "../../../../hooks/useSheet";
import { AirportAccessCard } from "../AirportAccessCard";
import { AskDispatchRow } from "../AskDispatchRow";
import { DeclinesCard } from "../DeclinesCard";
import { QuestionList } from "../QuestionList";
import { PostedCard } from "../status/PostedCard";
import { HireSheet } from "./HireSheet";
import { QuoteCard } from "./QuoteCard";
import { findManagerWait } from "../../../../components/team/describe-manager-wait";
import { ManagerWaitCard } from "../../../../components/team/ManagerWaitCard";
import { OnSiteMemberCard } from "../OnSiteMemberCard";

interface QuoteListProps {
  job: Job;
  onRefresh: () => Promise<unknown>;
}

/** The body of Job Detail while the job is open for quotes. */
export function QuoteList({ job, onRefresh }: QuoteListProps): ReactElement {
  const quotes = useJobQuotes(job.id);
  const nowMs = useCurrentTime();
  const hireSheet = useSheet();
  const [selectedQuote, setSelectedQuote] = useState<JobQuote | null>(null);

  const primaryQuote = quotes.data?.find(
    ({ isHireable, etaAt }) => isHireable && !hasArrivalPassed(etaAt, nowMs),
  );

  const latestQuoteAt = quotes.hasNextPage
    ? undefined
    : quotes.data
        ?.map(({ createdAt }) => createdAt)
        .sort()
        .at(-1);

  // The list's copy has the current discount. A withdrawn quote leaves the list.
  const listedQuote = quotes.data?.find(({ id }) => id === selectedQuote?.id);

  function selectQuote(quote: JobQuote): void {
    setSelectedQuote(quote);
    hireSheet.openSheet();
  }

  return (
    <>
      <PagedList
        query={quotes}
        items={quotes.data ?? (job.quoteCount === 0 ? [] : undefined)}
        layout="cards"
        keyExtractor={(quote) => quote.id}
        renderItem={({ item }) => (
          <QuoteCard
            quote={item}
            timeZone={job.airport.timeZone}
            nowMs={nowMs}
            isPrimary={item === primaryQuote}
            canChat={job.allowedActions.includes("send_question")}
            canHire={job.allowedActions.includes("hire")}
            onHire={() => selectQuote(item)}
          />
        )}
        onRefresh={() => Promise.all([onRefresh(), quotes.refetch()])}
        header={
          <>
            {findManagerWait(job) ? (
              <ManagerWaitCard job={job} toldAt={latestQuoteAt} isHighlighted />
            ) : (
              <PostedCard job={job} />
            )}
            <QuestionList job={job} />
            {Boolean(quotes.data?.length) && (
              <SectionLabel>Soonest first</SectionLabel>
            )}
          </>
        }
        footer={
          <>
            <OnSiteMemberCard job={job} />
            <DeclinesCard job={job} />
            <IncidentReportList jobId={job.id} />
            <ProblemCard job={job} />
            <AskDispatchRow job={job} />
            <AirportAccessCard job={job} />
            <ActivityList job={job} />
            <PreviousJobLink job={job} />
          </>
        }
        sectionName="the quotes"
        skeleton={<SkeletonCard lineCount={4} />}
        emptyState={
          <Card>
            <ListRow
              icon="pricetags-outline"
              tone="accent"
              title="No quotes yet"
              subtitle="Each one appears here as it arrives, with an arrival time and a full price."
            />
          </Card>
        }
      />
      {selectedQuote && (
        <HireSheet
          key={selectedQuote.id}
          quote={listedQuote ?? selectedQuote}
          isOverdue={hasArrivalPassed(selectedQuote.etaAt, nowMs)}
          isWithdrawn={listedQuote === undefined && !quotes.hasNextPage}
          timeZone={job.airport.timeZone}
          {...hireSheet.sheetProps}
        />
      )}
    </>
  );
}
