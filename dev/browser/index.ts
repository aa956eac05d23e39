import { registerDevApp } from "../register-dev-app";
import { createFakeDeviceAdapters } from "./fake-device-adapters";
import { installFakeFontScale } from "./fake-font-scale";
import "./preview.css";

installFakeFontScale();
registerDevApp(createFakeDeviceAdapters());
