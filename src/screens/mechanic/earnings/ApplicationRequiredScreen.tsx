import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen, ScrollContent } from "../../../components/screen";
import { Button, StateMessage } from "../../../components/ui";

/** Earnings and the payout account belong to a mechanic profile, which the application creates. */
export function ApplicationRequiredScreen({
  header,
}: {
  header: ReactElement;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      header={header}
      footer={
        <Button
          label="Start application"
          onPress={() => navigation.navigate("Onboarding")}
        />
      }
    >
      <ScrollContent>
        <StateMessage
          icon="wallet-outline"
          title="Apply to start earning"
          message="You can set up payouts as soon as you have sent your application."
        />
      </ScrollContent>
    </Screen>
  );
}
