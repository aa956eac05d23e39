import type { TeamPermission, User } from "./generated";
import { useSessionStore } from "./session-store";

/** Permissions restrict only an account's members, so this is true for a mechanic or a dispatcher. */
export function hasPermission(user: User, permission: TeamPermission): boolean {
  return user.role !== "operator" || user.permissions.includes(permission);
}

export function useHasPermission(permission: TeamPermission): boolean {
  return useSessionStore(
    ({ user }) => user !== null && hasPermission(user, permission),
  );
}
