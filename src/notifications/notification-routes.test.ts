import { getNotificationRoute } from "./notification-routes";

it.each([
  ["job_alert", "mechanic", "Job"],
  ["message", "operator", "Chat"],
  ["change_request", "operator", "ChangeRequests"],
  ["payment_reminder", "operator", "Payment"],
  ["review", "mechanic", "JobSummary"],
  ["refund", "operator", "Job"],
  ["incident_report", "dispatcher", "Job"],
])(
  "routes %s for the %s to the job's %s screen",
  (type, role, expectedName) => {
    expect(getNotificationRoute({ type, jobId: "job-1" }, role)).toEqual({
      name: expectedName,
      params: { jobId: "job-1" },
    });
  },
);

it.each([
  ["job_paid", "Earnings", "job-1"],
  ["refund", "Earnings", "job-1"],
  ["payout", "Earnings", null],
  ["quote_lost", "MyJobs", "job-1"],
  ["verification_result", "Home", null],
  ["new_application", "Queue", null],
])(
  "routes %s for the mechanic to the drawer's %s screen",
  (type, expectedScreen, jobId) => {
    expect(getNotificationRoute({ type, jobId }, "mechanic")).toEqual({
      name: "Drawer",
      params: { screen: expectedScreen },
    });
  },
);

it("routes new_application to its applicant's review", () => {
  const subject = {
    type: "new_application",
    jobId: null,
    mechanicId: "mechanic-1",
  };

  expect(getNotificationRoute(subject, "dispatcher")).toEqual({
    name: "ApplicationReview",
    params: { mechanicId: "mechanic-1" },
  });
});
