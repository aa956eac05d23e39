import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import {
  QueryFallbackScreen,
  Screen,
  ScrollContent,
} from "../../../components/screen";
import { Button, SkeletonCard, StateMessage } from "../../../components/ui";

interface ProfileLoaderProps {
  header: ReactElement;
  children: (
    profile: MechanicProfile,
    onRefresh: () => Promise<unknown>,
  ) => ReactElement;
}

/** Renders the screen that `children` returns once the mechanic's own profile has loaded. */
export function ProfileLoader({
  header,
  children,
}: ProfileLoaderProps): ReactElement {
  const navigation = useNavigation();
  const profileQuery = useMechanicProfile();

  if (profileQuery.data === undefined) {
    return (
      <QueryFallbackScreen
        header={header}
        query={profileQuery}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard />
          </>
        }
      />
    );
  }

  if (profileQuery.data === null) {
    return (
      <Screen header={header}>
        <ScrollContent>
          <StateMessage
            icon="shield-checkmark-outline"
            title="Apply first"
            message="You can add this once you have sent your application."
          >
            <Button
              label="Get verified"
              onPress={() => navigation.navigate("Onboarding")}
            />
          </StateMessage>
        </ScrollContent>
      </Screen>
    );
  }

  return children(profileQuery.data, profileQuery.refetch);
}
