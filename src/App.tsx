import { StatusBar } from "expo-status-bar";
import type { ReactElement, ReactNode } from "react";
import { AppProviders } from "./AppProviders";
import { DoubleTapGuard } from "./components/ui";
import type { DeviceAdapters } from "./device/device-adapters";
import { RootNavigator } from "./navigators/RootNavigator";
import { ErrorBoundary } from "./screens/launch/ErrorBoundary";
import { LaunchLoader } from "./screens/launch/LaunchLoader";

interface AppProps {
  deviceAdapters: DeviceAdapters;
  /** Rendered above every screen. */
  children?: ReactNode;
}

export function App({ deviceAdapters, children }: AppProps): ReactElement {
  return (
    <AppProviders deviceAdapters={deviceAdapters}>
      <StatusBar style="light" />
      <LaunchLoader>
        <ErrorBoundary crashReporter={deviceAdapters.crashReporter}>
          <RootNavigator />
        </ErrorBoundary>
        {children}
      </LaunchLoader>
      <DoubleTapGuard />
    </AppProviders>
  );
}
