import { useState, type ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useRecordJobView } from "../../../api/job-views";
import { BlockMenu } from "../../../components/blocks/BlockMenu";
import { hasArrivalPassed } from "../../../components/job/arrival-time";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Card, ListRow } from "../../../components/ui";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { formatAirportDateTime, formatTimeAgo } from "../../../utils/time";
import { ArrivalRow } from "../common/ArrivalRow";
import { AcceptFooter } from "./AcceptFooter";
import { AircraftProblemCard } from "./AircraftProblemCard";
import { AirportWeatherCard } from "./AirportWeatherCard";
import { BudgetEarningsCard } from "./BudgetEarningsCard";
import { ChangedTermsBanner } from "./ChangedTermsBanner";
import { CustomerCard } from "./CustomerCard";
import { OwnQuoteCard } from "./OwnQuoteCard";
import { QuoteFooter } from "./QuoteFooter";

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
  const [chosenEtaAt, setChosenEtaAt] = useState<string>();
  // A chosen time that passes before Accept gives way to the proposed one.
  const etaAt =
    chosenEtaAt && !hasArrivalPassed(chosenEtaAt, nowMs)
      ? chosenEtaAt
      : undefined;
  useRecordJobView(job.id);

  const hasQuoted = job.ownQuoteId !== null;

  return (
    <Screen
      header={
        <ScreenHeader
          title={hasQuoted ? "Quote sent" : "New job"}
          subtitle={`Posted ${formatTimeAgo(job.createdAt, nowMs)} at ${job.airport.displayCode}`}
          leading="close"
          trailing={
            <BlockMenu
              target={{ id: job.operatorId, name: job.operatorName }}
            />
          }
        />
      }
      footer={
        <>
          <ChangedTermsBanner job={job} />
          {job.allowedActions.includes("accept") &&
            job.budgetCents !== null && (
              <AcceptFooter
                job={job}
                budgetCents={job.budgetCents}
                etaAt={etaAt}
              />
            )}
          {job.allowedActions.includes("quote") && <QuoteFooter job={job} />}
        </>
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <AircraftProblemCard job={job} />
        {hasQuoted && <OwnQuoteCard job={job} />}
        <CustomerCard job={job} />
        {job.mode === "budget" && job.price && (
          <BudgetEarningsCard price={job.price}>
            <ArrivalRow
              job={job}
              etaAt={etaAt ?? job.proposedEtaAt}
              onChange={setChosenEtaAt}
            />
          </BudgetEarningsCard>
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
        <AirportWeatherCard job={job} />
      </ScrollContent>
    </Screen>
  );
}
