import type { UserRole } from "../../api/generated";

export const ROLE_LABELS: Record<UserRole, string> = {
  operator: "Operator",
  mechanic: "Mechanic",
  dispatcher: "Dispatcher",
};
