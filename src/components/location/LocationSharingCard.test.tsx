import { screen, userEvent } from "@testing-library/react-native";
import { createMockDeviceAdapters } from "../../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../../test/support/render";
import { useTrackingStore } from "../../location/tracking-store";
import { LocationSharingCard } from "./LocationSharingCard";

function renderCard({ status = "en_route", jobIds = [] } = {}) {
  useTrackingStore.setState({ jobIds, unsyncedJobIds: [] });
  const deviceAdapters = createMockDeviceAdapters();

  renderWithProviders(<LocationSharingCard job={{ id: "job-1", status }} />, {
    deviceAdapters,
  });
  return deviceAdapters;
}

it.each(["matched", "working"])("renders nothing for a %s job", (status) => {
  renderCard({ status });

  expect(screen.queryByRole("switch")).toBeNull();
});

it("starts tracking when switched on", async () => {
  const { location } = renderCard();

  await userEvent.press(screen.getByRole("switch"));

  expect(await screen.findByRole("switch", { busy: false })).toBeChecked();
  expect(location.startTracking).toHaveBeenCalled();
});

it("stops tracking when switched off", async () => {
  const { location } = renderCard({ jobIds: ["job-1"] });

  await userEvent.press(screen.getByRole("switch"));

  expect(await screen.findByRole("switch", { busy: false })).not.toBeChecked();
  expect(location.stopTracking).toHaveBeenCalled();
});

it("stays off and offers Settings when the permission is denied", async () => {
  const { location } = renderCard();
  location.requestPermission.mockResolvedValue("denied");

  await userEvent.press(screen.getByRole("switch"));

  expect(
    await screen.findByRole("button", { name: "Open Settings" }),
  ).toBeVisible();
  expect(screen.getByRole("switch")).not.toBeChecked();
});

it("stays off and explains when tracking cannot start", async () => {
  const { location } = renderCard();
  location.startTracking.mockRejectedValue(
    new Error("location services are disabled"),
  );

  await userEvent.press(screen.getByRole("switch"));

  expect(
    await screen.findByText(/Check that location is turned on/),
  ).toBeVisible();
  expect(screen.getByRole("switch")).not.toBeChecked();
});
