import type { User } from "./generated";
import { createPersistedStore } from "../utils/create-persisted-store";

interface SessionState {
  /** Kept in `TokenStorage`, never in this store's saved state. */
  token: string | null;
  /** Saved, so that a launch can open the role's Home with no request. */
  user: User | null;
  /** The account that the drafts and the outbox belong to. It outlives an expired session. */
  localDataOwnerId: string | null;
}

export const useSessionStore = createPersistedStore<SessionState>(
  { token: null, user: null, localDataOwnerId: null },
  {
    name: "rampside.session",
    version: 1,
    partialize: ({ user, localDataOwnerId }) => ({ user, localDataOwnerId }),
  },
);

/** True when the session ended without a sign-out on this phone, which would have erased the local data. */
export function useHasSessionExpired(): boolean {
  return useSessionStore(
    ({ user, localDataOwnerId }) => user === null && localDataOwnerId !== null,
  );
}

/** Ignores a response that arrives after its user has signed out. */
export function updateSessionUser(user: User): void {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user });
  }
}

/** Returns to sign-in because the server refused `token`. Unsent work is kept for the same account. */
export function expireSession(token: string | null): void {
  if (token !== null && useSessionStore.getState().token === token) {
    useSessionStore.setState({ token: null, user: null });
  }
}
