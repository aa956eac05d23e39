import { registerRootComponent } from "expo";
import { App } from "../src/App";
import type { DeviceAdapters } from "../src/device/device-adapters";
import { defineLocationTask } from "../src/location/location-task";
import { TestAccountPicker } from "./TestAccountPicker";

export function registerDevApp(deviceAdapters: DeviceAdapters): void {
  defineLocationTask(deviceAdapters);

  registerRootComponent(() => (
    <App deviceAdapters={deviceAdapters}>
      <TestAccountPicker />
    </App>
  ));
}
