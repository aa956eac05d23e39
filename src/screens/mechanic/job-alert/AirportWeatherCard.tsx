import type { ReactElement } from "react";
import type { Job } from "../../../api/generated";
import { WeatherLine } from "../../../components/airport/WeatherLine";
import { formatAirportTitle } from "../../../components/job/job-labels";
import { Card, ListRow } from "../../../components/ui";
import { joinDetails } from "../../../utils/text";

export function AirportWeatherCard({ job }: { job: Job }): ReactElement {
  return (
    <Card>
      <ListRow
        icon="location"
        tone="info"
        title={formatAirportTitle(job.airport)}
        subtitle={joinDetails(job.airport.city, job.airport.region)}
      />
      <WeatherLine icao={job.airportIcao} />
    </Card>
  );
}
