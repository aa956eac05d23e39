import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { AirportField } from "../../../components/airport/AirportField";
import { QualificationCheckboxes } from "../../../components/mechanic/QualificationCheckboxes";
import { RadiusField } from "../../../components/mechanic/RadiusField";
import {
  Card,
  Column,
  FieldMessage,
  SectionLabel,
} from "../../../components/ui";
import type { ApplicationControl } from "./application-schema";

/** The fields that decide which jobs the mechanic is alerted to. */
export function CoverageFields({
  control,
}: {
  control: ApplicationControl;
}): ReactElement {
  const baseAirport = useController({ control, name: "baseAirport" });
  const qualifications = useController({ control, name: "qualifications" });

  return (
    <>
      <AirportField
        label="Base airport"
        value={baseAirport.field.value}
        onChange={baseAirport.field.onChange}
        error={baseAirport.fieldState.error?.message}
      />
      <RadiusField control={control} name="radiusNm" />
      <Column gap="sm">
        <SectionLabel>Qualifications (optional)</SectionLabel>
        <Card>
          <QualificationCheckboxes
            value={qualifications.field.value}
            onChange={qualifications.field.onChange}
          />
        </Card>
        <FieldMessage hint="Each counts once dispatch has approved it." />
      </Column>
    </>
  );
}
