import { useFonts } from "expo-font";
import {
  hide as hideSplashScreen,
  preventAutoHideAsync,
} from "expo-splash-screen";
import { useEffect, type ReactNode } from "react";
import { iconFontAssets } from "../../components/ui";
import { useConnectivityMonitor } from "../../hooks/useConnectivityMonitor";
import { useReachabilityProbe } from "../../hooks/useReachabilityProbe";
import { useSessionRestore } from "../../session/useSessionRestore";
import { fontAssets } from "../../theme";
import { RecoveryScreen } from "./RecoveryScreen";

void preventAutoHideAsync();

/** Keeps the splash screen up until the fonts and the saved session have loaded. */
export function LaunchLoader({ children }: { children: ReactNode }): ReactNode {
  const [areFontsLoaded, fontError] = useFonts({
    ...fontAssets,
    ...iconFontAssets,
  });
  const { restoreStatus, runRestore } = useSessionRestore();
  useConnectivityMonitor();
  useReachabilityProbe();

  const isReady =
    (areFontsLoaded || fontError !== null) && restoreStatus !== "pending";
  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  if (restoreStatus === "failed") {
    return (
      <RecoveryScreen
        title="Could not open your account"
        message="Your phone did not let Rampside read its saved sign-in. Unlock the phone and retry."
        actionLabel="Retry"
        onRecover={runRestore}
      />
    );
  }

  return children;
}
