import type { ReactElement } from "react";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  QueryFallbackScreen,
  Screen,
  ScreenHeader,
  ScrollContent,
} from "../../../components/screen";
import { Button, SkeletonCard, StateMessage } from "../../../components/ui";
import type { ScreenProps } from "../../../navigation/routes";
import { ApplicationForm } from "./ApplicationForm";

export function OnboardingScreen({
  navigation,
}: ScreenProps<"Onboarding">): ReactElement {
  const profileQuery = useMechanicProfile();
  const profile = profileQuery.data;

  function openHome(): void {
    navigation.popTo("Drawer", { screen: "Home" });
  }

  const header = (
    <ScreenHeader
      title="Your application"
      subtitle="Checked by our dispatch team"
    />
  );

  if (profile === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        query={profileQuery}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard />
            <SkeletonCard lineCount={5} />
          </>
        }
      />
    );
  }

  if (profile?.status === "suspended") {
    return (
      <Screen
        header={header}
        footer={
          <Button label="See why" variant="secondary" onPress={openHome} />
        }
      >
        <ScrollContent>
          <StateMessage
            icon="lock-closed-outline"
            tone="secondary"
            title="Application locked"
            message="You cannot change it while your account is suspended."
          />
        </ScrollContent>
      </Screen>
    );
  }

  return (
    <ApplicationForm header={header} profile={profile} onSubmitted={openHome} />
  );
}
