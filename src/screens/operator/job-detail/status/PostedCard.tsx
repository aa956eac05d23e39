import type { ReactElement } from "react";
import type { Job, Price } from "../../../../api/generated";
import { DiscountedTotalNote } from "../../../../components/job/DiscountedTotalNote";
import { JobTimeline } from "../../../../components/job/JobTimeline";
import {
  Banner,
  CardInset,
  Column,
  HighlightedCard,
  Text,
  ValueRow,
} from "../../../../components/ui";
import { formatCentsCompact } from "../../../../utils/money";
import { formatCount } from "../../../../utils/text";
import { formatAirportDateTime } from "../../../../utils/time";
import { FormerMechanicNote } from "./FormerMechanicNote";

function formatTitle(job: Job): string {
  if (job.previousJobId) {
    return "Finding another mechanic";
  }

  if (job.mode === "budget") {
    return "Finding a mechanic";
  }

  return job.quoteCount
    ? `${formatCount(job.quoteCount, "quote")} so far`
    : "Waiting for quotes";
}

function describeSearch(job: Job): string {
  return job.isAlertPending
    ? "Alerting mechanics"
    : `${job.alertedMechanicCount} alerted · ${job.viewedMechanicCount} viewed`;
}

function BudgetSummary({ price }: { price: Price }): ReactElement {
  return (
    <CardInset>
      <ValueRow
        label="Your budget"
        value={formatCentsCompact(price.labourCents)}
        valueColor="emphasis"
      />
      <Text variant="small" color="secondary">
        The first qualified mechanic to accept takes it.
      </Text>
      <DiscountedTotalNote price={price} />
    </CardInset>
  );
}

function NoAlertsBanner({ job }: { job: Job }): ReactElement {
  const subject =
    job.requiredQualifications.length > 0
      ? "No on-duty mechanic with the required qualifications"
      : "No on-duty mechanic";

  return (
    <Banner tone="emphasis" icon="radio-outline" title="Nobody alerted yet">
      {subject} covers {job.airport.displayCode} right now. Anyone who comes on
      duty is alerted at once.
    </Banner>
  );
}

export function PostedCard({ job }: { job: Job }): ReactElement {
  const isNobodyAlerted = !job.isAlertPending && job.alertedMechanicCount === 0;
  const hasQuotes = Boolean(job.quoteCount);

  return (
    <>
      <HighlightedCard>
        <Column gap="xxs">
          <Text role="heading" variant="title">
            {formatTitle(job)}
          </Text>
          <Text variant="small" color="secondary">
            {describeSearch(job)}
          </Text>
        </Column>
        <JobTimeline status={job.status} />
        <FormerMechanicNote job={job} />
        {job.price && <BudgetSummary price={job.price} />}
        {!hasQuotes && (
          <Text variant="small" color="secondary">
            We notify you when a mechanic responds. The job stays open until{" "}
            {formatAirportDateTime(job.expiresAt, job.airport.timeZone)}.
          </Text>
        )}
      </HighlightedCard>
      {!hasQuotes && isNobodyAlerted && <NoAlertsBanner job={job} />}
    </>
  );
}
