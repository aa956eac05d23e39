import { act, screen, userEvent } from "@testing-library/react-native";
import { createDispatchJob } from "../../../../test/factories/dispatch";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { refreshJob } from "../../../api/job-cache";
import { DispatchJobScreen } from "./DispatchJobScreen";

const CHANGE_TITLE = "This job has changed: the mechanic is on the way.";

function mockJob(values) {
  mockRoute(
    "GET /dispatch/jobs/job-1",
    createDispatchJob({
      status: "matched",
      allowedActions: ["close"],
      ...values,
    }),
  );
}

function confirmClose() {
  return userEvent.press(
    screen.getAllByRole("button", { name: "Close job" })[0],
  );
}

/** Opens the sheet at version 3, lets the job reach version 5 behind it, and confirms. */
async function closeChangedJob() {
  const closeJob = mockRoute(
    "POST /dispatch/jobs/job-1/close",
  ).mockRejectedValue(
    createProblemError({
      status: 409,
      code: "job_changed",
      title: CHANGE_TITLE,
    }),
  );
  mockJob({ version: 3 });
  renderDispatcherScreen(
    <DispatchJobScreen route={{ params: { jobId: "job-1" } }} />,
  );
  await userEvent.press(await screen.findByText("Close job"));
  await userEvent.paste(screen.getByLabelText("Reason"), "Nobody in range");

  mockJob({ version: 5, status: "en_route", problem: "Refetched problem" });
  act(() => refreshJob("job-1"));
  await screen.findByText("Refetched problem", { includeHiddenElements: true });
  await confirmClose();

  return closeJob;
}

async function reopenSheet() {
  await userEvent.press(await screen.findByText("Review job"));
  await userEvent.press(screen.getByText("Close job"));
}

it("sends the version that was on screen when the sheet opened", async () => {
  const closeJob = await closeChangedJob();

  expect(closeJob.mock.lastCall[0].body).toEqual({
    reason: "Nobody in range",
    repost: false,
    expectedVersion: 3,
  });
});

it("says what changed in place of the question", async () => {
  await closeChangedJob();

  expect(await screen.findByText(CHANGE_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText("Close this job?")).toBeNull();
});

it("asks again without the old refusal when the sheet reopens", async () => {
  await closeChangedJob();

  await reopenSheet();

  expect(screen.getByText("Close this job?")).toBeOnTheScreen();
  expect(screen.queryByText(CHANGE_TITLE)).toBeNull();
});

it("sends the kept reason with the new version after a review", async () => {
  const closeJob = await closeChangedJob();
  await reopenSheet();

  await confirmClose();

  expect(closeJob.mock.lastCall[0].body).toEqual({
    reason: "Nobody in range",
    repost: false,
    expectedVersion: 5,
  });
});

it.each([
  [false, 1],
  [true, 0],
])(
  "with isOperatorSuspended %s offers another mechanic %i times",
  async (isOperatorSuspended, expectedCount) => {
    mockJob({
      mechanicId: "mechanic-1",
      nextJobId: null,
      isOperatorSuspended,
    });
    renderDispatcherScreen(
      <DispatchJobScreen route={{ params: { jobId: "job-1" } }} />,
    );

    await userEvent.press(await screen.findByText("Close job"));

    expect(screen.queryAllByText("Find another mechanic")).toHaveLength(
      expectedCount,
    );
  },
);
