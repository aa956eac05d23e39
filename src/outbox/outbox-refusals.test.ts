import { createMatchedJob } from "../../test/factories/jobs";
import { createProblemError, mockRoute } from "../../test/support/mock-api";
import {
  enqueueMessage,
  enqueueStatus,
  listEntries,
  mockMessageSend,
  runDelivery,
} from "../../test/support/outbox";
import {
  findWorkSummaryDraft,
  saveWorkSummaryDraft,
} from "../store/work-summary-drafts";
import { requeueEntries } from "./outbox-store";

const CHAT_CLOSED = {
  ok: false,
  error: { status: 409, code: "chat_read_only", title: "This chat is closed" },
};

let messageSend;

beforeEach(() => {
  jest.useFakeTimers();
  messageSend = mockMessageSend();
});

describe("refusals", () => {
  it("keeps a refused entry with its reason and sends the next", async () => {
    messageSend.mockResolvedValueOnce(CHAT_CLOSED);
    await enqueueMessage({ text: "First" });
    await enqueueMessage({ text: "Second" });

    await runDelivery({ durationMs: 60_000 });

    expect(listEntries()).toMatchObject([
      { text: "First", refusalMessage: "This chat is closed" },
    ]);
  });

  it("sends a refused entry again on Retry", async () => {
    messageSend.mockResolvedValueOnce(CHAT_CLOSED);
    await enqueueMessage();
    await runDelivery();

    await requeueEntries(listEntries());
    await jest.advanceTimersByTimeAsync(0);

    expect(listEntries()).toEqual([]);
  });

  it("keeps a Done whose summary the server did not store", async () => {
    mockRoute(
      "POST /jobs/job-1/status",
      createMatchedJob({
        status: "done",
        workSummary: "Completed by dispatch",
      }),
    );
    await enqueueStatus("done");

    await runDelivery();

    expect(listEntries()).toMatchObject([
      { refusalMessage: expect.stringContaining("already marked done") },
    ]);
  });
});

describe("work summary draft", () => {
  const draft = {
    workSummary: "Replaced the brushes",
    repairOutcome: "repaired",
  };

  beforeEach(async () => {
    await saveWorkSummaryDraft("job-1", draft);
    await enqueueStatus("done");
  });

  it("is deleted once Done is delivered", async () => {
    mockRoute(
      "POST /jobs/job-1/status",
      createMatchedJob({ status: "done", ...draft }),
    );

    await runDelivery();

    expect(findWorkSummaryDraft("job-1")).toBeUndefined();
  });

  it("is kept when Done is refused", async () => {
    mockRoute("POST /jobs/job-1/status").mockRejectedValue(
      createProblemError({
        status: 400,
        code: "invalid_input",
        title: "Invalid",
      }),
    );

    await runDelivery();

    expect(findWorkSummaryDraft("job-1")).toEqual(draft);
  });
});
