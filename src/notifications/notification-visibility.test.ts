import { isSubjectOnScreen } from "./notification-visibility";

it.each([
  ["message", "Chat", "job-1", true],
  ["message", "Chat", "job-2", false],
  ["message", "Job", "job-1", false],
  ["job_status", "Job", "job-1", true],
  ["job_status", "Job", "job-2", false],
  ["job_status", "Chat", "job-1", false],
  ["job_cancelled", "NewChangeRequest", "job-1", false],
  ["job_matched", "QuoteForm", "job-1", false],
  ["job_status", "ChangeRequests", "job-1", false],
  ["review", "Job", "job-1", false],
  ["change_decision", "Job", "job-1", true],
  ["change_decision", "Chat", "job-1", false],
  ["payment_failed", "Payment", "job-1", true],
])(
  "counts %s of job-1 as shown on %s of %s: %s",
  (type, name, openJobId, expected) => {
    expect(
      isSubjectOnScreen(
        { type, jobId: "job-1" },
        { name, params: { jobId: openJobId } },
      ),
    ).toBe(expected);
  },
);

it("does not count a notification with no job as shown", () => {
  expect(
    isSubjectOnScreen({ type: "payout", jobId: null }, { name: "Drawer" }),
  ).toBe(false);
});

it("shows a banner for a message in another mechanic's chat on the open job", () => {
  const message = { type: "message", jobId: "job-1", mechanicId: "mechanic-2" };
  const params = { jobId: "job-1", mechanicId: "mechanic-1" };

  expect(isSubjectOnScreen(message, { name: "Chat", params })).toBe(false);
});
