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

export function PayoutAccountScreen(): ReactElement {
  const navigation = useNavigation();
  const profile = useMechanicProfile().data;
  const earnings = useEarnings().data;
  const [sentLast4, setSentLast4] = useState<string | null>(null);

  const header = (
    <ScreenHeader title="Payout account" subtitle="A US bank account" />
  );

  if (profile === null) {
    return <ApplicationRequiredScreen header={header} />;
  }

  const isActive =
    sentLast4 !== null && earnings?.payoutAccountLast4 === sentLast4;
  const pendingAccount = sentLast4 !== null && earnings?.pendingAccount;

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

  if (!isActive) {
    return (
      <PayoutAccountForm
        header={header}
        onConnected={(updated) =>
          setSentLast4(
            updated.pendingAccount?.accountLast4 ?? updated.payoutAccountLast4,
          )
        }
      />
    );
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
