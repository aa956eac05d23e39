import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { formatAirportTitle } from "../../../components/job/job-labels";
import { ListRow, RowGroup } from "../../../components/ui";
import { formatPhoneNumber } from "../../../utils/text";
import { formatAirportDateTime } from "../../../utils/time";

/** Where the aircraft is, and how the hired mechanic reaches it. */
export function AirportAccessCard({ job }: { job: Job }): ReactElement {
  return (
    <RowGroup>
      <ListRow
        icon="location"
        tone="info"
        title={formatAirportTitle(job.airport)}
        subtitle={`Job posted ${formatAirportDateTime(job.createdAt, job.airport.timeZone)}`}
      />
      {job.accessNote !== null && (
        <ListRow icon="key-outline" title="Access" subtitle={job.accessNote} />
      )}
      {job.contactPhone !== null && (
        <ListRow
          icon="call-outline"
          title="Contact phone"
          subtitle={formatPhoneNumber(job.contactPhone)}
        />
      )}
    </RowGroup>
  );
}
