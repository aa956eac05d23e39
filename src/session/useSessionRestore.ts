import { useCallback, useEffect, useState } from "react";
import { useDeviceAdapters } from "../device/device-adapters";
import { useForegroundEffect } from "../hooks/useForegroundEffect";
import { restoreSession } from "./session-lifecycle";

type RestoreStatus = "pending" | "failed" | "restored";

export function useSessionRestore(): {
  restoreStatus: RestoreStatus;
  runRestore: () => void;
} {
  const deviceAdapters = useDeviceAdapters();
  const [restoreStatus, setRestoreStatus] = useState<RestoreStatus>("pending");

  const runRestore = useCallback(() => {
    restoreSession(deviceAdapters).then(
      () => setRestoreStatus("restored"),
      (error: unknown) => {
        deviceAdapters.crashReporter.reportError(error);
        setRestoreStatus("failed");
      },
    );
  }, [deviceAdapters]);

  useEffect(runRestore, [runRestore]);

  useForegroundEffect(() => {
    if (restoreStatus === "failed") {
      runRestore();
    }
  });

  return { restoreStatus, runRestore };
}
