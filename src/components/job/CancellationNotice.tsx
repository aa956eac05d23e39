import type { ReactElement } from "react";
import type { Job, UserRole } from "../../api/generated";
import { useCurrentUser } from "../../session/current-user";
import { formatAirportDateTime } from "../../utils/time";
import { Card, CardInset, ListRow, Text } from "../ui";

const TITLES_BY_CANCELLING_ROLE: Record<UserRole, string> = {
  operator: "The operator cancelled this job",
  mechanic: "The mechanic cancelled this job",
  dispatcher: "Dispatch closed this job",
};

/** Who cancelled the job, when and why. Renders nothing for any other status. */
export function CancellationNotice({ job }: { job: Job }): ReactElement | null {
  const { role } = useCurrentUser();

  if (job.cancelledBy === null || job.cancelledAt === null) {
    return null;
  }

  const isOwnCancellation = job.cancelledBy === role && role !== "dispatcher";

  return (
    <Card>
      <ListRow
        icon="close-circle-outline"
        tone="danger"
        title={
          isOwnCancellation
            ? `${job.team ? "Your team" : "You"} cancelled this job`
            : TITLES_BY_CANCELLING_ROLE[job.cancelledBy]
        }
        subtitle={formatAirportDateTime(job.cancelledAt, job.airport.timeZone)}
      />
      {job.cancelReason !== null && (
        <CardInset>
          <Text>{job.cancelReason}</Text>
        </CardInset>
      )}
    </Card>
  );
}
