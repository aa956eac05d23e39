import { screen } from "@testing-library/react-native";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderDispatcherScreen } from "../../../../test/support/render-dispatcher-screen";
import { AuditLogScreen } from "./AuditLogScreen";

it("shows who acted, when and why", async () => {
  const event = {
    id: "event-1",
    action: "close_job",
    approvedQualifications: [],
    refusedQualifications: [],
    dispatcherName: "Morgan Hale",
    job: { tailNumber: "N412KA", airportCode: "KDEN" },
    reason: "No-show",
    createdAt: "2020-01-09T16:00:00.000Z",
  };
  mockRoute("GET /dispatch/audit-events", { items: [event], nextCursor: null });

  renderDispatcherScreen(<AuditLogScreen />);

  expect(await screen.findByText("Job closed: N412KA")).toBeOnTheScreen();
  expect(
    screen.getByText("Morgan Hale · Jan 9, 2020, 11:00 AM"),
  ).toBeOnTheScreen();
  expect(screen.getByText("No-show")).toBeOnTheScreen();
});
