import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
import { useEarnings } from "../../../api/earnings";
import type { Earnings } from "../../../api/generated";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, StateMessage } from "../../../components/ui";
import { formatCents } from "../../../utils/money";
import { ApplicationRequiredScreen } from "./ApplicationRequiredScreen";
import { formatPayoutDate } from "../common/payout-labels";
import { PayoutAccountForm } from "./PayoutAccountForm";
import {
  describePendingAccount,
  VerifyIdentityButton,
} from "./PendingAccountCard";

function describeNextPayout({
  nextPayoutDate,
  nextPayoutCents,
  payoutAccountLast4,
}: Earnings): string {
  const account = `the account ending ${payoutAccountLast4}`;

  return nextPayoutDate === null
    ? `Your payouts go to ${account}.`
    : `${formatCents(nextPayoutCents)} goes to ${account} on ${formatPayoutDate(nextPayoutDate)}.`;
}

/** Follows an account through its identity checks. Undefined once they have failed. */
function findAccountState(
  response: Earnings,
  current: Earnings = response,
): Earnings | undefined {
  if (response.pendingAccount === null) {
    return response;
  }

  const isVerified =
    current.payoutAccountLast4 === response.pendingAccount.accountLast4;
  return isVerified || current.pendingAccount ? current : undefined;
}

export function PayoutAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useMechanicProfile().data;
  const currentEarnings = useEarnings().data;
  const [response, setResponse] = useState<Earnings>();

  const header = (
    <ScreenHeader title="Payout account" subtitle="A US bank account" />
  );

  if (profile === null) {
    return <ApplicationRequiredScreen header={header} />;
  }

  const earnings = response && findAccountState(response, currentEarnings);
  const pendingAccount = earnings?.pendingAccount;

  if (pendingAccount) {
    return (
      <Screen
        header={header}
        footer={
          pendingAccount.verificationUrl === null ? (
            <Button label="Done" onPress={navigation.goBack} />
          ) : (
            <VerifyIdentityButton />
          )
        }
      >
        <ScrollContent>
          <StateMessage
            icon="finger-print"
            tone="emphasis"
            {...describePendingAccount(pendingAccount)}
          />
        </ScrollContent>
      </Screen>
    );
  }

  if (!earnings) {
    return <PayoutAccountForm header={header} onConnected={setResponse} />;
  }

  return (
    <Screen
      header={header}
      footer={<Button label="Done" onPress={navigation.goBack} />}
    >
      <ScrollContent>
        <StateMessage
          icon="checkmark-circle"
          tone="success"
          title="Account connected"
          message={describeNextPayout(earnings)}
        />
      </ScrollContent>
    </Screen>
  );
}
