import type { ReactElement } from "react";
import { useIsOffline } from "../../api/connectivity";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { Banner } from "../ui";

const TITLE = "The operator sees “location paused”";

function describeCause(isOtherPhone: boolean, isOffline: boolean): string {
  if (isOtherPhone) {
    return "Your other phone has stopped sending its position.";
  }

  return isOffline
    ? "Sharing resumes when you have a signal."
    : "This phone cannot find its position. Check that location is turned on.";
}

export function PausedSharingBanner({
  isOtherPhone,
}: {
  isOtherPhone: boolean;
}): ReactElement {
  const isOffline = useIsOffline();
  useAnnouncement(TITLE);

  return (
    <Banner tone="emphasis" icon="pause-circle-outline" title={TITLE}>
      {describeCause(isOtherPhone, isOffline)}
    </Banner>
  );
}
