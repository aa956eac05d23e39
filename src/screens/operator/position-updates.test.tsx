import { screen } from "@testing-library/react-native";
import { createJob, createMatchedJob } from "../../../test/factories/jobs";
import { receiveSocketEvent } from "../../../test/support/device-events";
import { mockRoute } from "../../../test/support/mock-api";
import { renderScreen } from "../../../test/support/render-screen";
import { advanceTime } from "../../../test/support/timers";
import { Card } from "../../components/ui/Card";
import { HighlightedCard } from "../../components/ui/HighlightedCard";
import { Screen } from "../../components/screen/Screen";
import { useCacheUpdates } from "../../realtime/useCacheUpdates";
import { OperatorHomeScreen } from "./home/OperatorHomeScreen";
import { JobDetailScreen } from "./job-detail/JobDetailScreen";

function mockComponent(path, name) {
  const actualModule = jest.requireActual(path);
  return { ...actualModule, [name]: jest.fn(actualModule[name]) };
}

jest.mock("../../components/ui/Card", () =>
  mockComponent("../../components/ui/Card", "Card"),
);
jest.mock("../../components/ui/HighlightedCard", () =>
  mockComponent("../../components/ui/HighlightedCard", "HighlightedCard"),
);
jest.mock("../../components/screen/Screen", () =>
  mockComponent("../../components/screen/Screen", "Screen"),
);

function createLocation({ etaMinutes, ageMs = 0 }) {
  return {
    lat: 39.78,
    lng: -104.873,
    recordedAt: new Date(Date.now() - ageMs).toISOString(),
    distanceMiles: 12,
    etaMinutes,
  };
}

/** job-1 is 18 minutes away, and is the screen's highlighted card. */
async function renderWithTrackedJob(ScreenComponent) {
  const trackedJob = createMatchedJob({
    status: "en_route",
    isLocationShared: true,
    location: createLocation({ etaMinutes: 18 }),
  });
  const activeJobs = [trackedJob, createJob({ id: "job-2" })];
  mockRoute("GET /jobs").mockImplementation(async ({ params }) => ({
    items: params.group === "active" ? activeJobs : [],
    nextCursor: null,
  }));
  mockRoute("GET /jobs/job-1", trackedJob);
  mockRoute("GET /jobs/job-1/incident-reports", {
    items: [],
    nextCursor: null,
  });

  function ConnectedScreen(props) {
    useCacheUpdates();
    return <ScreenComponent {...props} />;
  }

  renderScreen(ConnectedScreen, { jobId: "job-1" });
  await screen.findByText("about 18 min");
  await advanceTime(1_000);
}

async function receivePosition(values) {
  await receiveSocketEvent("location:update", {
    jobId: "job-1",
    ...createLocation(values),
  });
  await advanceTime(10);
}

beforeEach(() => jest.useFakeTimers());

describe.each([
  ["Home", OperatorHomeScreen],
  ["Job Detail", JobDetailScreen],
])("%s", (_name, ScreenComponent) => {
  it("re-renders only the tracked job's card for a new position", async () => {
    await renderWithTrackedJob(ScreenComponent);
    jest.clearAllMocks();

    await receivePosition({ etaMinutes: 17 });

    expect(screen.getByText("about 17 min")).toBeOnTheScreen();
    expect(HighlightedCard).toHaveBeenCalledTimes(1);
    expect(Card).toHaveBeenCalledTimes(1);
    expect(Screen).not.toHaveBeenCalled();
  });

  it("ignores a position that is older than the one shown", async () => {
    await renderWithTrackedJob(ScreenComponent);
    await receivePosition({ etaMinutes: 17 });

    await receivePosition({ etaMinutes: 25, ageMs: 500 });

    expect(screen.getByText("about 17 min")).toBeOnTheScreen();
  });
});
