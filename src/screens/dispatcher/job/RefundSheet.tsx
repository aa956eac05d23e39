import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm, useWatch } from "react-hook-form";
import { z } from "zod";
import { useRefundPayment } from "../../../api/dispatch-jobs";
import type { DispatchJob } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import {
  createMoneySchema,
  createTextSchema,
} from "../../../components/form/field-schemas";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import { useJobConfirmation } from "../../../components/job/useJobConfirmation";
import { RequestErrorBanner } from "../../../components/screen";
import { ConfirmSheet } from "../../../components/ui";
import { formatCents, formatCentsForInput } from "../../../utils/money";

const NOTHING_LEFT_REFUSAL = {
  title: "Nothing left to refund",
  message: "This payment has now been refunded in full.",
  dismissLabel: "Review job",
};

function createRefundSchema(refundableCents: number) {
  return z.object({
    amountCents: createMoneySchema({ min: 1, max: refundableCents }),
    reason: createTextSchema(LIMITS.noteLength, "Write a few words first"),
  });
}

function describeEffect({ hasUnsentEarnings }: DispatchJob): string {
  return hasUnsentEarnings
    ? "The money goes back to the card. The mechanic's share of it comes out of their earnings."
    : "The money goes back to the card. The mechanic's payout has already left, so Rampside bears their share.";
}

interface RefundSheetProps {
  job: DispatchJob;
  totalCents: number;
  isOpen: boolean;
  onClose: () => void;
}

export function RefundSheet({
  job,
  totalCents,
  ...sheetProps
}: RefundSheetProps): ReactElement {
  const refundPayment = useRefundPayment(job.id);
  const { confirmCommand, refusal } = useJobConfirmation(
    job.version,
    sheetProps.isOpen,
    "You did not refund this job",
  );

  const refundableCents = totalCents - job.refundedCents;
  const schema = createRefundSchema(refundableCents);
  const form = useForm({
    resolver: zodResolver(schema),
    values: { amountCents: formatCentsForInput(refundableCents), reason: "" },
    resetOptions: { keepDirtyValues: true },
  });
  const typedAmount = schema.shape.amountCents.safeParse(
    useWatch({ control: form.control, name: "amountCents" }),
  );

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    async (values) => {
      await confirmCommand((expectedVersion) =>
        refundPayment.mutateAsync({ ...values, expectedVersion }),
      );
      sheetProps.onClose();
      form.reset(undefined, { keepDirtyValues: false });
    },
    { amountCents: "amountCents", reason: "reason" },
  );

  const isNothingLeft = sheetProps.isOpen && refundableCents === 0;

  return (
    <ConfirmSheet
      {...sheetProps}
      refusal={refusal ?? (isNothingLeft ? NOTHING_LEFT_REFUSAL : undefined)}
      title="Refund the operator?"
      message={describeEffect(job)}
      confirmLabel={
        typedAmount.success
          ? `Refund ${formatCents(typedAmount.data)}`
          : "Refund"
      }
      isDestructive
      isBusy={isSubmitting}
      onConfirm={submitForm}
    >
      <FormTextField
        {...INPUT_PRESETS.money}
        control={form.control}
        name="amountCents"
        label="Amount"
        hint={
          job.refundedCents === 0
            ? `All or part of the ${formatCents(totalCents)} paid`
            : `${formatCents(refundableCents)} is left of the ${formatCents(totalCents)} paid`
        }
        selectTextOnFocus
      />
      <FormTextField
        control={form.control}
        name="reason"
        label="Reason"
        placeholder="Kept in the audit log"
        multiline
      />
      <RequestErrorBanner error={submitError} onRetry={submitForm} />
    </ConfirmSheet>
  );
}
