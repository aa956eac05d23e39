import { screen, userEvent } from "@testing-library/react-native";
import { createUser } from "../../../test/factories/users";
import { mockRoute } from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { BlockMenu } from "./BlockMenu";

const target = { id: "mechanic-1", name: "Dana Ortiz" };

it.each([
  ["Block", "PUT", []],
  ["Unblock", "DELETE", [target]],
])("sends %s as a %s after a confirmation", async (label, method, items) => {
  mockRoute("GET /blocks", { items });
  const sendRequest = mockRoute(`${method} /blocks/mechanic-1`, {});
  renderWithProviders(<BlockMenu target={target} />, { user: createUser() });
  await userEvent.press(screen.getByLabelText("More actions"));

  await userEvent.press(await screen.findByText(`${label} Dana Ortiz`));
  await userEvent.press(await screen.findByText(label));

  expect(sendRequest).toHaveBeenCalledTimes(1);
});

it("is hidden from a member who may not manage the account", () => {
  const user = createUser({
    teamRole: "crew",
    permissions: ["request_work", "chat"],
  });

  renderWithProviders(<BlockMenu target={target} />, { user });

  expect(screen.queryByLabelText("More actions")).toBeNull();
});
