import { focusManager, onlineManager } from "@tanstack/react-query";
import { useEffect } from "react";
import { AppState } from "react-native";
import { refreshConnectivity } from "../api/connectivity";
import { useDeviceAdapters } from "../device/device-adapters";
import { useForegroundEffect } from "./useForegroundEffect";

/** Tells React Query when the phone is online and when the app is in the foreground. */
export function useConnectivityMonitor(): void {
  const { connectivity } = useDeviceAdapters();

  useEffect(() => {
    onlineManager.setEventListener(connectivity.subscribeToChanges);
    focusManager.setEventListener((setFocused) => {
      const subscription = AppState.addEventListener("change", (appState) =>
        setFocused(appState === "active"),
      );
      return () => subscription.remove();
    });

    void refreshConnectivity(connectivity);
  }, [connectivity]);

  useForegroundEffect(() => void refreshConnectivity(connectivity));
}
