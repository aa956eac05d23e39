import { createMatchedJob } from "../../test/factories/jobs";
import { enqueueStatus, listEntries } from "../../test/support/outbox";
import { updateEntry } from "./outbox-store";
import { overlayUnsentStatus } from "./status-overlay";

const matchedJob = createMatchedJob({
  allowedActions: ["open_chat", "cancel", "mark_en_route"],
});

it.each([
  [["en_route"], ["open_chat", "mark_working", "share_location"]],
  [
    ["en_route", "working"],
    ["open_chat", "pause", "mark_done"],
  ],
  [
    ["en_route", "working", "done"],
    ["open_chat", "attach_logbook_photo"],
  ],
])("after %j allows %j", async (statuses, expectedActions) => {
  await Promise.all(statuses.map((status) => enqueueStatus(status)));

  expect(overlayUnsentStatus(matchedJob, listEntries()).allowedActions).toEqual(
    expectedActions,
  );
});

it("applies the summary, outcome and time of a queued Done", async () => {
  jest.useFakeTimers({ now: new Date("2027-01-09T19:00:00Z") });
  const workingJob = createMatchedJob({
    status: "working",
    allowedActions: ["mark_done"],
  });

  await enqueueStatus("done");

  expect(overlayUnsentStatus(workingJob, listEntries())).toMatchObject({
    status: "done",
    workSummary: "Replaced the brushes",
    repairOutcome: "repaired",
    doneAt: "2027-01-09T19:00:00.000Z",
  });
});

it("leaves a cancelled job unchanged", async () => {
  const cancelledJob = createMatchedJob({ status: "cancelled" });

  await enqueueStatus("en_route");

  expect(overlayUnsentStatus(cancelledJob, listEntries())).toBe(cancelledJob);
});

it("ignores a refused change", async () => {
  await enqueueStatus("en_route");

  await updateEntry(listEntries()[0].clientId, {
    refusalMessage: "This job was cancelled",
  });

  expect(overlayUnsentStatus(matchedJob, listEntries())).toBe(matchedJob);
});

it("ignores another job's change", async () => {
  await enqueueStatus("en_route", "job-2");

  expect(overlayUnsentStatus(matchedJob, listEntries())).toBe(matchedJob);
});
