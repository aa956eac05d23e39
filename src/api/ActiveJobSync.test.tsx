import { waitFor } from "@testing-library/react-native";
import { createMatchedJob } from "../../test/factories/jobs";
import {
  CHAT,
  createMessage,
  createMessagePage,
} from "../../test/factories/messages";
import { createUser } from "../../test/factories/users";
import { mockRoute } from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import { renderWithProviders } from "../../test/support/render";
import { ActiveJobSync } from "./ActiveJobSync";
import { findCachedJob, getJobKey } from "./job-cache";
import { getMessagesKey } from "./message-cache";
import { getPhotoUrl } from "./photos";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

function createActiveJob(values) {
  return createMatchedJob({
    allowedActions: ["open_chat", "send_message"],
    accessNote: "Gate code 4417",
    contactPhone: "+13035550142",
    mechanicPhone: "+13035550177",
    ...values,
  });
}

function renderSync({ job = createActiveJob(), role = "mechanic" } = {}) {
  const deviceAdapters = createMockDeviceAdapters();
  const listRoute = mockRoute("GET /jobs", { items: [job], nextCursor: null });
  const messagesRoute = mockRoute(
    "GET /jobs/job-1/messages",
    createMessagePage([1]),
  );
  mockRoute("GET /conversations", { items: [], nextCursor: null });

  renderWithProviders(<ActiveJobSync />, {
    deviceAdapters,
    user: createUser({ role }),
  });
  return { listRoute, messagesRoute, photos: deviceAdapters.photos };
}

function waitForCachedMessageCount(expectedCount) {
  return waitFor(() =>
    expect(
      queryClient.getQueryData(getMessagesKey(CHAT))?.messages,
    ).toHaveLength(expectedCount),
  );
}

it("catches up on an unopened chat after a reconnect", async () => {
  const { messagesRoute } = renderSync();
  await waitForCachedMessageCount(1);
  messagesRoute.mockResolvedValue(createMessagePage([2]));

  refreshQueries(queryKeys.all);

  await waitForCachedMessageCount(2);
});

it("caches a job's change requests", async () => {
  mockRoute("GET /notifications", { items: [], nextCursor: null });
  const page = { items: [{ id: "change-1", photoKeys: [] }], nextCursor: null };
  mockRoute("GET /jobs/job-1/change-requests", page);

  renderSync({ job: createActiveJob({ changeRequestCount: 1 }) });

  await waitFor(() =>
    expect(
      queryClient.getQueryData(getJobKey("job-1", "changeRequests")),
    ).toEqual(page),
  );
});

it("downloads the photos of the job and of its chat", async () => {
  const { messagesRoute, photos } = renderSync({
    job: createActiveJob({ photoKeys: ["job-photo"] }),
  });
  messagesRoute.mockResolvedValue({
    ...createMessagePage([]),
    items: [createMessage(1, { photoKey: "chat-photo" })],
  });

  await waitFor(() =>
    expect(photos.prefetchPhoto.mock.calls.map(([url]) => url)).toEqual([
      getPhotoUrl("job-photo", "thumbnail"),
      getPhotoUrl("job-photo", "full"),
      getPhotoUrl("chat-photo", "thumbnail"),
      getPhotoUrl("chat-photo", "full"),
    ]),
  );
});

it("loads the active jobs beyond the first page", async () => {
  const { listRoute } = renderSync();
  listRoute.mockResolvedValueOnce({ items: [], nextCursor: "page-2" });

  await waitFor(() => expect(findCachedJob("job-1")).toBeDefined());

  expect(listRoute.mock.lastCall[0].params.cursor).toBe("page-2");
});

describe("a job that leaves the active list", () => {
  async function closeCachedJob(role) {
    queryClient.setQueryData(getJobKey("job-1"), createActiveJob());
    const { listRoute } = renderSync({ role });
    await waitForCachedMessageCount(1);

    listRoute.mockResolvedValue({ items: [], nextCursor: null });
    refreshQueries(queryKeys.jobLists);
    await waitFor(() =>
      expect(findCachedJob("job-1").mechanicPhone).toBeNull(),
    );
  }

  it("loses its access note and the operator's number on the mechanic's phone", async () => {
    await closeCachedJob("mechanic");

    expect(findCachedJob("job-1")).toMatchObject({
      accessNote: null,
      contactPhone: null,
    });
  });

  it("keeps the operator's own access note on their phone", async () => {
    await closeCachedJob("operator");

    expect(findCachedJob("job-1").accessNote).toBe("Gate code 4417");
  });
});

it("requests no conversations for a member who may not chat", async () => {
  mockRoute("GET /jobs", { items: [createMatchedJob()], nextCursor: null });
  const conversationsRoute = mockRoute("GET /conversations");

  renderWithProviders(<ActiveJobSync />, {
    user: createUser({ teamRole: "billing", permissions: ["pay"] }),
  });

  await waitFor(() => expect(findCachedJob("job-1")).toBeDefined());
  expect(conversationsRoute).not.toHaveBeenCalled();
});
