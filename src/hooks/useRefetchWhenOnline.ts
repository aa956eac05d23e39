import { refreshConnectivity } from "../api/connectivity";
import { useDeviceAdapters } from "../device/device-adapters";

/**
 * For Retry and pull to refresh. The system's offline report can be stale, so it is queried again.
 * While still offline the refetch is skipped, because it would stay pending.
 */
export function useRefetchWhenOnline(): (
  refetch: () => Promise<unknown>,
) => Promise<void> {
  const { connectivity } = useDeviceAdapters();

  return async (refetch) => {
    if (await refreshConnectivity(connectivity)) {
      await refetch();
    }
  };
}
