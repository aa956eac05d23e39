import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import { WeatherLine } from "../../../components/airport/WeatherLine";
import { formatAirportTitle } from "../../../components/job/job-labels";
import { Card, ListRow } from "../../../components/ui";
import { describeTravel } from "../common/travel-labels";

export function TravelCard({ job }: { job: Job }): ReactElement {
  const baseCode = useMechanicProfile().data?.airport.displayCode;

  return (
    <Card>
      <ListRow
        icon="location"
        tone="info"
        title={formatAirportTitle(job.airport)}
        subtitle={
          job.travelFromBase
            ? describeTravel(job.travelFromBase, baseCode)
            : job.airport.city
        }
      />
      <WeatherLine icao={job.airportIcao} />
    </Card>
  );
}
