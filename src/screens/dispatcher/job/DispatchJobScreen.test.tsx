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

it("labels a team member's report as the operator's", async () => {
  renderPaidJob({
    incidentReports: [
      {
        id: "report-1",
        jobId: "job-1",
        reporterId: "crew-1",
        reporterName: "Kim Osei",
        description: "The fault came back.",
        replies: [],
        resolutionNote: null,
        createdAt: "2030-01-10T15:00:00Z",
        resolvedAt: null,
      },
    ],
  });

  expect(await screen.findByText("Operator's report")).toBeOnTheScreen();
});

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

it("sends the typed amount of a partial refund", async () => {
  const sendRefund = mockRoute(REFUND_ROUTE, { status: "refunded" });
  renderPaidJob();
  await userEvent.press(await screen.findByText("Refund"));
  await userEvent.paste(screen.getByLabelText("Amount"), "$125.50");
  await userEvent.paste(screen.getByLabelText("Reason"), "Billed twice");

  await userEvent.press(screen.getByText("Refund $125.50"));

  expect(sendRefund).toHaveBeenCalledWith({
    body: {
      amountCents: 12_550,
      reason: "Billed twice",
      clientId: expect.any(String),
      expectedVersion: 1,
    },
  });
});

it("proposes what is left after an earlier refund", async () => {
  renderPaidJob({ refundedCents: 20_000 });

  await userEvent.press(await screen.findByText("Refund"));

  expect(screen.getByText("Refund $600.00")).toBeOnTheScreen();
});

it.each([
  [true, /comes out of their earnings/],
  [false, /Rampside bears their share/],
])(
  "with hasUnsentEarnings %s says %s",
  async (hasUnsentEarnings, expectedText) => {
    renderPaidJob({ hasUnsentEarnings });

    await userEvent.press(await screen.findByText("Refund"));

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  },
);
