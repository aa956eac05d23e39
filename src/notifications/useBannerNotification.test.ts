import { act, renderHook } from "@testing-library/react-native";
import { receiveSocketEvent } from "../../test/support/device-events";
import { useBannerNotification } from "./useBannerNotification";

jest.mock("@react-navigation/native", () => {
  const navigation = {
    getState: () => ({ routes: [{ name: "Drawer" }] }),
    addListener: () => () => {},
  };
  return { useNavigation: () => navigation };
});

const JOB_ALERT = {
  type: "job_alert",
  jobId: "job-1",
  alertRound: 1,
  urgency: "aog_now",
  title: "N412KA at KDEN",
  body: "Flat tire",
};
const TODAY_ALERT = { ...JOB_ALERT, jobId: "job-3", urgency: "today" };
const MESSAGE = {
  type: "message",
  jobId: "job-2",
  title: "Dana Ortiz",
  body: "Which hangar?",
};

async function showBanner(notification) {
  const { result } = renderHook(useBannerNotification);
  await receiveSocketEvent("notification:new", notification);
  return result;
}

it.each([
  ["a message", 5_000, MESSAGE],
  ["a job alert", 10_000, JOB_ALERT],
])("shows %s for %d ms", async (_description, durationMs, notification) => {
  jest.useFakeTimers();
  const banner = await showBanner(notification);

  act(() => jest.advanceTimersByTime(durationMs - 1));
  expect(banner.current.notification).toEqual(notification);

  act(() => jest.advanceTimersByTime(1));
  expect(banner.current.notification).toBeNull();
});

it("ignores a repeated alert", async () => {
  const banner = await showBanner(JOB_ALERT);
  act(banner.current.dismissNotification);

  await receiveSocketEvent("notification:new", JOB_ALERT);

  expect(banner.current.notification).toBeNull();
});

it("shows the same job's alert in a new round", async () => {
  const banner = await showBanner(JOB_ALERT);

  await receiveSocketEvent("notification:new", { ...JOB_ALERT, alertRound: 2 });

  expect(banner.current.notification.alertRound).toBe(2);
});

it("keeps a job alert when a message arrives", async () => {
  const banner = await showBanner(JOB_ALERT);

  await receiveSocketEvent("notification:new", MESSAGE);

  expect(banner.current.notification).toEqual(JOB_ALERT);
});

it("keeps an AOG now alert when a Today alert arrives", async () => {
  const banner = await showBanner(JOB_ALERT);

  await receiveSocketEvent("notification:new", TODAY_ALERT);

  expect(banner.current.notification).toEqual(JOB_ALERT);
});

it("shows a Today alert after the AOG now alert that it waited for", async () => {
  const banner = await showBanner(JOB_ALERT);
  await receiveSocketEvent("notification:new", TODAY_ALERT);

  act(banner.current.dismissNotification);

  expect(banner.current.notification).toEqual(TODAY_ALERT);
});

it("shows an AOG now alert ahead of a Today alert", async () => {
  const banner = await showBanner(TODAY_ALERT);

  await receiveSocketEvent("notification:new", JOB_ALERT);

  expect(banner.current.notification).toEqual(JOB_ALERT);
});

it("hides the alert of a job that is taken", async () => {
  const banner = await showBanner(JOB_ALERT);

  await receiveSocketEvent("job:status", { jobId: "job-1", status: "matched" });

  expect(banner.current.notification).toBeNull();
});
