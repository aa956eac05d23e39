import { screen, userEvent } from "@testing-library/react-native";
import { createEarnings } from "../../../../test/factories/earnings";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { PayoutAccountScreen } from "./PayoutAccountScreen";

const CONNECT_ROUTE = "PUT /mechanic/payout-account";

async function submitAccount() {
  mockRoute("GET /mechanic/profile", createMechanicProfile());
  mockRoute("GET /mechanic/earnings", createEarnings());
  renderScreen(PayoutAccountScreen, undefined, { user: createMechanicUser() });
  await screen.findByText("Account ending 6789");

  await userEvent.paste(
    screen.getByLabelText("Name on the account"),
    "Dana Ortiz",
  );
  await userEvent.paste(screen.getByLabelText("Routing number"), "110000000");
  await userEvent.paste(
    screen.getByLabelText("Account number"),
    "000111114321",
  );
  await userEvent.press(screen.getByText("Connect account"));
}

it("confirms where the next payout goes", async () => {
  mockRoute(CONNECT_ROUTE, createEarnings({ payoutAccountLast4: "4321" }));

  await submitAccount();

  expect(
    await screen.findByText(/^\$1,262\.50 goes to the account ending 4321/),
  ).toBeOnTheScreen();
});

it("shows the server's message under the routing number", async () => {
  const errors = [
    { field: "routingNumber", message: "Check the routing number" },
  ];
  mockRoute(CONNECT_ROUTE).mockRejectedValue(
    createProblemError({
      status: 400,
      code: "invalid_input",
      title: "Invalid",
      errors,
    }),
  );

  await submitAccount();

  expect(
    await screen.findByHintText("Check the routing number"),
  ).toHaveDisplayValue("110000000");
});

it("keeps the typed numbers after a network failure", async () => {
  mockRoute(CONNECT_ROUTE).mockRejectedValue(createNetworkError());

  await submitAccount();

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
  expect(screen.getByLabelText("Account number")).toHaveDisplayValue(
    "000111114321",
  );
});
