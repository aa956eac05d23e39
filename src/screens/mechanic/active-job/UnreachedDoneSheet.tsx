import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import type { Price } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { createMoneySchema } from "../../../components/form/field-schemas";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { ConfirmSheet } from "../../../components/ui";
import { formatCentsForInput } from "../../../utils/money";

interface UnreachedDoneSheetProps {
  isOpen: boolean;
  onClose: () => void;
  price: Price;
  onDone: (calloutCents: number) => void;
}

/** Done for an aircraft that could not be reached, which proposes the call-out as the whole bill. */
export function UnreachedDoneSheet({
  price,
  onDone,
  ...sheetProps
}: UnreachedDoneSheetProps): ReactElement {
  const maxCents = Math.min(
    price.labourCents + price.calloutCents,
    LIMITS.calloutCents.max,
  );
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(
      z.object({
        calloutCents: createMoneySchema(
          { min: 1_00, max: maxCents },
          "Enter what the trip costs",
        ),
      }),
    ),
    defaultValues: {
      calloutCents:
        price.calloutCents > 0 ? formatCentsForInput(price.calloutCents) : "",
    },
  });

  const confirmDone = handleSubmit(({ calloutCents }) => {
    sheetProps.onClose();
    onDone(calloutCents);
  });

  return (
    <ConfirmSheet
      {...sheetProps}
      title="Bill the call-out only?"
      message="The job ends as “Could not reach the aircraft”. The operator is asked to approve a bill with no labor or parts."
      confirmLabel="Finish and propose it"
      dismissLabel="Not yet"
      onConfirm={confirmDone}
    >
      <FormTextField
        control={control}
        name="calloutCents"
        label="Call-out"
        {...INPUT_PRESETS.money}
        returnKeyType="done"
      />
    </ConfirmSheet>
  );
}
