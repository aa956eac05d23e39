import type { ReactElement } from "react";
import type { Job, Urgency } from "../../api/generated";
import { StatusBadge } from "../ui";
import { getJobAppearance, URGENCY_APPEARANCE } from "./job-labels";

export function JobStatusBadge({
  job,
}: {
  job: Pick<Job, "status" | "paymentStatus" | "refundedCents">;
}): ReactElement {
  const { label, tone } = getJobAppearance(job);
  return <StatusBadge label={label} tone={tone} />;
}

export function UrgencyBadge({ urgency }: { urgency: Urgency }): ReactElement {
  const { label, tone, icon } = URGENCY_APPEARANCE[urgency];
  return (
    <StatusBadge
      label={label}
      tone={tone}
      icon={urgency === "aog_now" ? icon : undefined}
    />
  );
}

export function LocationPausedBadge(): ReactElement {
  return <StatusBadge label="location paused" tone="emphasis" icon="pause" />;
}
