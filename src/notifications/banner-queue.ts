import type { NotificationEvent, Urgency } from "../api/generated";

const UPDATE_PRIORITY = 0;
const ALERT_PRIORITIES: Record<Urgency, number> = {
  scheduled: 1,
  today: 2,
  aog_now: 3,
};

function getPriority({ urgency }: NotificationEvent): number {
  return urgency === undefined ? UPDATE_PRIORITY : ALERT_PRIORITIES[urgency];
}

/** The first banner in `queue` is shown. A new one replaces one of equal priority, and waits for a higher one. */
export function enqueueBanner(
  queue: NotificationEvent[],
  received: NotificationEvent,
): NotificationEvent[] {
  const priority = getPriority(received);

  return [
    ...queue.filter((banner) => getPriority(banner) > priority),
    received,
    ...queue.filter((banner) => getPriority(banner) < priority),
  ];
}

export function removeJobAlerts(
  queue: NotificationEvent[],
  jobId: string,
): NotificationEvent[] {
  return queue.filter(
    (banner) => banner.type !== "job_alert" || banner.jobId !== jobId,
  );
}
