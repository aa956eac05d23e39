import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useRecordJobView } from "../../../api/job-views";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Card, ListRow } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatAirportDateTime, formatTimeAgo } from "../../../utils/time";
import { AcceptFooter } from "./AcceptFooter";
import { AircraftProblemCard } from "./AircraftProblemCard";
import { BudgetEarningsCard } from "./BudgetEarningsCard";
import { OwnQuoteCard } from "./OwnQuoteCard";
import { QuoteFooter } from "./QuoteFooter";
import { TravelCard } from "./TravelCard";

interface JobAlertScreenProps {
  job: Job;
  onRefresh: () => Promise<unknown>;
}

/** A posted job, as a mechanic who could take it sees it. */
export function JobAlertScreen({
  job,
  onRefresh,
}: JobAlertScreenProps): ReactElement {
  const nowMs = useCurrentTime();
  useRecordJobView(job.id);

  const hasQuoted = job.ownQuoteId !== null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={hasQuoted ? "Quote sent" : "New job"}
          subtitle={`Posted ${formatTimeAgo(job.createdAt, nowMs)} at ${job.airport.displayCode}`}
          leading="close"
        />
      }
      footer={
        <>
          {job.allowedActions.includes("accept") &&
            job.budgetCents !== null && (
              <AcceptFooter job={job} budgetCents={job.budgetCents} />
            )}
          {job.allowedActions.includes("quote") && <QuoteFooter job={job} />}
        </>
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <AircraftProblemCard job={job} />
        {hasQuoted && <OwnQuoteCard job={job} />}
        <TravelCard job={job} />
        {job.mode === "budget" && job.price && (
          <BudgetEarningsCard price={job.price} />
        )}
        {job.mode === "open" && !hasQuoted && (
          <Card>
            <ListRow
              icon="pricetags-outline"
              tone="emphasis"
              title="Open for quotes"
              subtitle={`The operator compares arrival times and prices until ${formatAirportDateTime(job.expiresAt, job.airport.timeZone)}.`}
            />
          </Card>
        )}
      </ScrollContent>
    </Screen>
  );
}
