import { screen, userEvent } from "@testing-library/react-native";
import {
  createProblemError,
  mockRoute,
} from "../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { ResolvableReport } from "./ResolvableReport";

const report = {
  id: "report-1",
  jobId: "job-1",
  reporterName: "Front Range Charter",
  description: "The mechanic never arrived.",
  replies: [],
  resolutionNote: null,
  createdAt: "2030-01-10T15:00:00Z",
  resolvedAt: null,
};

it("says that the note was not sent when another dispatcher resolved the report first", async () => {
  mockRoute(
    "POST /dispatch/incident-reports/report-1/resolve",
  ).mockRejectedValue(
    createProblemError({
      status: 409,
      code: "incident_report_resolved",
      title: "Already resolved",
    }),
  );
  renderDispatcherScreen(<ResolvableReport report={report} isFromOperator />);
  await userEvent.press(screen.getByText("Resolve"));
  await userEvent.paste(screen.getByLabelText("Note"), "Please repost.");

  await userEvent.press(screen.getByText("Send and resolve"));

  expect(await screen.findByText("Your note was not sent")).toBeOnTheScreen();
  expect(screen.queryByText("Send and resolve")).toBeNull();
});
