import { act, waitFor } from "@testing-library/react-native";
import { createJob } from "../../test/factories/jobs";
import {
  createNetworkError,
  createProblemError,
  mockRoute,
} from "../../test/support/mock-api";
import { renderHookWithProviders } from "../../test/support/render";
import { refreshJob, storeJob } from "./job-cache";
import { useJob } from "./jobs";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";

function cacheJobList(jobs) {
  queryClient.setQueryData([...queryKeys.jobLists, "nearby"], {
    pages: [{ items: jobs, nextCursor: null }],
    pageParams: [null],
  });
}

describe("useJob", () => {
  it("shows the job from a cached list when the server is unreachable", async () => {
    const job = createJob();
    cacheJobList([job]);
    mockRoute("GET /jobs/job-1").mockRejectedValue(createNetworkError());

    const { result } = renderHookWithProviders(() => useJob(job.id));

    await waitFor(() => expect(result.current.error).not.toBeNull());
    expect(result.current.data).toEqual(job);
  });

  it("drops a cached job that the server now refuses", async () => {
    const job = createJob();
    cacheJobList([job]);
    storeJob(job);
    mockRoute("GET /jobs/job-1").mockRejectedValue(
      createProblemError({
        status: 409,
        code: "job_already_taken",
        title: "Job already taken",
      }),
    );

    const { result } = renderHookWithProviders(() => useJob(job.id));

    await waitFor(() => expect(result.current.data).toBeUndefined());
  });

  it("keeps a newer version when an older response arrives", async () => {
    storeJob(createJob({ version: 3 }));
    mockRoute("GET /jobs/job-1", createJob({ version: 2 }));

    const { result } = renderHookWithProviders(() => useJob("job-1"));

    await waitFor(() => expect(queryClient.isFetching()).toBe(0));
    expect(result.current.data.version).toBe(3);
  });

  it("fetches again when the job changes during the first request", async () => {
    mockRoute(
      "GET /jobs/job-1",
      createJob({ version: 2 }),
    ).mockResolvedValueOnce(createJob({ version: 1 }));
    const { result } = renderHookWithProviders(() => useJob("job-1"));

    act(() => refreshJob("job-1"));

    await waitFor(() => expect(result.current.data?.version).toBe(2));
  });
});
