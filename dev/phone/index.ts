import { createExpoDeviceAdapters } from "../../src/native/expo-device-adapters";
import { registerDevApp } from "../register-dev-app";

registerDevApp(createExpoDeviceAdapters());
