import { act, screen } from "@testing-library/react-native";
import { notifyManager, defaultScheduler } from "@tanstack/react-query";
import { createMatchedJob } from "../../test/factories/jobs";
import { mockRoute } from "../../test/support/mock-api";
import { enqueueStatus, runDelivery } from "../../test/support/outbox";
import { renderWithProviders } from "../../test/support/render";
import { useJob } from "../api/jobs";
import { Text } from "../components/ui";
import { useOverlaidJob } from "./status-overlay";

const NOTIFICATION_DELAY_MS = 1_000;

function OverlaidStatus({ job }) {
  return <Text>{useOverlaidJob(job).job.status}</Text>;
}

function JobStatus() {
  const job = useJob("job-1").data;
  return job ? <OverlaidStatus job={job} /> : null;
}

afterEach(() => notifyManager.setScheduler(defaultScheduler));

it("keeps a delivered status on screen until the query has re-rendered", async () => {
  jest.useFakeTimers();
  mockRoute(
    "GET /jobs/job-1",
    createMatchedJob({ status: "en_route", allowedActions: ["mark_working"] }),
  );
  const statusRoute = mockRoute(
    "POST /jobs/job-1/status",
    createMatchedJob({ status: "working", version: 3 }),
  );
  renderWithProviders(<JobStatus />);
  await screen.findByText("en_route");
  notifyManager.setScheduler((callback) =>
    setTimeout(callback, NOTIFICATION_DELAY_MS),
  );

  await act(() => enqueueStatus("working"));
  await act(() => runDelivery());

  expect(statusRoute).toHaveBeenCalled();
  expect(screen.getByText("working")).toBeOnTheScreen();
});
