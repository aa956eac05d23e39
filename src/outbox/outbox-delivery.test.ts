import AsyncStorage from "@react-native-async-storage/async-storage";
import { createMatchedJob } from "../../test/factories/jobs";
import {
  createNetworkError,
  createServerError,
  mockRoute,
} from "../../test/support/mock-api";
import { createMockDeviceAdapters } from "../../test/support/mock-device-adapters";
import {
  enqueueMessage,
  enqueueStatus,
  listEntries,
  mockMessageRoute,
  mockMessageSend,
  runDelivery,
  stopDelivery,
} from "../../test/support/outbox";
import { socket } from "../realtime/socket";

let messageSend;

beforeEach(() => {
  jest.useFakeTimers();
  messageSend = mockMessageSend();
});

function listSentTexts() {
  return messageSend.mock.calls.map(([{ text }]) => text);
}

describe("order", () => {
  it("sends nothing before the entry is saved", async () => {
    const pendingWrite = new Promise(() => {});
    AsyncStorage.setItem
      .mockReturnValueOnce(pendingWrite)
      .mockReturnValueOnce(pendingWrite);

    void enqueueMessage();
    await runDelivery();

    expect(messageSend).not.toHaveBeenCalled();
  });

  it("waits for an acknowledgement before sending the next message", async () => {
    messageSend.mockReturnValueOnce(new Promise(() => {}));
    await enqueueMessage({ text: "First" });
    await enqueueMessage({ text: "Second" });

    await runDelivery();

    expect(listSentTexts()).toEqual(["First"]);
  });

  it("sends another job's message while an upload is pending", async () => {
    mockRoute("POST /photos").mockReturnValue(new Promise(() => {}));
    await enqueueMessage({ photoFileName: "brushes.jpg" });
    await enqueueMessage({ jobId: "job-2", text: "Other job" });

    await runDelivery();

    expect(listSentTexts()).toEqual(["Other job"]);
  });

  it("sends a status while the job's photo is uploading", async () => {
    mockRoute("POST /photos").mockReturnValue(new Promise(() => {}));
    mockRoute("POST /jobs/job-1/status", createMatchedJob());
    await enqueueMessage({ photoFileName: "brushes.jpg" });
    await enqueueStatus("working");

    await runDelivery({ durationMs: 10 });

    expect(listEntries()).toMatchObject([{ type: "message" }]);
  });

  it("sends a text past a photo whose upload failed", async () => {
    mockRoute("POST /photos").mockRejectedValue(createServerError());
    await enqueueMessage({ text: null, photoFileName: "brushes.jpg" });
    await enqueueMessage({ text: "Next" });

    await runDelivery();

    expect(listSentTexts()).toEqual(["Next"]);
  });

  it.each([
    [9_000, []],
    [10_000, ["Next"]],
  ])(
    "has sent, %i ms into a photo's upload, the later texts %j",
    async (durationMs, expectedTexts) => {
      mockRoute("POST /photos").mockReturnValue(new Promise(() => {}));
      await enqueueMessage({ text: null, photoFileName: "brushes.jpg" });
      await enqueueMessage({ text: "Next" });

      await runDelivery({ durationMs });

      expect(listSentTexts()).toEqual(expectedTexts);
    },
  );

  it("holds Done until Working is sent", async () => {
    const statusRoute = mockRoute("POST /jobs/job-1/status").mockRejectedValue(
      createServerError(),
    );
    await enqueueStatus("working");
    await enqueueStatus("done");

    await runDelivery({ durationMs: 1_000 });

    expect(statusRoute.mock.calls.map(([{ body }]) => body.status)).toEqual([
      "working",
      "working",
    ]);
  });
});

describe("a message", () => {
  it("is sent over HTTP while the socket is down", async () => {
    socket.connected = false;
    const messageRoute = mockMessageRoute();
    await enqueueMessage({ text: "Hangar 3" });

    await runDelivery();

    expect(messageSend).not.toHaveBeenCalled();
    expect(messageRoute.mock.calls).toMatchObject([
      [{ body: { text: "Hangar 3" } }],
    ]);
  });

  it("keeps its clientId when it falls back to HTTP", async () => {
    messageSend.mockRejectedValue(new Error("operation has timed out"));
    const messageRoute = mockMessageRoute();
    await enqueueMessage();
    const [{ clientId }] = listEntries();

    await runDelivery();

    expect(messageRoute.mock.calls).toMatchObject([[{ body: { clientId } }]]);
  });

  it("carries the time that it was written after a wait", async () => {
    await enqueueMessage();
    const [{ createdAt }] = listEntries();
    jest.advanceTimersByTime(10 * 60_000);

    await runDelivery();

    expect(messageSend.mock.calls).toMatchObject([[{ writtenAt: createdAt }]]);
  });

  it("leaves the time to the server when it did not wait", async () => {
    await enqueueMessage();

    await runDelivery();

    expect(messageSend.mock.lastCall[0].writtenAt).toBeUndefined();
  });
});

describe("retries", () => {
  it("doubles the delay between attempts up to 30 seconds", async () => {
    const startMs = Date.now();
    const attemptSeconds = [];
    socket.connected = false;
    mockMessageRoute().mockImplementation(async () => {
      attemptSeconds.push((Date.now() - startMs) / 1_000);
      throw createNetworkError();
    });
    await enqueueMessage();

    await runDelivery({ durationMs: 100_000 });

    expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
  });

  it.each([
    [401, "unauthenticated"],
    [429, "rate_limited"],
    [500, "internal_error"],
  ])("keeps an entry queued after a %i", async (status, code) => {
    messageSend.mockResolvedValue({
      ok: false,
      error: { status, code, title: "Failed" },
    });
    await enqueueMessage();

    await runDelivery();

    expect(listEntries()).toMatchObject([{ refusalMessage: null }]);
  });

  it("makes no attempt after delivery has stopped", async () => {
    const statusRoute = mockRoute("POST /jobs/job-1/status").mockRejectedValue(
      createNetworkError(),
    );
    await enqueueStatus("en_route");
    await runDelivery();

    stopDelivery();
    await jest.advanceTimersByTimeAsync(60_000);

    expect(statusRoute).toHaveBeenCalledTimes(1);
  });
});

describe("photos", () => {
  it("uploads once when the message is resent", async () => {
    const uploadRoute = mockRoute("POST /photos", { key: "photo-1" });
    messageSend.mockRejectedValueOnce(new Error("operation has timed out"));
    mockMessageRoute().mockRejectedValue(createNetworkError());
    await enqueueMessage({ photoFileName: "brushes.jpg" });

    await runDelivery({ durationMs: 1_000 });

    expect(uploadRoute).toHaveBeenCalledTimes(1);
    expect(messageSend.mock.calls).toMatchObject([
      [{ photoKey: "photo-1" }],
      [{ photoKey: "photo-1" }],
    ]);
  });

  it("deletes the stored file after delivery", async () => {
    const deviceAdapters = createMockDeviceAdapters();
    mockRoute("POST /photos", { key: "photo-1" });
    await enqueueMessage({ photoFileName: "brushes.jpg" });

    await runDelivery({ deviceAdapters });

    expect(deviceAdapters.photos.deletePhoto).toHaveBeenCalledWith(
      "brushes.jpg",
    );
  });

  it("continues past a file that cannot be read", async () => {
    const deviceAdapters = createMockDeviceAdapters();
    deviceAdapters.photos.createUploadPart.mockRejectedValue(
      new Error("file not found"),
    );
    await enqueueMessage({ photoFileName: "brushes.jpg" });
    await enqueueMessage({ text: "Next" });

    await runDelivery({ deviceAdapters });

    expect(listSentTexts()).toEqual(["Next"]);
  });
});
