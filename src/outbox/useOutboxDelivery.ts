import { useEffect } from "react";
import { useDeviceAdapters } from "../device/device-adapters";
import { startOutboxDelivery } from "./outbox-delivery";

export function useOutboxDelivery(): void {
  const deviceAdapters = useDeviceAdapters();

  useEffect(() => startOutboxDelivery(deviceAdapters), [deviceAdapters]);
}
