import { screen, userEvent } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../../test/factories/jobs";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { AcceptFooter } from "./AcceptFooter";

it("accepts the version on screen", async () => {
  const acceptJob = mockRoute("POST /jobs/job-1/accept", createMatchedJob());
  renderWithProviders(
    <AcceptFooter job={createJob({ version: 3 })} budgetCents={80_000} />,
  );

  await userEvent.press(screen.getByText("Accept at $800"));

  expect(acceptJob.mock.lastCall[0].body).toEqual({ expectedVersion: 3 });
});
