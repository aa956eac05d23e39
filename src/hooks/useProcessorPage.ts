import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useDeviceAdapters } from "../device/device-adapters";
import { useForegroundEffect } from "./useForegroundEffect";

/**
 * Opens a page that the payment processor hosts. Its URL expires, so `checkStatus` fetches a current
 * one first, or null if the page is no longer needed. It runs again when the user comes back.
 */
export function useProcessorPage(
  checkStatus: () => Promise<string | null>,
): UseMutationResult<void, Error, void> {
  const { externalApps } = useDeviceAdapters();
  const { mutate: checkOnReturn } = useMutation({ mutationFn: checkStatus });
  useForegroundEffect(checkOnReturn);

  return useMutation({
    async mutationFn() {
      const url = await checkStatus();
      if (url !== null) {
        await externalApps.openWebPage(url);
      }
    },
  });
}
