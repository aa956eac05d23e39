import { mockRoute } from "../../test/support/mock-api";
import { renderHookWithProviders } from "../../test/support/render";
import { advanceTime } from "../../test/support/timers";
import { api } from "./client";
import { queryClient, refreshQueries } from "./query-client";
import { usePagedQuery } from "./usePagedQuery";

const LIST_KEY = ["items"];

/** Returns the mock of the list's route. */
function renderLoadedList({ pageCount }) {
  const page = { items: [], nextCursor: "next" };
  queryClient.setQueryData(LIST_KEY, {
    pages: Array(pageCount).fill(page),
    pageParams: Array(pageCount).fill("next"),
  });

  renderHookWithProviders(() =>
    usePagedQuery({
      queryKey: LIST_KEY,
      fetchPage: (cursor) => api.listJobs({ query: { cursor } }),
    }),
  );
  return mockRoute("GET /jobs", page);
}

async function refreshRepeatedly({ callCount, intervalMs }) {
  for (let index = 0; index < callCount; index++) {
    refreshQueries(LIST_KEY);
    await advanceTime(intervalMs);
  }
}

beforeEach(() => jest.useFakeTimers());

it("refetches a one-page list on every call", async () => {
  const listRoute = renderLoadedList({ pageCount: 1 });

  await refreshRepeatedly({ callCount: 3, intervalMs: 10 });

  expect(listRoute).toHaveBeenCalledTimes(3);
});

it("refetches a 20-page list once during a burst of 30 calls", async () => {
  const listRoute = renderLoadedList({ pageCount: 20 });

  await refreshRepeatedly({ callCount: 30, intervalMs: 100 });

  expect(listRoute).toHaveBeenCalledTimes(20);
});

it("refetches a 20-page list once more after the burst", async () => {
  const listRoute = renderLoadedList({ pageCount: 20 });
  await refreshRepeatedly({ callCount: 30, intervalMs: 100 });
  listRoute.mockClear();

  await advanceTime(60_000);

  expect(listRoute).toHaveBeenCalledTimes(20);
});

it("marks an unmounted query for refetching", () => {
  queryClient.setQueryData(LIST_KEY, []);

  refreshQueries(LIST_KEY);

  expect(queryClient.getQueryState(LIST_KEY).isInvalidated).toBe(true);
});
