import { createExpoDeviceAdapters } from "../../src/device/expo/expo-device-adapters";
import { registerDevApp } from "../register-dev-app";

registerDevApp(createExpoDeviceAdapters());
