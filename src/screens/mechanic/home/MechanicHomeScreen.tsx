import type { ReactElement } from "react";
import { useMechanicProfile } from "../../../api/mechanic-profile";
import { QueryFallbackScreen } from "../../../components/screen";
import { SkeletonCard } from "../../../components/ui";
import { ApprovedHome } from "./ApprovedHome";
import { HomeHeader } from "./HomeHeader";
import { NewMechanicHome } from "./NewMechanicHome";
import { PendingHome } from "./PendingHome";
import { RejectedHome } from "./RejectedHome";
import { SuspendedHome } from "./SuspendedHome";

const HOMES_BY_STATUS = {
  pending: PendingHome,
  approved: ApprovedHome,
  rejected: RejectedHome,
  suspended: SuspendedHome,
};

export function MechanicHomeScreen(): ReactElement {
  const profileQuery = useMechanicProfile();
  const profile = profileQuery.data;

  if (profile === undefined) {
    return (
      <QueryFallbackScreen
        header={<HomeHeader />}
        query={profileQuery}
        skeleton={
          <>
            <SkeletonCard lineCount={4} />
            <SkeletonCard lineCount={3} />
            <SkeletonCard lineCount={3} />
          </>
        }
      />
    );
  }

  if (profile === null) {
    return <NewMechanicHome />;
  }

  const StatusHome = HOMES_BY_STATUS[profile.status];
  return <StatusHome profile={profile} onRefresh={profileQuery.refetch} />;
}
