import { z } from "zod";
import type { User } from "./generated";
import { createPersistedStore } from "../utils/create-persisted-store";

export type Membership = Pick<User, "accountId" | "teamRole">;

interface SessionState {
  /** Kept in `TokenStorage`, never in this store's saved state. */
  token: string | null;
  /** Saved, so that a launch can open the role's Home with no request. */
  user: User | null;
  /** The account that the drafts and the outbox belong to. It outlives an expired session. */
  localDataOwnerId: string | null;
  /** The membership that the cache, the drafts and the outbox belong to. Null except for an operator. */
  localDataMembership: Membership | null;
}

export function getMembership({
  accountId,
  teamRole,
}: Membership): Membership | null {
  return accountId === null ? null : { accountId, teamRole };
}

const savedSessionSchema = z.looseObject({
  user: z
    .looseObject({ id: z.string(), role: z.string().nullable() })
    .nullable(),
});

/** Version 2 added teams. Until then, an operator managed an account of their own id. */
function migrateSession(savedSession: unknown): unknown {
  const { user, ...session } = savedSessionSchema.parse(savedSession);
  if (user?.role !== "operator") {
    const teamFields = {
      accountId: null,
      teamRole: null,
      hasTeam: false,
      permissions: [],
    };
    return { ...session, user: user && { ...user, ...teamFields } };
  }

  const membership = { accountId: user.id, teamRole: "manager" };
  const permissions = [
    "request_work",
    "chat",
    "approve_work",
    "pay",
    "manage_account",
  ];
  return {
    ...session,
    user: { ...user, ...membership, hasTeam: false, permissions },
    localDataMembership: membership,
  };
}

export const useSessionStore = createPersistedStore<SessionState>(
  {
    token: null,
    user: null,
    localDataOwnerId: null,
    localDataMembership: null,
  },
  {
    name: "rampside.session",
    version: 2,
    migrate: migrateSession,
    partialize: ({ user, localDataOwnerId, localDataMembership }) => ({
      user,
      localDataOwnerId,
      localDataMembership,
    }),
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
  const session = useSessionStore.getState();
  if (session.user?.id === user.id) {
    useSessionStore.setState({
      user,
      localDataMembership: session.localDataMembership ?? getMembership(user),
    });
  }
}

/** Call it once the data of the former membership is erased. */
export function confirmMembership(): void {
  useSessionStore.setState(({ user }) => ({
    localDataMembership: user && getMembership(user),
  }));
}

/** Returns to sign-in because the server refused `token`. Unsent work is kept for the same account. */
export function expireSession(token: string | null): void {
  if (token !== null && useSessionStore.getState().token === token) {
    useSessionStore.setState({ token: null, user: null });
  }
}
