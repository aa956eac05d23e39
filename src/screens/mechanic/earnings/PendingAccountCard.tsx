import type { ReactElement } from "react";
import { useCheckPayoutAccount } from "../../../api/earnings";
import type { PendingPayoutAccount } from "../../../api/generated";
import { RequestErrorBanner } from "../../../components/screen";
import { Button, Card, ListRow } from "../../../components/ui";
import { useProcessorPage } from "../../../hooks/useProcessorPage";

export function VerifyIdentityButton(): ReactElement {
  const checkAccount = useCheckPayoutAccount();
  const openPage = useProcessorPage(async () => {
    const { pendingAccount } = await checkAccount.mutateAsync();
    return pendingAccount && pendingAccount.verificationUrl;
  });

  return (
    <>
      <RequestErrorBanner error={openPage.error} onRetry={openPage.mutate} />
      <Button
        label="Verify identity"
        icon="open-outline"
        isBusy={openPage.isPending}
        onPress={openPage.mutate}
      />
    </>
  );
}

export function describePendingAccount({
  accountLast4,
  verificationUrl,
}: PendingPayoutAccount): { title: string; message: string } {
  return verificationUrl === null
    ? {
        title: "Identity check under review",
        message: `We will tell you when the account ending ${accountLast4} can take payouts.`,
      }
    : {
        title: "Verify your identity",
        message: `Our payment processor must check who you are before the account ending ${accountLast4} can take payouts.`,
      };
}

export function PendingAccountCard({
  account,
  onPress,
}: {
  account: PendingPayoutAccount;
  onPress?: () => void;
}): ReactElement {
  const { title, message } = describePendingAccount(account);

  return (
    <Card>
      <ListRow
        icon="finger-print"
        tone="emphasis"
        title={title}
        subtitle={message}
        onPress={onPress}
      />
    </Card>
  );
}
