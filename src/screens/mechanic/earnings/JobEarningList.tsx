import type { ReactElement } from "react";
import type { JobEarning } from "../../../api/generated";
import { CardInset, StackingRow, Text } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { joinDetails } from "../../../utils/text";

function JobEarningRow({ job }: { job: JobEarning }): ReactElement {
  const refundText =
    job.deductedCents > 0
      ? ` and ${formatCents(job.deductedCents)} for refunds`
      : "";
  const label = joinDetails(
    job.tailNumber,
    job.grossCents === job.mechanicNetCents
      ? job.airportCode
      : `${formatCents(job.grossCents)} less ${formatCents(job.platformFeeCents)} fee${refundText}`,
  );
  const net = formatCents(job.mechanicNetCents);

  return (
    <StackingRow
      accessible
      role="group"
      aria-label={`${label}: ${net}`}
      gap="sm"
      align="flex-start"
      trailing={<Text variant="smallStrong">{net}</Text>}
    >
      <Text variant="small" color="secondary">
        {label}
      </Text>
    </StackingRow>
  );
}

/** Each job's gross, fee and net. Renders nothing for no jobs. */
export function JobEarningList({
  jobs,
}: {
  jobs: JobEarning[];
}): ReactElement | null {
  if (jobs.length === 0) {
    return null;
  }

  return (
    <CardInset>
      {jobs.map((job) => (
        <JobEarningRow key={job.jobId} job={job} />
      ))}
    </CardInset>
  );
}
