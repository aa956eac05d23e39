import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { PaymentScreen } from "./PaymentScreen";

async function pressButton(name) {
  await userEvent.press(
    await screen.findByRole("button", { name, disabled: false }),
  );
}

async function renderFilledCardSheet() {
  mockRoute("GET /jobs/job-1/summary", { purchaseOrder: null });
  mockRoute("GET /account/card", { card: null, backedJobCount: 0 });
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({
      status: "done",
      allowedActions: ["pay", "charge_card"],
    }),
  );
  renderScreen(PaymentScreen, { jobId: "job-1" });

  await pressButton("Pay by card");
  await userEvent.paste(
    screen.getByLabelText("Card number"),
    "4242424242424242",
  );
  await userEvent.paste(
    screen.getByLabelText("Expires"),
    `8/${new Date().getFullYear() + 2}`,
  );
  await userEvent.paste(screen.getByLabelText("CVC"), "123");
  await userEvent.paste(screen.getByLabelText("ZIP"), "80112");
}

function getClientIds(route) {
  return route.mock.calls.map(([{ body }]) => body.clientId);
}

it("repeats the clientId on Retry after a lost response", async () => {
  const payRoute = mockRoute("POST /jobs/job-1/payments").mockRejectedValue(
    createNetworkError(),
  );
  await renderFilledCardSheet();
  await pressButton("Pay $800.00");

  await pressButton("Retry");

  const [firstId, secondId] = getClientIds(payRoute);
  expect(payRoute).toHaveBeenCalledTimes(2);
  expect(secondId).toBe(firstId);
});

it("renews the clientId after a declined card", async () => {
  const payRoute = mockRoute("POST /jobs/job-1/payments").mockRejectedValue(
    createProblemError({
      status: 402,
      code: "card_declined",
      title: "Declined",
    }),
  );
  await renderFilledCardSheet();
  await pressButton("Pay $800.00");

  await pressButton("Pay $800.00");

  const [firstId, secondId] = getClientIds(payRoute);
  expect(payRoute).toHaveBeenCalledTimes(2);
  expect(secondId).not.toBe(firstId);
});

it("keeps the card's details when the sheet is reopened", async () => {
  await renderFilledCardSheet();

  await pressButton("Close");
  await pressButton("Pay by card");

  expect(screen.getByLabelText("Card number")).toHaveDisplayValue(
    "4242 4242 4242 4242",
  );
});

it("says that the first payment went through when the card is edited after a lost response", async () => {
  mockRoute("POST /jobs/job-1/payments", {
    status: "captured",
    cardLast4: "4242",
  })
    .mockRejectedValueOnce(createNetworkError())
    .mockRejectedValueOnce(
      createProblemError({
        status: 409,
        code: "client_id_reused",
        title: "Already sent",
      }),
    );
  await renderFilledCardSheet();
  await pressButton("Pay $800.00");
  await screen.findByText("Retry");
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({ status: "paid", paymentStatus: "captured", version: 9 }),
  );

  await userEvent.paste(
    screen.getByLabelText("Card number"),
    "5555555555554444",
  );
  await pressButton("Pay $800.00");

  await screen.findByText("Payment complete");
  expect(
    screen.getByText(
      /^Your first payment, on the card ending in 4242, went through/,
    ),
  ).toBeOnTheScreen();
});
