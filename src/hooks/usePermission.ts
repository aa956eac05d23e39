import { useQuery, useQueryClient } from "@tanstack/react-query";
import { queryKeys } from "../api/query-keys";
import { useDeviceAdapters } from "../device/device-adapters";
import type { PermissionStatus } from "../device/interfaces";

interface Permission {
  /** Undefined until the first check has finished. */
  status: PermissionStatus | undefined;
  /** True when the status is known and is not "granted". */
  isMissing: boolean;
  requestPermission: () => Promise<PermissionStatus>;
  openSettings: () => void;
}

/** Checks again on every return to the foreground, because the user can change it in Settings. */
export function usePermission(name: "location" | "notifications"): Permission {
  const { [name]: adapter, externalApps, crashReporter } = useDeviceAdapters();
  const queryClient = useQueryClient();
  const queryKey = [...queryKeys.device, "permission", name];

  const { data: status } = useQuery({
    queryKey,
    queryFn: () => adapter.getPermission(),
    networkMode: "always",
    staleTime: 0,
  });

  async function requestPermission(): Promise<PermissionStatus> {
    const newStatus = await adapter.requestPermission();
    queryClient.setQueryData(queryKey, newStatus);
    return newStatus;
  }

  function openSettings(): void {
    externalApps.openSettings().catch(crashReporter.reportError);
  }

  return {
    status,
    isMissing: status !== undefined && status !== "granted",
    requestPermission,
    openSettings,
  };
}
