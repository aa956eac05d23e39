import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { renderScreen } from "../../../../test/support/render-screen";
import { CancelJobSheet } from "./CancelJobSheet";
import { JobDetailScreen } from "./JobDetailScreen";

const replacement = createJob({
  id: "job-2",
  previousJobId: "job-1",
  formerMechanic: {
    displayName: "Dana Ortiz",
    cancelledBy: "mechanic",
    cancelledAt: "2027-01-09T16:32:00Z",
    cancelReason: "No tube in that size.",
  },
});

const supersededJob = createMatchedJob({
  status: "cancelled",
  allowedActions: [],
  nextJobId: "job-2",
  isSuperseded: true,
});

function renderJobDetail(job, params = {}) {
  for (const mockedJob of [job, replacement]) {
    const route = `GET /jobs/${mockedJob.id}`;
    mockRoute(route, mockedJob);
    mockRoute(`${route}/events`, { items: [] });
    mockRoute(`${route}/quotes`, { items: [], nextCursor: null });
    mockRoute(`${route}/incident-reports`, { items: [], nextCursor: null });
  }

  renderScreen(JobDetailScreen, { jobId: job.id, ...params });
}

it("opens the replacement of a superseded job, with who left and why", async () => {
  renderJobDetail(supersededJob);

  expect(await screen.findByText("Finding another mechanic")).toBeOnTheScreen();
  expect(
    screen.getByText(/Dana Ortiz cancelled at .*: No tube in that size/),
  ).toBeOnTheScreen();
});

it("stays on a superseded job that the operator asked for", async () => {
  renderJobDetail(supersededJob, { showsSupersededJob: true });

  expect(await screen.findByText("Replacement job")).toBeOnTheScreen();
});

it("leads with a replacement when the mechanic is suspended", async () => {
  renderJobDetail(
    createMatchedJob({
      status: "working",
      isMechanicUnavailable: true,
      allowedActions: ["replace_mechanic"],
    }),
  );

  expect(await screen.findByText("Find a replacement")).toBeOnTheScreen();
  expect(screen.getByText("Find another mechanic")).toBeOnTheScreen();
});

it("asks for a replacement when cancelling with Find another mechanic", async () => {
  const cancelJob = mockRoute("POST /jobs/job-1/cancel", supersededJob);
  renderWithProviders(
    <CancelJobSheet job={createMatchedJob()} isOpen onClose={jest.fn()} />,
  );

  await userEvent.press(screen.getByText("Find another mechanic"));
  await userEvent.press(screen.getByText("Cancel and find another"));

  expect(cancelJob.mock.lastCall[0].body).toMatchObject({ repost: true });
});
