import { Linking, Platform } from "react-native";
import type { Coordinates, ExternalAppAdapter } from "../device/interfaces";

/** Each link opens the platform's maps app, or its web page where that app was removed. */
function createDirectionsUrl({ lat, lng }: Coordinates): string {
  return Platform.OS === "ios"
    ? `https://maps.apple.com/?daddr=${lat},${lng}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}&travelmode=driving`;
}

export const externalAppAdapter: ExternalAppAdapter = {
  openSettings: () => Linking.openSettings(),
  openWebPage: (url) => Linking.openURL(url),
  openDirections: (destination) =>
    Linking.openURL(createDirectionsUrl(destination)),
  startCall: (phone) => Linking.openURL(`tel:${phone}`),
  composeEmail: (address) => Linking.openURL(`mailto:${address}`),
};
