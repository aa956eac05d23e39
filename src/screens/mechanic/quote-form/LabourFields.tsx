import type { ReactElement } from "react";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { Column, Row } from "../../../components/ui";
import type { QuoteFormControl } from "./quote-form-schema";

interface LabourFieldsProps {
  control: QuoteFormControl;
  onFocusField: (name: "rateCents" | "calloutCents") => void;
}

export function LabourFields({
  control,
  onFocusField,
}: LabourFieldsProps): ReactElement {
  return (
    <>
      <Row align="flex-start">
        <Column fill>
          <FormTextField
            control={control}
            name="hours"
            label="Hours"
            {...INPUT_PRESETS.hours}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => onFocusField("rateCents")}
          />
        </Column>
        <Column fill>
          <FormTextField
            control={control}
            name="rateCents"
            label="Hourly rate"
            {...INPUT_PRESETS.money}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => onFocusField("calloutCents")}
          />
        </Column>
      </Row>
      <FormTextField
        control={control}
        name="calloutCents"
        label="Call-out"
        hint="Your flat charge for the trip. Leave it blank for none."
        {...INPUT_PRESETS.money}
        returnKeyType="done"
      />
    </>
  );
}
