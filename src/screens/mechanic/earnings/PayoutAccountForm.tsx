import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";
import { useConnectPayoutAccount, useEarnings } from "../../../api/earnings";
import type { Earnings } from "../../../api/generated";
import { DiscardChangesSheet } from "../../../components/form/DiscardChangesSheet";
import { FormTextField } from "../../../components/form/FormTextField";
import { INPUT_PRESETS } from "../../../components/form/input-presets";
import { useFormSubmission } from "../../../components/form/useFormSubmission";
import {
  RequestErrorBanner,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { Banner, Button, Card, Column, ListRow } from "../../../components/ui";
import { nameSchema } from "../../../components/form/field-schemas";
import { formatCents } from "../../../utils/money";
import { PendingAccountCard } from "./PendingAccountCard";

// The server checks the digits and the routing checksum, and its messages appear under these fields.
const payoutAccountSchema = z.object({
  accountHolderName: nameSchema,
  routingNumber: z.string().trim().min(1, "Enter the routing number"),
  accountNumber: z.string().trim().min(1, "Enter the account number"),
});

/** Keeps the numbers out of the keyboard's dictionary and the phone's autofill store. */
const BANK_NUMBER_PRESET = {
  inputMode: "numeric",
  autoComplete: "off",
  autoCorrect: false,
  importantForAutofill: "no",
} as const;

function AccountStatusCard({
  earnings: { payoutAccountLast4, heldCents },
}: {
  earnings: Earnings;
}): ReactElement {
  return (
    <Card>
      {payoutAccountLast4 === null ? (
        <ListRow
          icon="wallet-outline"
          tone="emphasis"
          title={
            heldCents > 0
              ? `${formatCents(heldCents)} is waiting`
              : "Get paid for your jobs"
          }
          subtitle="Your earnings are held until you connect an account."
        />
      ) : (
        <ListRow
          icon="business-outline"
          tone="success"
          title={`Account ending ${payoutAccountLast4}`}
          subtitle="Your payouts go here. Enter another account to replace it."
        />
      )}
    </Card>
  );
}

interface PayoutAccountFormProps {
  header: ReactElement;
  onConnected: (earnings: Earnings) => void;
}

export function PayoutAccountForm({
  header,
  onConnected,
}: PayoutAccountFormProps): ReactElement {
  const earnings = useEarnings().data;
  const connectAccount = useConnectPayoutAccount();
  const form = useForm({
    resolver: zodResolver(payoutAccountSchema),
    defaultValues: {
      accountHolderName: "",
      routingNumber: "",
      accountNumber: "",
    },
  });

  const { submitForm, isSubmitting, submitError } = useFormSubmission(
    form,
    (account) => connectAccount.mutateAsync(account).then(onConnected),
    {
      accountHolderName: "accountHolderName",
      routingNumber: "routingNumber",
      accountNumber: "accountNumber",
    },
  );

  return (
    <Screen
      header={header}
      footer={
        <>
          <RequestErrorBanner error={submitError} onRetry={submitForm} />
          <Button
            label="Connect account"
            isBusy={isSubmitting}
            onPress={submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <Column gap="lg">
          {earnings?.pendingAccount && (
            <PendingAccountCard account={earnings.pendingAccount} />
          )}
          {earnings && <AccountStatusCard earnings={earnings} />}
          <FormTextField
            control={form.control}
            name="accountHolderName"
            label="Name on the account"
            {...INPUT_PRESETS.name}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("routingNumber")}
          />
          <FormTextField
            control={form.control}
            name="routingNumber"
            label="Routing number"
            hint="The 9 digits at the bottom left of a check."
            {...BANK_NUMBER_PRESET}
            returnKeyType="next"
            submitBehavior="submit"
            onSubmitEditing={() => form.setFocus("accountNumber")}
          />
          <FormTextField
            control={form.control}
            name="accountNumber"
            label="Account number"
            {...BANK_NUMBER_PRESET}
            returnKeyType="done"
          />
          <Banner tone="info" icon="lock-closed-outline">
            These numbers go to our payment processor. Rampside keeps only the
            last four digits.
          </Banner>
        </Column>
      </ScrollContent>
      <DiscardChangesSheet
        hasUnsavedChanges={form.formState.isDirty && !isSubmitting}
      />
    </Screen>
  );
}
