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
      const request =
        status === "granted"
          ? await notifications.getPushToken()
          : { token: null };

      // When no token could be fetched, the server keeps the one that it has.
      if (request !== null) {
        await putPushToken(request);
      }
      return request;
    },
    enabled: status !== undefined,
    staleTime: 0,
  });
}
