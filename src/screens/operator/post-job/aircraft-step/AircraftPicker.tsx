import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";
import { useAircraftList } from "../../../../api/aircraft";
import type { Aircraft } from "../../../../api/generated";
import {
  AIRCRAFT_TYPE_FIELD_PROPS,
  TAIL_NUMBER_FIELD_PROPS,
} from "../../../../components/aircraft/aircraft-fields";
import { FormTextField } from "../../../../components/form/FormTextField";
import {
  Column,
  FieldMessage,
  Row,
  SectionLabel,
  TextButton,
} from "../../../../components/ui";
import type { FormSectionProps } from "../post-job-schema";
import { SavedAircraftOptions } from "./SavedAircraftOptions";
import { useSavedRequirements } from "./useSavedRequirements";

const TYPE_HINT = "It tells mechanics which tools and parts to bring.";

/** Offers the saved aircraft, and text fields for any other. With no list, it shows only the text fields. */
export function AircraftPicker({
  form,
  values,
}: FormSectionProps): ReactElement {
  const aircraftList = useAircraftList();
  useSavedRequirements({ form, values }, aircraftList.data);
  const { errors } = useFormState({
    control: form.control,
    name: "tailNumber",
  });

  // Keeps the text fields open when the typed text matches a saved aircraft.
  const [isTyping, setIsTyping] = useState(false);

  const hasOptions =
    aircraftList.isLoading || Boolean(aircraftList.data?.length);
  const matchingAircraft = aircraftList.data?.find(
    ({ tailNumber, aircraftType }) =>
      tailNumber === values.tailNumber &&
      (aircraftType === null || aircraftType === values.aircraftType),
  );
  const areFieldsOpen =
    isTyping || !hasOptions || (values.tailNumber !== "" && !matchingAircraft);

  function selectAircraft(aircraft: Aircraft | null): void {
    setIsTyping(aircraft === null);
    form.setValue("tailNumber", aircraft?.tailNumber ?? "", {
      shouldDirty: true,
    });
    form.setValue("aircraftType", aircraft?.aircraftType ?? "", {
      shouldDirty: true,
    });
  }

  return (
    <>
      {hasOptions && (
        <Column gap="sm">
          <SectionLabel>Aircraft</SectionLabel>
          <SavedAircraftOptions
            query={aircraftList}
            selectedId={areFieldsOpen ? undefined : matchingAircraft?.id}
            onSelect={selectAircraft}
          />
          {!areFieldsOpen && (
            <>
              {matchingAircraft?.aircraftType === null && (
                <FormTextField
                  {...AIRCRAFT_TYPE_FIELD_PROPS}
                  control={form.control}
                  name="aircraftType"
                  hint={TYPE_HINT}
                />
              )}
              <FieldMessage error={errors.tailNumber && "Choose an aircraft"} />
              <Row>
                <TextButton
                  icon="add"
                  label="Another tail number"
                  onPress={() => selectAircraft(null)}
                />
              </Row>
            </>
          )}
        </Column>
      )}
      {areFieldsOpen && (
        <>
          <FormTextField
            {...TAIL_NUMBER_FIELD_PROPS}
            control={form.control}
            name="tailNumber"
            autoFocus={isTyping}
            onFocus={() => setIsTyping(true)}
            onSubmitEditing={() => form.setFocus("aircraftType")}
          />
          <FormTextField
            {...AIRCRAFT_TYPE_FIELD_PROPS}
            control={form.control}
            name="aircraftType"
            hint={TYPE_HINT}
            onFocus={() => setIsTyping(true)}
          />
        </>
      )}
    </>
  );
}
