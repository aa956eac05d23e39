import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useRecentAirports } from "../../../../api/airports";
import { AirportField } from "../../../../components/airport/AirportField";
import { WeatherLine } from "../../../../components/airport/WeatherLine";
import { CoverageBanner } from "../CoverageBanner";
import type { FormSectionProps } from "../post-job-schema";
import { AircraftPicker } from "./AircraftPicker";

export function AircraftStep({ form, values }: FormSectionProps): ReactElement {
  const recentAirports = useRecentAirports().data?.items;
  const {
    field: { ref, value: airport, onChange },
    fieldState,
  } = useController({ control: form.control, name: "airport" });

  return (
    <>
      <AircraftPicker form={form} values={values} />
      <AirportField
        ref={ref}
        value={airport}
        onChange={onChange}
        recentAirports={recentAirports}
        error={fieldState.error?.message}
      >
        {airport && <WeatherLine icao={airport.icao} />}
      </AirportField>
      <CoverageBanner values={values} />
    </>
  );
}
