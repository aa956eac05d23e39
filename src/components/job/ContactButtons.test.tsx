import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../test/factories/jobs";
import { createMechanicUser, createUser } from "../../../test/factories/users";
import { mockRoute } from "../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../../test/support/render";
import { ContactButtons } from "./ContactButtons";

const job = createMatchedJob({
  allowedActions: ["open_chat"],
  mechanicPhone: "3035550142",
  contactPhone: "7205550199",
});

it.each([
  { user: createUser(), expectedPhone: job.mechanicPhone },
  { user: createMechanicUser(), expectedPhone: job.contactPhone },
])(
  "calls the other party for the $user.role",
  async ({ user, expectedPhone }) => {
    const deviceAdapters = createMockDeviceAdapters();
    renderWithProviders(<ContactButtons job={job} />, { user, deviceAdapters });

    await userEvent.press(screen.getByRole("button", { name: "Call" }));

    expect(deviceAdapters.externalApps.startCall).toHaveBeenCalledWith(
      expectedPhone,
    );
  },
);

it("shows the number when the call cannot start", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.externalApps.startCall.mockRejectedValue(
    new Error("no app handles tel: URLs"),
  );
  renderWithProviders(<ContactButtons job={job} />, { deviceAdapters });

  await userEvent.press(screen.getByRole("button", { name: "Call" }));

  expect(await screen.findByText("(303) 555-0142")).toBeOnTheScreen();
});

it("omits Call when the other party has no phone number", () => {
  renderWithProviders(<ContactButtons job={{ ...job, mechanicPhone: null }} />);

  expect(screen.queryByRole("button", { name: "Call" })).toBeNull();
});

it("labels Chat with the job's unread count", async () => {
  mockRoute("GET /me/unread-counts", {
    unreadChats: [
      { jobId: "job-2", mechanicId: job.mechanicId, unreadCount: 5 },
      { jobId: job.id, mechanicId: "mechanic-2", unreadCount: 3 },
      { jobId: job.id, mechanicId: job.mechanicId, unreadCount: 2 },
    ],
  });

  renderWithProviders(<ContactButtons job={job} />);

  expect(
    await screen.findByRole("button", { name: "Chat, 2 unread" }),
  ).toBeOnTheScreen();
});
