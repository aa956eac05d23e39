/** Importing this module gives each test an empty outbox, and stops its delivery afterwards. */
import { startOutboxDelivery } from "../../src/outbox/outbox-delivery";
import { enqueueEntry, useOutboxStore } from "../../src/outbox/outbox-store";
import { useUnsentReadStore } from "../../src/outbox/unsent-reads";
import { socket } from "../../src/realtime/socket";
import { resetPersistedStore } from "../../src/utils/create-persisted-store";
import { useMessageDraftStore } from "../../src/store/message-drafts";
import { useWorkSummaryDraftStore } from "../../src/store/work-summary-drafts";
import { createMessage } from "../factories/messages";
import { mockRoute } from "./mock-api";
import { createMockDeviceAdapters } from "./mock-device-adapters";
import "./render";

const stopFunctions = [];

beforeEach(() =>
  Promise.all(
    [
      useOutboxStore,
      useUnsentReadStore,
      useMessageDraftStore,
      useWorkSummaryDraftStore,
    ].map(resetPersistedStore),
  ),
);

afterEach(() => {
  stopDelivery();
  socket.connected = false;
});

export function startDelivery(deviceAdapters = createMockDeviceAdapters()) {
  stopFunctions.push(startOutboxDelivery(deviceAdapters));
}

export function stopDelivery() {
  stopFunctions.splice(0).forEach((stop) => stop());
}

/** Connects the socket. Returns a mock that receives each message:send payload and resolves to its acknowledgement. */
export function mockMessageSend() {
  const handlePacket = jest.fn(async (payload) => ({
    ok: true,
    data: createMessage(1, payload),
  }));
  socket.connected = true;
  jest
    .spyOn(socket, "emitWithAck")
    .mockImplementation((_event, payload) => handlePacket(payload));
  return handlePacket;
}

/** Returns a mock of the HTTP route that a message falls back to. */
export function mockMessageRoute() {
  return mockRoute("POST /jobs/job-1/messages").mockImplementation(
    async ({ body }) => createMessage(1, body),
  );
}

export function listEntries() {
  return useOutboxStore.getState().entries;
}

export function enqueueMessage({ jobId = "job-1", ...values } = {}) {
  return enqueueEntry(jobId, {
    type: "message",
    text: "Which hangar?",
    photoFileName: null,
    photoKey: null,
    ...values,
  });
}

export function enqueueStatus(status, jobId = "job-1") {
  const change =
    status === "done"
      ? {
          status,
          workSummary: "Replaced the brushes",
          repairOutcome: "repaired",
        }
      : { status };
  return enqueueEntry(jobId, { type: "status", change });
}

/** Needs fake timers, which it advances by `durationMs`. */
export async function runDelivery({ durationMs = 0, deviceAdapters } = {}) {
  startDelivery(deviceAdapters);
  await jest.advanceTimersByTimeAsync(durationMs);
}
