import type { Session } from "../api/generated";
import { clearQueryCache, restoreQueryCache } from "../api/query-persistence";
import type { DeviceAdapters } from "../device/device-adapters";
import { loadPersistedStore } from "../utils/create-persisted-store";
import { getMembership, useSessionStore } from "../api/session-store";
import { clearLocalData, loadLocalData } from "./local-data";

/** Rejects when storage cannot be read, as on a locked phone. That never signs the user out. */
export async function restoreSession({
  tokenStorage,
  crashReporter,
}: DeviceAdapters): Promise<void> {
  const [token] = await Promise.all([
    tokenStorage.readToken(),
    loadPersistedStore(useSessionStore),
    loadLocalData(),
  ]);
  const { user } = useSessionStore.getState();

  if (token === null || user === null) {
    useSessionStore.setState({ token: null, user: null });
    return;
  }

  // A cache that cannot be read is discarded and fetched again.
  await restoreQueryCache(user.id).catch(crashReporter.reportError);
  useSessionStore.setState({ token });
}

export async function startSession(
  deviceAdapters: DeviceAdapters,
  { token, user }: Session,
): Promise<void> {
  const { localDataOwnerId, localDataMembership } = useSessionStore.getState();
  const isSameOwner = localDataOwnerId === user.id;
  if (!isSameOwner) {
    await clearLocalData(deviceAdapters);
  }

  await clearQueryCache();
  await deviceAdapters.tokenStorage.writeToken(token);
  await useSessionStore.setState({
    token,
    user,
    localDataOwnerId: user.id,
    localDataMembership:
      (isSameOwner ? localDataMembership : null) ?? getMembership(user),
  });
}

/** Removes the account from this phone. Its token stays stored until `useSessionRevocation` has reached the server. */
export async function endSession(
  deviceAdapters: DeviceAdapters,
): Promise<void> {
  await useSessionStore.setState({
    token: null,
    user: null,
    localDataOwnerId: null,
    localDataMembership: null,
  });
  await clearLocalData(deviceAdapters);
}

/** For a session that the server has already ended, by sign-out or deletion. */
export async function endRevokedSession(
  deviceAdapters: DeviceAdapters,
): Promise<void> {
  await Promise.all([
    deviceAdapters.tokenStorage.deleteToken(),
    endSession(deviceAdapters),
  ]);
}
