import { screen } from "@testing-library/react-native";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { ProfileScreen } from "./ProfileScreen";

it("offers verification to a mechanic who has not applied", async () => {
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });
  mockRoute("GET /mechanic/profile").mockRejectedValue(
    createProblemError({ status: 404, code: "not_found", title: "Not found" }),
  );

  renderWithProviders(<ProfileScreen />, { user: createMechanicUser() });

  expect(await screen.findByText("Get verified")).toBeOnTheScreen();
});
