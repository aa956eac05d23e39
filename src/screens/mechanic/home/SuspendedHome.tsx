import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen, ScrollContent } from "../../../components/screen";
import { Button, StateMessage } from "../../../components/ui";
import { DispatchReasonCard } from "./DispatchReasonCard";
import { HomeHeader } from "./HomeHeader";
import { RefusedWorkList } from "./RefusedWorkList";
import type { StatusHomeProps } from "./status-home-props";

export function SuspendedHome({
  profile,
  onRefresh,
}: StatusHomeProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      header={<HomeHeader profile={profile} />}
      footer={
        <Button
          label="View earnings"
          icon="wallet-outline"
          variant="secondary"
          onPress={() => navigation.navigate("Drawer", { screen: "Earnings" })}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <StateMessage
          icon="pause-circle-outline"
          tone="danger"
          title="Account suspended"
          message="You cannot see or take jobs until dispatch reinstates you. What you have earned is still paid, and your paid jobs stay in My jobs."
        />
        <DispatchReasonCard reason={profile.suspendReason} />
        <RefusedWorkList />
      </ScrollContent>
    </Screen>
  );
}
