import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { Screen, ScrollContent } from "../../../components/screen";
import { Button, StateMessage } from "../../../components/ui";
import { DispatchReasonCard } from "./DispatchReasonCard";
import { HomeHeader } from "./HomeHeader";
import type { StatusHomeProps } from "./status-home-props";

export function RejectedHome({
  profile,
  onRefresh,
}: StatusHomeProps): ReactElement {
  const navigation = useNavigation();

  return (
    <Screen
      header={<HomeHeader profile={profile} />}
      footer={
        <Button
          label="Fix and resubmit"
          onPress={() => navigation.navigate("Onboarding")}
        />
      }
    >
      <ScrollContent onRefresh={onRefresh}>
        <StateMessage
          icon="alert-circle-outline"
          tone="danger"
          title="Not approved"
          message="Fix what dispatch found, then send your application again."
        />
        <DispatchReasonCard reason={profile.rejectReason} />
      </ScrollContent>
    </Screen>
  );
}
