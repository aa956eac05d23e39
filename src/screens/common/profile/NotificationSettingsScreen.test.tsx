import { screen, userEvent } from "@testing-library/react-native";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { NotificationSettingsScreen } from "./NotificationSettingsScreen";

it("leaves a switch on when turning it off fails", async () => {
  mockRoute("PATCH /me").mockRejectedValue(createNetworkError());
  renderWithProviders(<NotificationSettingsScreen />);

  await userEvent.press(screen.getByText("Messages"));

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(screen.getByRole("switch", { name: /Messages/ })).toBeChecked();
});
