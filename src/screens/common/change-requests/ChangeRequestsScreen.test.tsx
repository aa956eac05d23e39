import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicUser } from "../../../../test/factories/users";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import "../../../../test/support/outbox";
import { renderScreen } from "../../../../test/support/render-screen";
import { enqueueEntry } from "../../../outbox/outbox-store";
import { ChangeRequestsScreen } from "./ChangeRequestsScreen";

const pendingRequest = {
  id: "change-1",
  jobId: "job-1",
  status: "pending",
  addHours: 0,
  addPartsCents: 8_500,
  reason: "The drive coupling is sheared too.",
  createdAt: "2027-01-09T17:00:00.000Z",
  photoKeys: [],
  priceChange: {
    rows: [
      {
        type: "parts",
        label: "Parts",
        detail: null,
        percent: null,
        amountCents: 8_500,
      },
    ],
    rateCents: null,
    discountPercent: 0,
    addedLabourCents: 0,
    addedPartsCents: 8_500,
    addedDiscountCents: 0,
    addedTotalCents: 8_500,
    oldTotalCents: 80_000,
    newTotalCents: 88_500,
  },
};

async function renderChangeRequests({ allowedActions, requests, user }) {
  mockRoute("GET /jobs/job-1", createMatchedJob({ allowedActions }));
  mockRoute("GET /jobs/job-1/change-requests", {
    items: requests,
    nextCursor: null,
  });
  renderScreen(ChangeRequestsScreen, { jobId: "job-1" }, { user });

  await screen.findByText("N412KA · KDEN");
}

it("repeats the same decision on Retry after a network failure", async () => {
  const declineRoute = mockRoute(
    "POST /change-requests/change-1/decline",
  ).mockRejectedValue(createNetworkError());
  await renderChangeRequests({
    allowedActions: ["decide_change"],
    requests: [pendingRequest],
  });
  await userEvent.press(screen.getByRole("button", { name: "Decline" }));

  await userEvent.press(await screen.findByRole("button", { name: "Retry" }));

  expect(declineRoute).toHaveBeenCalledTimes(2);
});

it("blocks a second request while one is queued", async () => {
  await enqueueEntry("job-1", {
    type: "change_request",
    addHours: 2,
    addPartsCents: 0,
    reason: "Seized bolts",
  });

  await renderChangeRequests({
    allowedActions: ["request_change"],
    requests: [],
    user: createMechanicUser(),
  });

  expect(
    screen.getByRole("button", { name: "A request is waiting to send" }),
  ).toBeDisabled();
});

it("shows the mechanic a pending request with no way to decide it", async () => {
  await renderChangeRequests({
    allowedActions: [],
    requests: [pendingRequest],
    user: createMechanicUser(),
  });

  expect(screen.getByText("Pending")).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Approve" })).toBeNull();
});

it("withdraws the mechanic's request after asking", async () => {
  const withdrawRoute = mockRoute("POST /change-requests/change-1/withdraw", {
    ...pendingRequest,
    status: "withdrawn",
  });
  await renderChangeRequests({
    allowedActions: ["withdraw_change"],
    requests: [pendingRequest],
    user: createMechanicUser(),
  });
  await userEvent.press(
    screen.getByRole("button", { name: "Withdraw request" }),
  );

  await userEvent.press(screen.getByRole("button", { name: "Withdraw" }));

  expect(withdrawRoute).toHaveBeenCalledTimes(1);
});
