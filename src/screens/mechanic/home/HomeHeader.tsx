import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { DrawerHeader } from "../../../components/screen";
import { useCurrentTime } from "../../../hooks/useCurrentTime";
import { useIsCompactWidth } from "../../../hooks/useIsCompactWidth";
import { useCurrentUser } from "../../../session/current-user";
import { joinDetails } from "../../../utils/text";

function getGreeting(nowMs: number): string {
  const hour = new Date(nowMs).getHours();
  if (hour < 12) {
    return "Good morning";
  }

  return hour < 17 ? "Good afternoon" : "Good evening";
}

export function HomeHeader({
  profile,
}: {
  profile?: MechanicProfile;
}): ReactElement {
  const [firstName] = useCurrentUser().displayName.split(" ");
  const nowMs = useCurrentTime();
  const isCompact = useIsCompactWidth();

  const greeting = isCompact ? "Hello" : getGreeting(nowMs);
  const isApplicant = !profile || profile.status === "pending";

  return (
    <DrawerHeader
      title={`${isApplicant ? "Welcome" : greeting}, ${firstName}`}
      subtitle={
        profile &&
        joinDetails(
          profile.airport.displayCode,
          `${profile.radiusNm} nm radius`,
        )
      }
    />
  );
}
