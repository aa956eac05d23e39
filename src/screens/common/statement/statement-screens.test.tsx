import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { DateTime } from "luxon";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createServerError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { renderScreen } from "../../../../test/support/render-screen";
import { BillingScreen, MechanicStatementsScreen } from "./statement-screens";

const AMOUNTS = {
  labourCents: 30_000,
  calloutCents: 15_000,
  partsCents: 20_000,
  discountCents: 2_250,
  refundedCents: 0,
  totalCents: 62_750,
  platformFeeCents: 6_750,
  deductedCents: 0,
  mechanicNetCents: 58_250,
};
const ENTRY = {
  id: "payment-1",
  type: "payment",
  date: DateTime.now().toISODate(),
  invoiceNumber: 1042,
  jobId: "job-1",
  tailNumber: "N412KA",
  airportCode: "KLIC",
  amounts: AMOUNTS,
};
const CURRENT_YEAR = DateTime.now().year;

function mockStatement(values) {
  return mockRoute("GET /statements", {
    totals: AMOUNTS,
    months: [{ month: "2027-01", totals: AMOUNTS }],
    aircraft: [],
    ...values,
  });
}

beforeEach(() => {
  mockStatement();
  mockRoute("GET /account", { companyName: "Front Range Charter" });
  mockRoute("GET /statements/entries", { items: [ENTRY], nextCursor: null });
});

it("lists an operator's invoices under what they paid", async () => {
  renderScreen(BillingScreen);

  expect(await screen.findByText(/Invoice 1042/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Discounts: −$22.50")).toBeOnTheScreen();
});

it("keeps parts apart in a mechanic's months", async () => {
  renderScreen(MechanicStatementsScreen, undefined, {
    user: createMechanicUser(),
  });

  await userEvent.press(screen.getByText("Year"));

  expect(
    await screen.findByLabelText(
      "January 2027 · Includes $200.00 of parts: $582.50",
    ),
  ).toBeOnTheScreen();
});

it("shares the CSV of the selected year", async () => {
  mockRoute("GET /statements.csv", new Uint8Array([0x44]).buffer);
  const deviceAdapters = createMockDeviceAdapters();
  renderScreen(BillingScreen, undefined, { deviceAdapters });
  await userEvent.press(screen.getByText("Year"));
  await userEvent.press(screen.getByLabelText("Previous year"));

  await userEvent.press(await screen.findByText("Export CSV"));

  await waitFor(() =>
    expect(deviceAdapters.fileSharing.shareFile).toHaveBeenCalledWith({
      fileName: `Rampside-statement-${CURRENT_YEAR - 1}-01-01-to-${CURRENT_YEAR - 1}-12-31.csv`,
      mimeType: "text/csv",
      bytes: new Uint8Array([0x44]),
    }),
  );
});

it("offers no export for a period without payments", async () => {
  mockStatement({ months: [] });
  renderScreen(BillingScreen);

  expect(await screen.findByText(/^No payments in/)).toBeOnTheScreen();
  expect(screen.queryByText("Export CSV")).toBeNull();
});

it("shows no amount when the totals fail to load", async () => {
  mockStatement().mockRejectedValue(createServerError());
  renderScreen(BillingScreen);

  expect(await screen.findByText("Could not load")).toBeOnTheScreen();
  expect(screen.queryByText(/\$/)).toBeNull();
});
