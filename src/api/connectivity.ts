import { onlineManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";
import { create } from "zustand";
import type { ConnectivityAdapter } from "../device/interfaces";

// A phone in a hangar can report a network over which nothing gets through.
const useReachabilityStore = create(() => ({ isServerReachable: true }));

/** Records the outcome of the latest request or socket connection. */
export function setServerReachable(isServerReachable: boolean): void {
  useReachabilityStore.setState({ isServerReachable });
}

/** Queries the system again, and resolves to whether the phone is online. */
export async function refreshConnectivity(
  connectivity: ConnectivityAdapter,
): Promise<boolean> {
  const isOnline = await connectivity.checkIsOnline();
  onlineManager.setOnline(isOnline);
  return isOnline;
}

export function useIsDeviceOnline(): boolean {
  return useSyncExternalStore(onlineManager.subscribe, () =>
    onlineManager.isOnline(),
  );
}

/** True when the phone has no network or the server does not answer. */
export function useIsOffline(): boolean {
  const isDeviceOnline = useIsDeviceOnline();
  const isServerReachable = useReachabilityStore(
    (state) => state.isServerReachable,
  );

  return !isDeviceOnline || !isServerReachable;
}
