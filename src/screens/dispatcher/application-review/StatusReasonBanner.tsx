import type { ReactElement } from "react";
import type { DispatchMechanic } from "../../../api/generated";
import { Banner } from "../../../components/ui";

export function StatusReasonBanner({
  mechanic,
}: {
  mechanic: DispatchMechanic;
}): ReactElement | null {
  switch (mechanic.status) {
    case "rejected":
      return (
        <Banner
          tone="secondary"
          icon="close-circle-outline"
          title="Rejected until they apply again"
        >
          {mechanic.rejectReason}
        </Banner>
      );
    case "suspended":
      return (
        <Banner
          tone="danger"
          icon="ban-outline"
          title="Suspended from all jobs"
        >
          {mechanic.suspendReason}
        </Banner>
      );
    default:
      return null;
  }
}
