import { waitFor } from "@testing-library/react-native";
import { createJob } from "../../test/factories/jobs";
import { mockRoute } from "../../test/support/mock-api";
import { renderHookWithProviders } from "../../test/support/render";
import { storeJobLocation } from "./job-location";
import { useJob } from "./jobs";

const location = {
  lat: 39.78,
  lng: -104.873,
  recordedAt: "2027-01-09T17:00:00.000Z",
  distanceMiles: 12,
  etaMinutes: 18,
};

it("shows a position that arrives before the job says that sharing is on", async () => {
  const job = createJob({ status: "en_route", isLocationShared: false });
  const jobRoute = mockRoute(`GET /jobs/${job.id}`, job);
  const { result } = renderHookWithProviders(() => useJob(job.id));
  await waitFor(() => expect(result.current.data).toBeDefined());
  jobRoute.mockResolvedValue({ ...job, isLocationShared: true, location });

  storeJobLocation({ jobId: job.id, ...location });

  await waitFor(() => expect(result.current.data.location).toEqual(location));
});
