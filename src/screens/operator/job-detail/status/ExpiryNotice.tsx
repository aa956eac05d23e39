import type { ReactElement } from "react";
import type { Job } from "../../../../api/generated";
import { Card, ListRow, Text } from "../../../../components/ui";
import { formatAirportDateTime } from "../../../../utils/time";

export function ExpiryNotice({ job }: { job: Job }): ReactElement {
  return (
    <Card>
      <ListRow
        icon="time-outline"
        tone="emphasis"
        title="This job expired"
        subtitle={formatAirportDateTime(job.expiresAt, job.airport.timeZone)}
      />
      <Text color="secondary">
        {job.mode === "budget"
          ? "No mechanic accepted in time. Repost it with a higher budget, or ask for quotes."
          : "No mechanic was hired in time. Repost it to alert mechanics again."}
      </Text>
    </Card>
  );
}
