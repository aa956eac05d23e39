import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { Controller, useForm } from "react-hook-form";
import { z } from "zod";
import type { AddAircraftRequest, Aircraft } from "../../../api/generated";
import {
  AIRCRAFT_TYPE_FIELD_PROPS,
  aircraftTypeSchema,
  TAIL_NUMBER_FIELD_PROPS,
  tailNumberSchema,
} from "../../../components/aircraft/aircraft-fields";
import { FormTextField } from "../../../components/form/FormTextField";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { QUALIFICATIONS } from "../../../components/mechanic/mechanic-labels";
import { QualificationCheckboxes } from "../../../components/mechanic/QualificationCheckboxes";
import { RequestErrorBanner } from "../../../components/screen";
import {
  Button,
  Column,
  SectionLabel,
  Sheet,
  type SheetProps,
} from "../../../components/ui";

const aircraftFormSchema = z.object({
  tailNumber: tailNumberSchema,
  aircraftType: aircraftTypeSchema,
  requiredQualifications: z.array(z.enum(QUALIFICATIONS)),
});

interface AircraftFormSheetProps extends Pick<
  SheetProps,
  "isOpen" | "onClose"
> {
  /** The aircraft to edit. Omit it to add one. */
  aircraft?: Aircraft;
  onSubmit: (values: AddAircraftRequest) => Promise<unknown>;
}

/** Closing the sheet keeps what was typed for the next time that it opens. */
export function AircraftFormSheet({
  aircraft,
  onSubmit,
  ...sheetProps
}: AircraftFormSheetProps): ReactElement {
  const form = useForm({
    resolver: zodResolver(aircraftFormSchema),
    values: {
      tailNumber: aircraft?.tailNumber ?? "",
      aircraftType: aircraft?.aircraftType ?? "",
      requiredQualifications: aircraft?.requiredQualifications ?? [],
    },
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await onSubmit(values);
      sheetProps.onClose();
      form.resetField("tailNumber");
      form.resetField("aircraftType");
      form.resetField("requiredQualifications");
    },
    { tailNumber: "tailNumber", aircraftType: "aircraftType" },
  );

  return (
    <Sheet {...sheetProps} title={aircraft ? "Edit aircraft" : "Add aircraft"}>
      <FormTextField
        {...TAIL_NUMBER_FIELD_PROPS}
        control={form.control}
        name="tailNumber"
        hint={
          aircraft?.jobCount
            ? "If you correct it, its jobs stay with this aircraft."
            : undefined
        }
        onSubmitEditing={() => form.setFocus("aircraftType")}
      />
      <FormTextField
        {...AIRCRAFT_TYPE_FIELD_PROPS}
        control={form.control}
        name="aircraftType"
        onSubmitEditing={submitForm}
      />
      <Column gap="xs">
        <SectionLabel>Its jobs require (optional)</SectionLabel>
        <Controller
          control={form.control}
          name="requiredQualifications"
          render={({ field }) => (
            <QualificationCheckboxes
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
      </Column>
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
      <Button label="Save" isBusy={isSubmitting} onPress={submitForm} />
    </Sheet>
  );
}
