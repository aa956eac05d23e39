import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderScreen } from "../../../../test/support/render-screen";
import { EditJobScreen } from "./EditJobScreen";

function renderEditJob(job) {
  mockRoute("GET /jobs/job-1", job);
  renderScreen(EditJobScreen, { jobId: job.id });
}

it("sends only the edited field", async () => {
  const job = createJob({
    allowedActions: ["edit"],
    aircraftType: null,
    contactPhone: "+13035550142",
  });
  const editJob = mockRoute("PATCH /jobs/job-1", job);
  renderEditJob(job);

  await userEvent.type(
    await screen.findByLabelText("Aircraft type (optional)"),
    "C172",
  );
  await userEvent.press(screen.getByText("Save"));

  await waitFor(() => expect(editJob).toHaveBeenCalled());
  expect(editJob.mock.lastCall[0].body).toEqual({ aircraftType: "C172" });
});

it("replaces Save with an explanation once the job is taken", async () => {
  renderEditJob(createMatchedJob());

  expect(
    await screen.findByText("This job can no longer be edited"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("Save")).not.toBeOnTheScreen();
});
