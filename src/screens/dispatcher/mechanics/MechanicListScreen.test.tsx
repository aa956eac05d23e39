import { screen, userEvent } from "@testing-library/react-native";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { MechanicListScreen } from "./MechanicListScreen";

it("offers to clear a filter that matches nobody", async () => {
  mockRoute("GET /dispatch/mechanics", { items: [], nextCursor: null });
  renderDispatcherScreen(<MechanicListScreen />);
  await userEvent.press(screen.getByText("Suspended"));

  await userEvent.press(await screen.findByText("Show everyone"));

  expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
});
