import type { ReactElement } from "react";
import type { RepeatAlertMutation } from "../../../api/dispatch-jobs";
import type { AlertResult, UnreachedReason } from "../../../api/generated";
import { LIMITS } from "../../../api/generated/limits";
import { RequestErrorBanner } from "../../../components/screen";
import { Banner } from "../../../components/ui";
import { useAnnouncement } from "../../../hooks/useAnnouncement";
import { formatCount } from "../../../utils/text";

const UNREACHED_EXPLANATIONS: Record<UnreachedReason, string> = {
  off_duty: "The mechanics in range are off duty. Try calling one.",
  declined:
    "Every mechanic in range has declined. Invite one from farther away.",
  outside_radius:
    "This airport is outside every mechanic's radius. Invite the nearest.",
  no_candidates: `No mechanic within ${LIMITS.candidateRadiusNm} nm can take this job.`,
};

function describeAlertResult({
  isSent,
  mechanicCount,
  unreachedReason,
}: AlertResult): string {
  if (unreachedReason !== null) {
    return `Reached nobody. ${UNREACHED_EXPLANATIONS[unreachedReason]}`;
  }

  return isSent
    ? `Sent again to ${formatCount(mechanicCount, "mechanic")}.`
    : "An alert went out less than a minute ago, so no other was sent.";
}

export function RepeatAlertResult({
  repeatAlert,
}: {
  repeatAlert: RepeatAlertMutation;
}): ReactElement {
  const result = repeatAlert.data;
  useAnnouncement(result && describeAlertResult(result));

  if (!result) {
    return (
      <RequestErrorBanner
        error={repeatAlert.error}
        onRetry={repeatAlert.mutate}
      />
    );
  }

  const isDelivered = result.isSent && result.mechanicCount > 0;
  return (
    <Banner
      tone={isDelivered ? "success" : "emphasis"}
      icon={isDelivered ? "checkmark-circle" : "information-circle"}
    >
      {describeAlertResult(result)}
    </Banner>
  );
}
