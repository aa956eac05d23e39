import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { CardOnFileScreen } from "./CardOnFileScreen";
import { PaymentScreen } from "./PaymentScreen";

const CARD = {
  cardBrand: "Visa",
  cardLast4: "1881",
  expiryMonth: 8,
  expiryYear: 2031,
};

function renderPayment(jobValues) {
  mockRoute("GET /jobs/job-1/summary", { purchaseOrder: null });
  mockRoute("GET /account/card", { card: CARD, backedJobCount: 1 });
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({
      status: "done",
      allowedActions: ["pay", "charge_card"],
      ...jobValues,
    }),
  );
  renderScreen(PaymentScreen, { jobId: "job-1" });
}

it("pays with the card on file in one tap", async () => {
  const payRoute = mockRoute("POST /jobs/job-1/payments", {
    status: "pending",
  });
  renderPayment();

  await userEvent.press(
    await screen.findByRole("button", { name: "Pay $800.00" }),
  );

  await waitFor(() => expect(payRoute).toHaveBeenCalledTimes(1));
  expect(payRoute.mock.calls[0][0].body).toEqual({
    clientId: expect.any(String),
    expectedTotalCents: 80_000,
  });
});

it("asks for another card after the card on file was declined", async () => {
  renderPayment({
    automaticCharge: { status: "declined", dueAt: "2027-01-13T18:00:00Z" },
  });

  await screen.findByText("Visa ending 1881");

  expect(screen.getByRole("button", { name: "Pay by card" })).toBeEnabled();
});

it("offers no card for a job that is paid directly", async () => {
  renderPayment({ isPaidDirectly: true, allowedActions: ["pay"] });

  await screen.findByText("Pay your mechanic directly");

  expect(screen.queryByRole("button", { name: /^Pay/ })).toBeNull();
});

it.each([
  [0, 1],
  [1, 0],
])(
  "with %i backed jobs shows %i Remove buttons",
  async (backedJobCount, expectedCount) => {
    mockRoute("GET /account/card", { card: CARD, backedJobCount });
    renderScreen(CardOnFileScreen);

    await screen.findByText("Visa ending 1881");

    expect(
      screen.queryAllByRole("button", { name: "Remove card" }),
    ).toHaveLength(expectedCount);
  },
);
