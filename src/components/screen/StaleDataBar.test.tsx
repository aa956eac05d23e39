import { act, screen, userEvent, waitFor } from "@testing-library/react-native";
import { createJob } from "../../../test/factories/jobs";
import {
  createNetworkError,
  createServerError,
  mockRoute,
} from "../../../test/support/mock-api";
import { renderWithProviders } from "../../../test/support/render";
import { setServerReachable } from "../../api/connectivity";
import { refreshJob } from "../../api/job-cache";
import { useJob } from "../../api/jobs";
import { Text } from "../ui";
import { Screen } from "./Screen";

function TailNumberScreen() {
  const job = useJob("job-1").data;

  return (
    <Screen header={null}>
      <Text>{job?.tailNumber}</Text>
    </Screen>
  );
}

async function renderWithFailedRefetch(error) {
  const jobRoute = mockRoute("GET /jobs/job-1", createJob());
  renderWithProviders(<TailNumberScreen />);
  await screen.findByText("N412KA");

  jobRoute.mockRejectedValueOnce(error);
  await act(async () => refreshJob("job-1"));
}

it("warns over cached data when a refetch gets a server error", async () => {
  await renderWithFailedRefetch(createServerError());

  expect(await screen.findByText("May be out of date")).toBeOnTheScreen();
  expect(screen.getByText("N412KA")).toBeOnTheScreen();
});

it("hides the warning after Refresh succeeds", async () => {
  await renderWithFailedRefetch(createServerError());

  await userEvent.press(await screen.findByRole("button", { name: "Refresh" }));

  await waitFor(() =>
    expect(screen.queryByText("May be out of date")).not.toBeOnTheScreen(),
  );
});

it("does not warn during the refetch that follows a reconnect", async () => {
  await renderWithFailedRefetch(createNetworkError());
  await screen.findByText("Offline");
  mockRoute("GET /jobs/job-1").mockReturnValue(new Promise(() => {}));

  await act(async () => {
    setServerReachable(true);
    refreshJob("job-1");
  });

  expect(screen.queryByText("May be out of date")).not.toBeOnTheScreen();
});

it("says Offline when a refetch gets no response", async () => {
  await renderWithFailedRefetch(createNetworkError());

  expect(await screen.findByText("Offline")).toBeOnTheScreen();
});
