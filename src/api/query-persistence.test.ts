import AsyncStorage from "@react-native-async-storage/async-storage";
import { AxiosError } from "axios";
import { createJob } from "../../test/factories/jobs";
import { renderHookWithProviders } from "../../test/support/render";
import { advanceTime } from "../../test/support/timers";
import { DAY_MS } from "../utils/time";
import { getJobKey } from "./job-cache";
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

it("restores the first two pages of a list", async () => {
  queryClient.setQueryData(queryKeys.notifications, {
    pages: ["first", "second", "third"],
    pageParams: [null, "cursor-1", "cursor-2"],
  });

  await restartApp();

  expect(queryClient.getQueryData(queryKeys.notifications)).toEqual({
    pages: ["first", "second"],
    pageParams: [null, "cursor-1"],
  });
});

it("discards the cache of another account", async () => {
  queryClient.setQueryData(JOB_KEY, createJob());

  await restartApp("operator-2");

  expect(queryClient.getQueryData(JOB_KEY)).toBeUndefined();
});
