import { screen, userEvent } from "@testing-library/react-native";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../../../test/support/render";
import { DeleteAccountScreen } from "./DeleteAccountScreen";

async function confirmDeletion(deviceAdapters) {
  mockRoute("GET /me/deletion-preview", {
    blockers: [],
    postedJobCount: 0,
    offeredQuoteCount: 0,
    isCertNumberRetained: false,
  });
  renderWithProviders(<DeleteAccountScreen />, { deviceAdapters });

  await userEvent.press(
    await screen.findByRole("button", { name: "Delete account" }),
  );
  await userEvent.press(screen.getByText("Delete for good"));
}

it("erases the token and stored photos after deletion", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  mockRoute("DELETE /me");

  await confirmDeletion(deviceAdapters);

  expect(deviceAdapters.tokenStorage.deleteToken).toHaveBeenCalled();
  expect(deviceAdapters.photos.deleteAllPhotos).toHaveBeenCalled();
});

it("keeps the session when the request fails", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  mockRoute("DELETE /me").mockRejectedValue(createNetworkError());

  await confirmDeletion(deviceAdapters);

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(deviceAdapters.tokenStorage.deleteToken).not.toHaveBeenCalled();
});
