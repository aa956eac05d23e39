import { useEffect, useEffectEvent } from "react";
import { AppState } from "react-native";

/** Calls `callback` each time that the app returns to the foreground. */
export function useForegroundEffect(callback: () => void): void {
  const onForeground = useEffectEvent(callback);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") {
        onForeground();
      }
    });

    return () => subscription.remove();
  }, []);
}
