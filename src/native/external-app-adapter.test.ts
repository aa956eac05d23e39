import { Linking, Platform } from "react-native";
import { externalAppAdapter } from "./external-app-adapter";

it("opens driving directions in the platform's maps app", async () => {
  await externalAppAdapter.openDirections({ lat: 39.86, lng: -104.67 });

  expect(Linking.openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: "https://maps.apple.com/?daddr=39.86,-104.67&dirflg=d",
      android:
        "https://www.google.com/maps/dir/?api=1&destination=39.86,-104.67&travelmode=driving",
    }),
  );
});

it("opens the dialer with the number", async () => {
  await externalAppAdapter.startCall("+13035550142");

  expect(Linking.openURL).toHaveBeenCalledWith("tel:+13035550142");
});

it("opens the mail app with the address", async () => {
  await externalAppAdapter.composeEmail("help@example.com");

  expect(Linking.openURL).toHaveBeenCalledWith("mailto:help@example.com");
});

it("opens the app's page in Settings", async () => {
  await externalAppAdapter.openSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

it("rejects when no app handles the link", async () => {
  Linking.openURL.mockRejectedValueOnce(new Error("no handler"));

  await expect(
    externalAppAdapter.openWebPage("https://example.com"),
  ).rejects.toThrow("no handler");
});
