import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../test/factories/jobs";
import { createServerError, mockRoute } from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { ActivityList } from "./ActivityList";

function createItem(id) {
  return {
    id,
    type: "posted",
    occurredAt: "2027-01-09T16:00:00Z",
    text: `Event ${id}`,
    note: null,
  };
}

it("shows items after the latest four on request", async () => {
  mockRoute("GET /jobs/job-1/events", {
    items: [5, 4, 3, 2, 1].map(createItem),
  });
  renderWithProviders(<ActivityList job={createMatchedJob()} />);
  await screen.findByText("Event 2");
  expect(screen.queryByText("Event 1")).toBeNull();

  await userEvent.press(screen.getByText("Show earlier activity"));

  expect(screen.getByText("Event 1")).toBeOnTheScreen();
});

it("offers Retry when the request fails", async () => {
  mockRoute("GET /jobs/job-1/events").mockRejectedValue(createServerError());

  renderWithProviders(<ActivityList job={createMatchedJob()} />);

  expect(await screen.findByText("Retry")).toBeOnTheScreen();
});
