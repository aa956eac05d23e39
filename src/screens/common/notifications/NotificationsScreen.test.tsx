import { screen, userEvent } from "@testing-library/react-native";
import {
  createNetworkError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { NotificationsScreen } from "./NotificationsScreen";

const UNREAD_NOTIFICATION = {
  id: "notification-1",
  type: "job_matched",
  jobId: "job-1",
  title: "Matched: N412KA at KDEN",
  body: "Dana Ortiz accepted your job.",
  createdAt: "2027-01-09T16:05:00.000Z",
  readAt: null,
};

function renderInbox(items) {
  mockRoute("GET /notifications", { items, nextCursor: null });
  mockRoute("GET /me/unread-counts", {
    notificationCount: items.length,
    messageCount: 0,
  });
  renderWithProviders(<NotificationsScreen />);
}

it("labels an unread notification for screen readers", async () => {
  renderInbox([UNREAD_NOTIFICATION]);

  expect(
    await screen.findByRole("button", { name: /^Unread, Matched/ }),
  ).toBeOnTheScreen();
});

it("does not offer Mark all read in an empty inbox", async () => {
  renderInbox([]);

  await screen.findByText("No notifications yet");

  expect(
    screen.queryByRole("button", { name: "Mark all read" }),
  ).not.toBeOnTheScreen();
});

it("offers Retry when Mark all read fails", async () => {
  mockRoute("POST /notifications/read").mockRejectedValue(createNetworkError());
  renderInbox([UNREAD_NOTIFICATION]);

  await userEvent.press(
    await screen.findByRole("button", { name: "Mark all read" }),
  );

  expect(
    await screen.findByRole("button", { name: "Retry" }),
  ).toBeOnTheScreen();
});
