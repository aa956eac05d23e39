import { screen, userEvent } from "@testing-library/react-native";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../test/support/render";
import { WelcomeScreen } from "./auth/WelcomeScreen";
import { ProfileScreen } from "./common/profile/ProfileScreen";

describe.each([
  ["Welcome", WelcomeScreen],
  ["Profile", ProfileScreen],
])("%s", (_name, ScreenComponent) => {
  let deviceAdapters;
  beforeEach(() => {
    deviceAdapters = createMockDeviceAdapters();
    renderWithProviders(<ScreenComponent />, { deviceAdapters });
  });

  it.each([
    [/Terms of service/, "openWebPage", "https://rampside.example/terms"],
    [/Privacy policy/, "openWebPage", "https://rampside.example/privacy"],
    [/Contact support/, "composeEmail", "support@rampside.example"],
  ])("opens %s", async (name, method, address) => {
    await userEvent.press(screen.getByRole("button", { name }));

    expect(deviceAdapters.externalApps[method]).toHaveBeenCalledWith(address);
  });

  it("shows the support address when the phone has no mail app", async () => {
    deviceAdapters.externalApps.composeEmail.mockRejectedValue(
      new Error("no handler"),
    );

    await userEvent.press(
      screen.getByRole("button", { name: /Contact support/ }),
    );

    expect(
      await screen.findByText("support@rampside.example"),
    ).toBeOnTheScreen();
  });
});
