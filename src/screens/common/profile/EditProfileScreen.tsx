import type { ReactElement } from "react";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import { QueryFallbackScreen, ScreenHeader } from "../../../components/screen";
import { SkeletonCard } from "../../../components/ui";
import { useCurrentUser } from "../../../session/current-user";
import { AccountForm } from "./edit/AccountForm";
import { MechanicProfileForm } from "./edit/MechanicProfileForm";

function EditMechanicProfile(): ReactElement {
  const profile = useMechanicProfile();

  if (profile.data === undefined) {
    return (
      <QueryFallbackScreen
        header={<ScreenHeader title="Edit profile" />}
        query={profile}
        skeleton={
          <>
            <SkeletonCard />
            <SkeletonCard lineCount={4} />
          </>
        }
      />
    );
  }

  return profile.data === null ? (
    <AccountForm />
  ) : (
    <MechanicProfileForm profile={profile.data} />
  );
}

export function EditProfileScreen(): ReactElement {
  const { role } = useCurrentUser();
  return role === "mechanic" ? <EditMechanicProfile /> : <AccountForm />;
}
