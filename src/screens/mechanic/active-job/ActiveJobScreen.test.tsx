import { screen, userEvent, waitFor } from "@testing-library/react-native";
import { createMatchedJob } from "../../../../test/factories/jobs";
import { createMechanicUser } from "../../../../test/factories/users";
import { mockRoute } from "../../../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../../../test/support/mock-device-adapters";
import { listEntries } from "../../../../test/support/outbox";
import { renderScreen } from "../../../../test/support/render-screen";
import { queryClient } from "../../../api/query-client";
import { ActiveJobScreen } from "./ActiveJobScreen";

async function renderActiveJob(values, deviceAdapters) {
  mockRoute("GET /mechanic/profile", {
    legalName: "Dana Ortiz",
    certNumber: "3812457",
  });
  mockRoute("GET /jobs/job-1/incident-reports", {
    items: [],
    nextCursor: null,
  });

  renderScreen(
    () => (
      <ActiveJobScreen job={createMatchedJob(values)} onRefresh={jest.fn()} />
    ),
    undefined,
    {
      user: createMechanicUser(),
      deviceAdapters,
    },
  );
  await waitFor(() => expect(queryClient.isFetching()).toBe(0));
}

it("shows a tapped status as waiting to send", async () => {
  await renderActiveJob({ allowedActions: ["mark_en_route"] });

  await userEvent.press(screen.getByRole("button", { name: "On the way" }));

  expect(await screen.findByText("On the way to KDEN")).toBeOnTheScreen();
  expect(screen.getByText("Waiting to send")).toBeOnTheScreen();
});

it("asks before Done, naming the outcome", async () => {
  await renderActiveJob({ status: "working", allowedActions: ["mark_done"] });
  await userEvent.paste(screen.getByLabelText("Work Summary"), "Brushes worn.");
  await userEvent.press(screen.getByRole("radio", { name: "Needs parts" }));

  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(await screen.findByText("Finish as Needs parts?")).toBeOnTheScreen();
  expect(listEntries()).toEqual([]);
});

it("preselects no outcome", async () => {
  await renderActiveJob({ status: "working", allowedActions: ["mark_done"] });
  await userEvent.paste(screen.getByLabelText("Work Summary"), "Brushes worn.");

  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(await screen.findByText("Pick an outcome")).toBeOnTheScreen();
});

it("queues the call-out for an aircraft that could not be reached", async () => {
  await renderActiveJob({ status: "working", allowedActions: ["mark_done"] });
  await userEvent.paste(
    screen.getByLabelText("Work Summary"),
    "Hangar locked.",
  );
  await userEvent.press(
    screen.getByRole("radio", { name: "Could not reach the aircraft" }),
  );
  await userEvent.press(screen.getByRole("button", { name: "Done" }));
  await userEvent.paste(await screen.findByLabelText("Call-out"), "120");

  await userEvent.press(
    screen.getByRole("button", { name: "Finish and propose it" }),
  );

  await waitFor(() =>
    expect(listEntries()).toMatchObject([
      { change: { repairOutcome: "could_not_reach", calloutCents: 120_00 } },
    ]),
  );
});

it("refuses a work summary of only spaces", async () => {
  await renderActiveJob({ status: "working", allowedActions: ["mark_done"] });

  await userEvent.paste(screen.getByLabelText("Work Summary"), "  \n ");
  await userEvent.press(screen.getByRole("button", { name: "Done" }));

  expect(await screen.findByText("Summary required")).toBeOnTheScreen();
  expect(listEntries()).toEqual([]);
});

it("names the airport when no maps app opens", async () => {
  const deviceAdapters = createMockDeviceAdapters();
  deviceAdapters.externalApps.openDirections.mockRejectedValue(
    new Error("no activity found"),
  );
  await renderActiveJob({}, deviceAdapters);

  await userEvent.press(screen.getByRole("button", { name: "Directions" }));

  expect(
    await screen.findByText(/Head for Denver International Airport/),
  ).toBeOnTheScreen();
});
