import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { NotificationPermissionBanner } from "../../../components/notifications/NotificationPermissionBanner";
import { Screen, ScrollContent } from "../../../components/screen";
import {
  ListRow,
  RowGroup,
  StateMessage,
  TextButton,
} from "../../../components/ui";
import { formatAirportDateTime } from "../../../utils/time";
import { HomeHeader } from "./HomeHeader";
import type { StatusHomeProps } from "./status-home-props";
import { useCurrentUser } from "../../../session/current-user";

export function PendingHome({
  profile,
  onRefresh,
}: StatusHomeProps): ReactElement {
  const { isPaymentDirect } = useCurrentUser();
  const navigation = useNavigation();

  return (
    <Screen header={<HomeHeader profile={profile} />}>
      <ScrollContent onRefresh={onRefresh}>
        <StateMessage
          icon="shield-half"
          title="Under review"
          message="Our dispatch team is checking your ID and certificate. Jobs appear here once you are approved."
        />
        <RowGroup>
          <ListRow
            icon="checkmark"
            tone="success"
            title="Application sent"
            subtitle={formatAirportDateTime(
              profile.appliedAt,
              profile.airport.timeZone,
            )}
          />
          <ListRow
            icon="hourglass-outline"
            tone="emphasis"
            title="ID and certificate check"
            subtitle="We will notify you of the result"
          />
          {!isPaymentDirect &&
            (profile.hasPayoutAccount ? (
              <ListRow
                icon="checkmark"
                tone="success"
                title="Payouts are set up"
                subtitle="Your bank account is connected"
              />
            ) : (
              <ListRow
                icon="wallet-outline"
                title="Set up payouts"
                subtitle="You can do this while you wait"
                onPress={() => navigation.navigate("PayoutAccount")}
              />
            ))}
        </RowGroup>
        <NotificationPermissionBanner />
        <TextButton
          label="Edit application"
          onPress={() => navigation.navigate("Onboarding")}
        />
      </ScrollContent>
    </Screen>
  );
}
