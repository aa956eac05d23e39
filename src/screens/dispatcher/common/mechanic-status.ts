import type { MechanicStatus } from "../../../api/generated";
import type { StatusBadgeProps } from "../../../components/ui";

export const MECHANIC_STATUS_APPEARANCE: Record<
  MechanicStatus,
  StatusBadgeProps
> = {
  pending: { label: "Pending", tone: "emphasis" },
  approved: { label: "Approved", tone: "success" },
  rejected: { label: "Rejected", tone: "secondary" },
  suspended: { label: "Suspended", tone: "danger" },
};
