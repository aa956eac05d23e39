import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";
import { createJob } from "../../test/factories/jobs";
import { renderHookWithProviders } from "../../test/support/render";
import { advanceTime } from "../../test/support/timers";
import { DAY_MS } from "../utils/time";
import { ACTIVE_JOBS_KEY, getJobKey } from "./job-cache";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import {
  restoreQueryCache,
  useQueryCachePersistence,
} from "./query-persistence";

const JOB_KEY = getJobKey("job-1");

async function readSavedCache() {
  await advanceTime(1_000);
  return AsyncStorage.getItem("rampside.queryCache");
}

async function restartApp(userId = "operator-1") {
  await readSavedCache();
  queryClient.clear();
  await restoreQueryCache(userId);
}

async function cacheJobWithFailedRefetch() {
  const error = new AxiosError("Network Error", AxiosError.ERR_NETWORK, {
    headers: { Authorization: "Bearer secret-token" },
  });

  queryClient.setQueryData(JOB_KEY, createJob());
  await queryClient.prefetchQuery({
    queryKey: JOB_KEY,
    queryFn: () => Promise.reject(error),
    staleTime: 0,
  });
}

function cacheActiveJobs(items) {
  queryClient.setQueryData(ACTIVE_JOBS_KEY, {
    pages: [{ items, nextCursor: null }],
    pageParams: [null],
  });
}

beforeEach(() => {
  jest.useFakeTimers();
  renderHookWithProviders(() => useQueryCachePersistence("operator-1"));
});

it("saves once for a burst of changes", async () => {
  for (let version = 1; version <= 50; version++) {
    queryClient.setQueryData(JOB_KEY, createJob({ version }));
  }

  await advanceTime(10_000);

  expect(
    AsyncStorage.setItem.mock.calls.filter(
      ([key]) => key === "rampside.queryCache",
    ),
  ).toHaveLength(1);
});

it("restores a query whose latest refetch failed", async () => {
  await cacheJobWithFailedRefetch();

  await restartApp();

  expect(queryClient.getQueryData(JOB_KEY)).toEqual(createJob());
});

it("does not save the session token of a failed request", async () => {
  await cacheJobWithFailedRefetch();

  expect(await readSavedCache()).not.toContain("secret-token");
});

it("does not save dispatch responses", async () => {
  queryClient.setQueryData(queryKeys.dispatch, { legalName: "Dana Ortiz" });

  expect(await readSavedCache()).not.toContain("Dana Ortiz");
});

it("does not save data that is older than 14 days", async () => {
  queryClient.setQueryData(JOB_KEY, createJob(), {
    updatedAt: Date.now() - 15 * DAY_MS,
  });

  expect(await readSavedCache()).not.toContain("N412KA");
});

it("restores the first five pages of a list", async () => {
  queryClient.setQueryData(queryKeys.notifications, {
    pages: [1, 2, 3, 4, 5, 6],
    pageParams: [null, "a", "b", "c", "d", "e"],
  });

  await restartApp();

  expect(queryClient.getQueryData(queryKeys.notifications)).toEqual({
    pages: [1, 2, 3, 4, 5],
    pageParams: [null, "a", "b", "c", "d"],
  });
});

describe("a cache of more than 2 MB", () => {
  beforeEach(() => {
    cacheActiveJobs([createJob()]);
    queryClient.setQueryData(getJobKey("job-1", "quotes"), "active quotes", {
      updatedAt: Date.now() - 10 * DAY_MS,
    });

    for (let ageDays = 0; ageDays < 10; ageDays++) {
      queryClient.setQueryData(
        getJobKey(`past-${ageDays}`),
        { problem: "機".repeat(100_000) },
        { updatedAt: Date.now() - ageDays * DAY_MS },
      );
    }
  });

  it("is saved in under 2 MB", async () => {
    expect(Buffer.byteLength(await readSavedCache())).toBeLessThan(2_000_000);
  });

  it("loses its oldest past jobs", async () => {
    await restartApp();

    expect(queryClient.getQueryData(getJobKey("past-0"))).toBeDefined();
    expect(queryClient.getQueryData(getJobKey("past-9"))).toBeUndefined();
  });

  it("keeps an active job's queries, however old", async () => {
    await restartApp();

    expect(queryClient.getQueryData(getJobKey("job-1", "quotes"))).toBe(
      "active quotes",
    );
  });
});

describe("the other party's number", () => {
  const job = createJob({
    mechanicPhone: "+13035550142",
    allowedActions: ["send_message"],
  });

  it("is saved for an active job", async () => {
    cacheActiveJobs([job]);

    expect(await readSavedCache()).toContain("+13035550142");
  });

  it("is not saved for a job that has left the active list", async () => {
    queryClient.setQueryData(JOB_KEY, job);
    cacheActiveJobs([]);

    expect(await readSavedCache()).not.toContain("+13035550142");
  });
});

it("discards the cache of another account", async () => {
  queryClient.setQueryData(JOB_KEY, createJob());

  await restartApp("operator-2");

  expect(queryClient.getQueryData(JOB_KEY)).toBeUndefined();
});
