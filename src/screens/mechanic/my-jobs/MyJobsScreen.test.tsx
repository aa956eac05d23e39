import { screen } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicUser } from "../../../../test/factories/users";
import { mockRoute } from "../../../../test/support/mock-api";
import { renderWithProviders } from "../../../../test/support/render";
import { MyJobsScreen } from "./MyJobsScreen";

it("lists work in progress before a newer job that awaits payment", async () => {
  const items = [
    createMatchedJob({ id: "job-2", status: "done", tailNumber: "N27TB" }),
    createMatchedJob({ id: "job-1", status: "working", tailNumber: "N412KA" }),
  ];
  mockRoute("GET /jobs", { items, nextCursor: null });
  mockRoute("GET /me/unread-counts", { notificationCount: 0, messageCount: 0 });

  renderWithProviders(<MyJobsScreen />, { user: createMechanicUser() });

  const [firstTitle] = await screen.findAllByText(/· KDEN$/);
  expect(firstTitle).toHaveTextContent("N412KA · KDEN");
});
