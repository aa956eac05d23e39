import { screen, userEvent } from "@testing-library/react-native";
import { createJob } from "../../../../test/factories/jobs";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { CancelJobSheet } from "./CancelJobSheet";

async function confirmCancellation() {
  renderWithProviders(
    <CancelJobSheet
      job={createJob({ version: 3 })}
      isOpen
      onClose={jest.fn()}
    />,
  );
  await userEvent.press(screen.getByText("Cancel job"));
}

it("sends the version on screen", async () => {
  const cancelJob = mockRoute(
    "POST /jobs/job-1/cancel",
    createJob({ status: "cancelled" }),
  );

  await confirmCancellation();

  expect(cancelJob.mock.lastCall[0].body).toMatchObject({ expectedVersion: 3 });
});

it("says that a job which changed was not cancelled", async () => {
  const title = "This job has changed: a mechanic has taken it.";
  mockRoute("POST /jobs/job-1/cancel").mockRejectedValue(
    createProblemError({ status: 409, code: "job_changed", title }),
  );

  await confirmCancellation();

  expect(
    await screen.findByText("The job was not cancelled"),
  ).toBeOnTheScreen();
  expect(screen.getByText(title)).toBeOnTheScreen();
});
