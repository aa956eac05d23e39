import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from "@testing-library/react-native";
import { createServerError, mockRoute } from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { PurchaseOrderField } from "./PurchaseOrderField";

const SAVE_ROUTE = "PUT /jobs/job-1/purchase-order";

async function typePurchaseOrder(text) {
  mockRoute("GET /jobs/job-1/summary", { purchaseOrder: null });
  renderWithProviders(<PurchaseOrderField jobId="job-1" />);
  fireEvent.changeText(
    await screen.findByLabelText("Purchase order (optional)"),
    text,
  );
}

it("saves the text once typing pauses", async () => {
  const save = mockRoute(SAVE_ROUTE);

  await typePurchaseOrder("PO-2291");

  await screen.findByText("Saved");
  expect(save.mock.calls).toMatchObject([
    [{ body: { purchaseOrder: "PO-2291" } }],
  ]);
});

it("saves the text when the screen closes before typing pauses", async () => {
  const save = mockRoute(SAVE_ROUTE);
  await typePurchaseOrder("PO-2291");

  screen.unmount();

  await waitFor(() =>
    expect(save.mock.calls).toMatchObject([
      [{ body: { purchaseOrder: "PO-2291" } }],
    ]),
  );
});

it("retries a failed save with the typed text", async () => {
  mockRoute(SAVE_ROUTE).mockRejectedValueOnce(createServerError());
  await typePurchaseOrder("PO-2291");

  await userEvent.press(await screen.findByText("Retry"));

  expect(await screen.findByText("Saved")).toBeOnTheScreen();
});
