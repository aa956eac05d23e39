import { registerDevApp } from "../register-dev-app";
import { createFakeDeviceAdapters } from "./fake-device-adapters";
import "./preview.css";

registerDevApp(createFakeDeviceAdapters());
