import { useEffect } from "react";
import { useDeviceAdapters } from "../device/device-adapters";
import { startOutboxDelivery } from "./outbox-delivery";
import { useReadDelivery } from "./unsent-reads";

export function useOutboxDelivery(): void {
  const deviceAdapters = useDeviceAdapters();

  useEffect(() => startOutboxDelivery(deviceAdapters), [deviceAdapters]);
  useReadDelivery();
}
