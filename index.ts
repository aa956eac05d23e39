import { registerRootComponent } from "expo";
import { createElement } from "react";
import { App } from "./src/App";
import { createExpoDeviceAdapters } from "./src/native/expo-device-adapters";
import { defineLocationTask } from "./src/location/location-task";

const deviceAdapters = createExpoDeviceAdapters();

defineLocationTask(deviceAdapters);

registerRootComponent(() => createElement(App, { deviceAdapters }));
