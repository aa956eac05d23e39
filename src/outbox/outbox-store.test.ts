import AsyncStorage from "@react-native-async-storage/async-storage";
import { waitFor } from "@testing-library/react-native";
import { createMatchedJob } from "../../test/factories/jobs";
import savedOutbox from "../../test/fixtures/outbox-v1.json";
import { mockRoute } from "../../test/support/mock-api";
import {
  enqueueMessage,
  enqueueStatus,
  listEntries,
  mockMessageSend,
  startDelivery,
} from "../../test/support/outbox";
import { updateEntry, useOutboxStore } from "./outbox-store";

describe("an outbox saved by version 1", () => {
  beforeEach(async () => {
    await AsyncStorage.setItem("rampside.outbox", JSON.stringify(savedOutbox));
    await useOutboxStore.persist.rehydrate();
  });

  it("loads with every entry", () => {
    expect(listEntries()).toEqual(
      savedOutbox.state.entries.map((entry) => ({ ...entry, jobTitle: null })),
    );
  });

  it("is sent with everything that was entered", async () => {
    const messageSend = mockMessageSend();
    const statusRoute = mockRoute(
      "POST /jobs/job-1/status",
      createMatchedJob({ workSummary: "Replaced the brushes" }),
    );
    const changeRoute = mockRoute("POST /jobs/job-1/change-requests", {
      id: "change-1",
      status: "pending",
    });
    mockRoute("POST /photos", { key: "photo-1" });

    startDelivery();

    await waitFor(() =>
      expect(listEntries()).toMatchObject([{ jobId: "job-2" }]),
    );
    expect(statusRoute.mock.calls.map(([{ body }]) => body)).toEqual([
      { status: "working", occurredAt: "2027-01-09T17:00:00.000Z" },
      {
        status: "done",
        workSummary: "Replaced the brushes",
        repairOutcome: "needs_parts",
        occurredAt: "2027-01-09T19:00:00.000Z",
      },
    ]);
    expect(messageSend.mock.calls).toMatchObject([
      [{ text: "Worn brushes, Nguyễn 🔧\nSee photo", photoKey: "photo-1" }],
    ]);
    expect(changeRoute.mock.calls).toMatchObject([
      [
        {
          body: {
            addHours: 1.5,
            addPartsCents: 8_500,
            reason: "The coupling is sheared",
          },
        },
      ],
    ]);
  });
});

describe("enqueueEntry", () => {
  it("queues nothing when the save fails", async () => {
    AsyncStorage.setItem.mockRejectedValueOnce(new Error("disk full"));

    await expect(enqueueMessage()).rejects.toThrow("disk full");

    expect(listEntries()).toEqual([]);
  });

  it("replaces a refused status change that is made again", async () => {
    await enqueueStatus("done");
    await updateEntry(listEntries()[0].clientId, { refusalMessage: "Invalid" });

    await enqueueStatus("done");

    expect(listEntries()).toMatchObject([{ refusalMessage: null }]);
  });
});
