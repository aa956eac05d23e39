import { screen, userEvent } from "@testing-library/react-native";
import { createEarnings } from "../../../../test/factories/earnings";
import { createMechanicProfile } from "../../../../test/factories/mechanic-profiles";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { EarningsScreen } from "./EarningsScreen";

const SENT_PAYOUT = {
  id: "payout-1",
  status: "sent",
  isSending: false,
  amountCents: 68_000,
  scheduledFor: "2027-01-08",
  jobs: [
    {
      jobId: "job-1",
      tailNumber: "N27TB",
      grossCents: 80_000,
      platformFeeCents: 12_000,
      mechanicNetCents: 68_000,
    },
  ],
};

beforeEach(() => {
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });
  mockRoute("GET /mechanic/profile", createMechanicProfile());
  mockRoute("GET /mechanic/earnings", createEarnings());
  mockRoute("GET /mechanic/payouts", {
    items: [SENT_PAYOUT],
    nextCursor: null,
  });
});

function renderEarnings() {
  renderWithProviders(<EarningsScreen />, { user: createMechanicUser() });
}

it("expands a sent payout into each job's gross, fee and net", async () => {
  renderEarnings();

  await userEvent.press(await screen.findByText("Sent"));

  expect(
    screen.getByLabelText("N27TB · $800.00 less $120.00 fee: $680.00"),
  ).toBeOnTheScreen();
});

it("keeps the next payout when the payout list fails to load", async () => {
  mockRoute("GET /mechanic/payouts").mockRejectedValue(createNetworkError());

  renderEarnings();

  expect(await screen.findByText("Could not load")).toBeOnTheScreen();
  expect(screen.getByText("$1,262.50")).toBeOnTheScreen();
});

it("shows no amount when the earnings fail to load", async () => {
  mockRoute("GET /mechanic/earnings").mockRejectedValue(createNetworkError());

  renderEarnings();

  expect(await screen.findByText("Could not load")).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});

it.each([
  ["declined", 1],
  ["voided", 0],
])(
  "reports a %s payout, with %i button to check the account",
  async (failureReason, expectedButtonCount) => {
    mockRoute(
      "GET /mechanic/earnings",
      createEarnings({ failedPayout: { amountCents: 68_000, failureReason } }),
    );

    renderEarnings();

    expect(
      await screen.findByText("Your $680.00 payout failed"),
    ).toBeOnTheScreen();
    expect(screen.queryAllByText("Check account")).toHaveLength(
      expectedButtonCount,
    );
  },
);

it.each([
  ["mechanic", "−$170.00"],
  ["platform", "$200.00 refunded · Rampside covers your share"],
])(
  "lists a refund that the %s bears as %j",
  async (shareBorneBy, expectedText) => {
    const refund = {
      id: "refund-1",
      tailNumber: "N27TB",
      amountCents: 20_000,
      mechanicShareCents: 17_000,
      shareBorneBy,
      createdAt: "2027-01-09T16:00:00.000Z",
    };
    mockRoute(
      "GET /mechanic/earnings",
      createEarnings({ recentRefunds: [refund] }),
    );

    renderEarnings();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
  },
);
