import { screen, userEvent } from "@testing-library/react-native";
import {
  createAccount,
  createTeamUser,
} from "../../../../test/factories/teams";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { TeamScreen } from "./TeamScreen";

async function renderTeam(teamRole) {
  mockRoute("GET /account", createAccount());
  await renderScreen(TeamScreen, undefined, { user: createTeamUser(teamRole) });
  await screen.findByText("Max Vidal");
}

function pressButton(name) {
  return userEvent.press(screen.getByRole("button", { name }));
}

it("offers crew no way to invite or to change a member", async () => {
  await renderTeam("crew");

  expect(screen.queryByRole("button", { name: /Invite|Max Vidal/ })).toBeNull();
});

it("invites an address with the chosen role", async () => {
  const inviteRoute = mockRoute("POST /account/invitations", {});
  await renderTeam("manager");

  await pressButton("Invite someone");
  await userEvent.type(screen.getByLabelText("Their email"), "lee@example.com");
  await userEvent.press(screen.getByRole("radio", { name: /^Billing/ }));
  await pressButton("Send invitation");

  expect(inviteRoute.mock.calls[0][0].body).toEqual({
    email: "lee@example.com",
    teamRole: "billing",
  });
});

it("asks before it removes a member", async () => {
  const removeRoute = mockRoute("DELETE /account/members/crew-1");
  await renderTeam("manager");

  await pressButton(/Kim Osei/);
  await pressButton("Remove from team");
  expect(removeRoute).not.toHaveBeenCalled();
  await pressButton("Remove");

  expect(removeRoute).toHaveBeenCalledTimes(1);
});

it("says why the only manager cannot take another role", async () => {
  const title = "A team needs a manager. Make someone else a manager first.";
  mockRoute("PATCH /account/members/manager-1").mockRejectedValue(
    createProblemError({ status: 409, code: "last_manager", title }),
  );
  await renderTeam("manager");

  await pressButton(/Alex Reed/);
  await userEvent.press(screen.getByRole("radio", { name: /^Crew/ }));
  await pressButton("Change role");

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it("shows no team wording to an operator who works alone", async () => {
  const [manager] = createAccount().members;
  mockRoute("GET /account", createAccount({ members: [manager] }));
  const user = createTeamUser("manager", { hasTeam: false });

  await renderScreen(TeamScreen, undefined, { user });
  await screen.findByText(/Just you/);

  expect(screen.queryByText(/team|manager|crew/i)).toBeNull();
});
