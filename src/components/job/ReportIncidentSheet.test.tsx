import { screen, userEvent } from "@testing-library/react-native";
import { createNetworkError, mockRoute } from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { ReportIncidentSheet } from "./ReportIncidentSheet";

it("retries with the same clientId after a lost response", async () => {
  const reportRoute = mockRoute(
    "POST /jobs/job-1/incident-reports",
    {},
  ).mockRejectedValueOnce(createNetworkError());
  renderWithProviders(
    <ReportIncidentSheet jobId="job-1" isOpen onClose={jest.fn()} />,
  );
  await userEvent.paste(screen.getByLabelText("What went wrong"), "No-show");
  await userEvent.press(screen.getByText("Send to dispatch"));

  await userEvent.press(await screen.findByText("Retry"));

  const [firstBody, secondBody] = reportRoute.mock.calls.map(
    ([{ body }]) => body,
  );
  expect(firstBody).toEqual({
    clientId: expect.any(String),
    description: "No-show",
  });
  expect(secondBody).toEqual(firstBody);
});
