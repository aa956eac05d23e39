import { screen, userEvent } from "@testing-library/react-native";
import { createReceivedInvitation } from "../../../test/factories/teams";
import { createUser } from "../../../test/factories/users";
import { createNetworkError, mockRoute } from "../../../test/support/mock-api";
import { renderScreen } from "../../../test/support/render-screen";
import { NewUserScreen } from "./NewUserScreen";

function renderNewUser() {
  return renderScreen(NewUserScreen, undefined, {
    user: createUser({ role: null, displayName: "" }),
  });
}

it("shows Role pick after the invitation is skipped", async () => {
  mockRoute("GET /me/invitations", { items: [createReceivedInvitation()] });
  await renderNewUser();

  await userEvent.press(await screen.findByText("Continue without joining"));

  expect(screen.getByText("Pick your role")).toBeOnTheScreen();
});

it("offers Retry, not Role pick, when the invitations cannot load", async () => {
  mockRoute("GET /me/invitations").mockRejectedValue(createNetworkError());

  await renderNewUser();

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(screen.queryByText("Pick your role")).toBeNull();
});
