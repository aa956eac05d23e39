import { useQuery } from "@tanstack/react-query";
import { putPushToken } from "../api/notifications";
import { queryKeys } from "../api/query-keys";
import { useDeviceAdapters } from "../device/device-adapters";
import { usePermission } from "../hooks/usePermission";

/** A query, so that it waits for a network and repeats in the foreground, which picks up a rotated token. */
export function usePushRegistration(): void {
  const { notifications } = useDeviceAdapters();
  const { status } = usePermission("notifications");

  useQuery({
    queryKey: [...queryKeys.device, "pushToken", status],
    async queryFn() {
      const token =
        status === "granted" ? await notifications.getPushToken() : null;
      await putPushToken(token);
      return token;
    },
    enabled: status !== undefined,
    staleTime: 0,
  });
}
