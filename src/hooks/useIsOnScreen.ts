import { useIsFocused } from "@react-navigation/native";
import { focusManager } from "@tanstack/react-query";
import { useSyncExternalStore } from "react";

/** True while the calling screen is on top and the app is in the foreground. */
export function useIsOnScreen(): boolean {
  const isScreenFocused = useIsFocused();
  const isAppInForeground = useSyncExternalStore(focusManager.subscribe, () =>
    focusManager.isFocused(),
  );

  return isScreenFocused && isAppInForeground;
}
