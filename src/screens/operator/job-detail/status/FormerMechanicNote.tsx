import type { ReactElement } from "react";
import type { FormerMechanic, Job } from "../../../../api/generated";
import { formatArrivalTime } from "../../../../components/job/arrival-time";
import { CardInset, Text } from "../../../../components/ui";
import { useCurrentTime } from "../../../../hooks/useCurrentTime";

function describeWhoLeft({ displayName, cancelledBy }: FormerMechanic): string {
  switch (cancelledBy) {
    case "mechanic":
      return `${displayName} cancelled`;
    case "operator":
      return `The job with ${displayName} was cancelled`;
    case "dispatcher":
      return `Dispatch took ${displayName} off the job`;
    case null:
      return `${displayName} became unavailable. Dispatch settles the work done so far`;
  }
}

/** Who left and why. Renders nothing unless the job is a replacement. */
export function FormerMechanicNote({ job }: { job: Job }): ReactElement | null {
  const nowMs = useCurrentTime();
  if (!job.formerMechanic) {
    return null;
  }

  const { cancelledAt, cancelReason } = job.formerMechanic;
  const time = cancelledAt
    ? ` at ${formatArrivalTime(cancelledAt, job.airport.timeZone, nowMs)}`
    : "";

  return (
    <CardInset>
      <Text variant="small">
        <Text variant="smallStrong">
          {describeWhoLeft(job.formerMechanic) +
            time +
            (cancelReason ? ": " : ".")}
        </Text>
        {cancelReason}
      </Text>
    </CardInset>
  );
}
