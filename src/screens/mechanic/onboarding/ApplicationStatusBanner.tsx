import type { ReactElement } from "react";
import type { MechanicProfile } from "../../../api/generated";
import { Banner } from "../../../components/ui";

export function ApplicationStatusBanner({
  profile,
}: {
  profile: MechanicProfile;
}): ReactElement | null {
  switch (profile.status) {
    case "rejected":
      return (
        <Banner tone="danger" icon="alert-circle" title="What to fix">
          {profile.rejectReason}
        </Banner>
      );
    case "approved":
      return (
        <Banner tone="emphasis" icon="warning-outline">
          Changing your ID, selfie, legal name or certificate number returns you
          to review.
        </Banner>
      );
    default:
      return null;
  }
}
