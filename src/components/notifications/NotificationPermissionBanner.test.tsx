import { focusManager } from "@tanstack/react-query";
import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createUser } from "../../../test/factories/users";
import { createMockDeviceAdapters } from "../../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../../test/support/render";
import { NotificationPermissionBanner } from "./NotificationPermissionBanner";

function renderBanner(permission, role = "mechanic") {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.notifications.getPermission.mockResolvedValue(permission);

  renderWithProviders(<NotificationPermissionBanner />, {
    deviceAdapters,
    user: createUser({ role }),
  });
  return deviceAdapters;
}

it.each([
  ["mechanic", "You will miss alerts for new jobs near you."],
  ["operator", "You will miss alerts for quotes, messages and job updates."],
])("warns the %s when the permission is denied", async (role, expectedText) => {
  renderBanner("denied", role);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

it("shows no system prompt before the user asks for it", async () => {
  const { notifications } = renderBanner("undetermined");

  await screen.findByRole("button", { name: "Turn on" });

  expect(notifications.requestPermission).not.toHaveBeenCalled();
});

it("disappears when the user grants the permission", async () => {
  renderBanner("undetermined");

  await userEvent.press(await screen.findByRole("button", { name: "Turn on" }));

  await waitFor(() =>
    expect(screen.queryByRole("button")).not.toBeOnTheScreen(),
  );
});

it("disappears on return from Settings with the permission granted", async () => {
  const { notifications } = renderBanner("denied");
  await screen.findByRole("button", { name: "Open Settings" });

  focusManager.setFocused(false);
  notifications.getPermission.mockResolvedValue("granted");
  focusManager.setFocused(true);

  await waitFor(() =>
    expect(screen.queryByRole("button")).not.toBeOnTheScreen(),
  );
});
