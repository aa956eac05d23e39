import {
  addNetworkStateListener,
  getNetworkStateAsync,
  type NetworkState,
} from "expo-network";
import type { ConnectivityAdapter } from "../device/interfaces";

/** `isInternetReachable` is ignored: the app's own requests show whether the server answers. */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const connectivityAdapter: ConnectivityAdapter = {
  checkIsOnline: () => getNetworkStateAsync().then(isOnline, () => true),

  subscribeToChanges(listener) {
    const subscription = addNetworkStateListener((state) =>
      listener(isOnline(state)),
    );
    return () => subscription.remove();
  },
};
