import { screen, userEvent } from "@testing-library/react-native";
import { createDispatchJob } from "../../../../test/factories/dispatch";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { DispatchJobScreen } from "./DispatchJobScreen";

const REFUND_ROUTE = "POST /dispatch/jobs/job-1/refund";

function renderPaidJob(values = {}) {
  mockRoute(
    "GET /dispatch/jobs/job-1",
    createDispatchJob({
      status: "paid",
      paymentStatus: "captured",
      allowedActions: ["refund"],
      ...values,
    }),
  );
  renderDispatcherScreen(
    <DispatchJobScreen route={{ params: { jobId: "job-1" } }} />,
  );
}

async function submitRefund() {
  await userEvent.press(await screen.findByText("Refund"));
  await userEvent.paste(screen.getByLabelText("Reason"), "Fault came back");
  await userEvent.press(screen.getByText("Refund $800.00"));
}

it("shows a pending refund as unconfirmed", async () => {
  renderPaidJob({ isRefundPending: true });

  expect(await screen.findByText("Confirming refund")).toBeOnTheScreen();
});

it.each([
  ["pending", "Refund requested"],
  ["refunded", "Refunded"],
  ["failed", "Refund failed"],
])(
  "labels a %s refund in the history as %j",
  async (refundStatus, expectedLabel) => {
    renderPaidJob({
      history: [
        { type: "refund", occurredAt: "2030-01-10T15:00:00Z", refundStatus },
      ],
    });

    expect(await screen.findByText(expectedLabel)).toBeOnTheScreen();
  },
);

it("keeps the reason when the refund fails", async () => {
  mockRoute(REFUND_ROUTE).mockRejectedValue(
    createProblemError({
      status: 409,
      code: "refund_failed",
      title: "Refund refused",
    }),
  );
  renderPaidJob();

  await submitRefund();

  expect(await screen.findByText("Refund refused")).toBeOnTheScreen();
  expect(screen.getByLabelText("Reason")).toHaveDisplayValue("Fault came back");
});
