import { useNavigation } from "@react-navigation/native";
import { useState, type ReactElement } from "react";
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
  const [updatedEarnings, setUpdatedEarnings] = useState<Earnings>();

  const header = (
    <ScreenHeader title="Payout account" subtitle="A US bank account" />
  );

  if (profile === null) {
    return <ApplicationRequiredScreen header={header} />;
  }

  if (!updatedEarnings) {
    return (
      <PayoutAccountForm header={header} onConnected={setUpdatedEarnings} />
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
          message={describeNextPayout(updatedEarnings)}
        />
      </ScrollContent>
    </Screen>
  );
}
