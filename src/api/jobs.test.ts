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

const JOB_TAKEN_ERROR = createProblemError({
  status: 409,
  code: "job_already_taken",
  title: "Job already taken",
});

/** job-1 is still in a cached list. */
async function renderRefusedJob() {
  cacheJobList([createJob()]);
  const jobRoute =
    mockRoute("GET /jobs/job-1").mockRejectedValue(JOB_TAKEN_ERROR);
  const { result, rerender } = renderHookWithProviders(() => useJob("job-1"));

  await waitFor(() => expect(result.current.error).toBe(JOB_TAKEN_ERROR));
  return { result, rerender, jobRoute };
}

describe("useJob after a refusal", () => {
  it("keeps the refusal during a refetch", async () => {
    const { result, rerender, jobRoute } = await renderRefusedJob();
    jobRoute.mockReturnValue(new Promise(() => {}));

    refreshJob("job-1");
    rerender();

    expect(result.current).toMatchObject({
      data: undefined,
      error: JOB_TAKEN_ERROR,
    });
  });

  it("keeps the refusal when a refetch gets no response", async () => {
    const { result, rerender, jobRoute } = await renderRefusedJob();
    jobRoute.mockRejectedValue(createNetworkError());

    await act(result.current.refetch);
    rerender();

    expect(result.current).toMatchObject({
      data: undefined,
      error: JOB_TAKEN_ERROR,
    });
  });

  it("shows the job when a refetch succeeds", async () => {
    const { result, jobRoute } = await renderRefusedJob();
    jobRoute.mockResolvedValue(createJob({ version: 3 }));

    refreshJob("job-1");

    await waitFor(() => expect(result.current.data?.version).toBe(3));
  });

  it("invalidates the list that still holds the job", async () => {
    await renderRefusedJob();

    expect(
      queryClient.getQueryState([...queryKeys.jobLists, "nearby"])
        .isInvalidated,
    ).toBe(true);
  });
});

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
    mockRoute("GET /jobs/job-1").mockRejectedValue(JOB_TAKEN_ERROR);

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
