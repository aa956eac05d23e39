import { registerRootComponent } from "expo";
import { App } from "../../src/App";
import { defineLocationTask } from "../../src/location/location-task";
import { TestAccountPicker } from "../TestAccountPicker";
import { createFakeDeviceAdapters } from "./fake-device-adapters";

const deviceAdapters = createFakeDeviceAdapters();

defineLocationTask(deviceAdapters);

registerRootComponent(() => (
  <App deviceAdapters={deviceAdapters}>
    <TestAccountPicker />
  </App>
));
