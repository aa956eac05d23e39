import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { AirportField } from "../../../components/airport/AirportField";
import { RadiusField } from "../../../components/mechanic/RadiusField";
import type { ApplicationControl } from "./application-schema";

/** The fields that decide which jobs the mechanic is alerted to. */
export function CoverageFields({
  control,
}: {
  control: ApplicationControl;
}): ReactElement {
  const baseAirport = useController({ control, name: "baseAirport" });

  return (
    <>
      <AirportField
        label="Base airport"
        value={baseAirport.field.value}
        onChange={baseAirport.field.onChange}
        error={baseAirport.fieldState.error?.message}
      />
      <RadiusField control={control} name="radiusNm" />
    </>
  );
}
