import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import type { Job } from "../../../api/generated";
import { ArrivalPicker } from "../common/ArrivalPicker";
import type { QuoteFormControl } from "./quote-form-schema";

export function ArrivalField({
  control,
  job,
}: {
  control: QuoteFormControl;
  job: Job;
}): ReactElement {
  const { field, fieldState } = useController({ control, name: "etaAt" });

  return (
    <ArrivalPicker
      job={job}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}
