import { screen, userEvent } from "@testing-library/react-native";
import { createMatchedJob } from "../../../test/factories/jobs";
import { createMockDeviceAdapters } from "../../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../../test/support/render";
import { recordServerTime } from "../../api/server-clock";
import {
  useLastSentStore,
  useTrackingStore,
} from "../../location/tracking-store";
import { MINUTE_MS } from "../../utils/time";
import { LocationSharingCard } from "./LocationSharingCard";

const PAUSED_WARNING = "The operator sees “location paused”";

function createLocation(ageMs) {
  return { recordedAt: new Date(Date.now() - ageMs).toISOString() };
}

beforeEach(() => {
  useLastSentStore.setState({}, true);
  recordServerTime(new Date().toUTCString());
});

function renderCard({
  status = "en_route",
  jobIds = [],
  location = null,
} = {}) {
  const job = createMatchedJob({
    status,
    location,
    isLocationShared: location !== null,
  });
  useTrackingStore.setState({ jobIds, unsyncedJobIds: [] });
  const deviceAdapters = createMockDeviceAdapters();

  renderWithProviders(<LocationSharingCard job={job} />, {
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

it("stays off and asks for precise location when it is approximate", async () => {
  const { location } = renderCard();
  location.requestPermission.mockResolvedValue("approximate");

  await userEvent.press(screen.getByRole("switch"));

  expect(await screen.findByText("Precise location is off")).toBeVisible();
  expect(location.startTracking).not.toHaveBeenCalled();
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

it("warns when the operator's position is over two minutes old", () => {
  renderCard({ jobIds: ["job-1"], location: createLocation(3 * MINUTE_MS) });

  expect(screen.getByText(PAUSED_WARNING)).toBeVisible();
});

it("does not warn when only this phone's clock is three minutes fast", () => {
  recordServerTime(new Date(Date.now() - 3 * MINUTE_MS).toUTCString());

  renderCard({ jobIds: ["job-1"], location: createLocation(3 * MINUTE_MS) });

  expect(screen.getByText("Stops when you start work")).toBeVisible();
});

it("does not warn while positions are accepted with no socket event", () => {
  useLastSentStore.setState({ "job-1": createLocation(0) });

  renderCard({ jobIds: ["job-1"], location: createLocation(3 * MINUTE_MS) });

  expect(screen.getByText("Stops when you start work")).toBeVisible();
});

it("shows that another phone is sharing", () => {
  renderCard({ location: createLocation(0) });

  expect(screen.getByRole("switch")).toBeChecked();
  expect(screen.getByText("Sharing from your other phone")).toBeVisible();
});

it("takes over from another phone that has stopped sending", async () => {
  const { location } = renderCard({ location: createLocation(3 * MINUTE_MS) });

  await userEvent.press(screen.getByText("Share from this phone"));

  expect(location.startTracking).toHaveBeenCalled();
});
