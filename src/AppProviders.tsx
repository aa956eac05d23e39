import { QueryClientProvider } from "@tanstack/react-query";
import type { ReactElement, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from "react-native-safe-area-context";
import { queryClient } from "./api/query-client";
import {
  DeviceAdaptersContext,
  type DeviceAdapters,
} from "./device/device-adapters";
import { colors } from "./theme";

export function AppProviders({
  deviceAdapters,
  children,
}: {
  deviceAdapters: DeviceAdapters;
  children: ReactNode;
}): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <DeviceAdaptersContext value={deviceAdapters}>
            <QueryClientProvider client={queryClient}>
              {children}
            </QueryClientProvider>
          </DeviceAdaptersContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: colors.background },
});
