import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useRecentAirports } from "../../../../api/airports";
import type { Airport } from "../../../../api/generated";
import { AirportField } from "../../../../components/airport/AirportField";
import { WeatherLine } from "../../../../components/airport/WeatherLine";
import { moveToTimeZone } from "../../../../utils/time";
import { CoverageBanner } from "../CoverageBanner";
import type { FormSectionProps } from "../post-job-schema";
import { AircraftPicker } from "./AircraftPicker";

export function AircraftStep({ form, values }: FormSectionProps): ReactElement {
  const recentAirports = useRecentAirports().data?.items;
  const {
    field: { ref, value: airport, onChange },
    fieldState,
  } = useController({ control: form.control, name: "airport" });

  /** The due time was picked as a local time at the airport, and stays that local time. */
  function changeAirport(nextAirport: Airport): void {
    if (airport && values.dueAt !== null) {
      form.setValue(
        "dueAt",
        moveToTimeZone(values.dueAt, airport.timeZone, nextAirport.timeZone),
      );
    }
    onChange(nextAirport);
  }

  return (
    <>
      <AircraftPicker form={form} values={values} />
      <AirportField
        ref={ref}
        value={airport}
        onChange={changeAirport}
        recentAirports={recentAirports}
        error={fieldState.error?.message}
      >
        {airport && <WeatherLine icao={airport.icao} />}
      </AirportField>
      <CoverageBanner values={values} />
    </>
  );
}
