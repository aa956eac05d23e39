import type { NotificationType } from "../api/generated";
import {
  getRouteJobId,
  isRouteForMechanic,
  type NotificationSubject,
  type OpenRoute,
} from "./notification-routes";

/** Decisions and failures, which no job status shows. Each stays on its job's screens until it is seen. */
const PINNED_TYPES: NotificationType[] = [
  "arrival_changed",
  "change_decision",
  "incident_reply",
  "incident_resolved",
  "job_edited",
  "mechanic_reinstated",
  "payment_failed",
  "quote_withdrawn",
  "refund",
];

/** Opening one of these screens opens its job. Each lists the types that its own content shows at once. */
const TYPES_BY_JOB_SCREEN: Partial<Record<string, NotificationType[]>> = {
  Job: [
    "job_alert",
    "first_quote",
    "new_quote",
    "job_matched",
    "job_status",
    "job_cancelled",
    "job_replaced",
    "mechanic_unavailable",
    "arrival_overdue",
    "job_expired",
    "job_paid",
    "change_request",
    "payment_reminder",
  ],
  ChangeRequests: ["change_request"],
  Payment: [
    "change_request",
    "payment_reminder",
    "charge_notice",
    "charge_declined",
    "job_paid",
  ],
  JobSummary: [],
};

export function isPinnedType(type: NotificationType): boolean {
  return PINNED_TYPES.includes(type);
}

export function isJobScreen(routeName: string): boolean {
  return routeName in TYPES_BY_JOB_SCREEN;
}

/** True only if `openRoute` shows the event itself, so that a banner would repeat it. */
export function isSubjectOnScreen(
  { type, jobId, mechanicId }: NotificationSubject,
  openRoute: OpenRoute,
): boolean {
  if (getRouteJobId(openRoute) !== jobId) {
    return false;
  }

  if (type === "message") {
    return (
      openRoute.name === "Chat" && isRouteForMechanic(openRoute, mechanicId)
    );
  }

  const shownTypes = TYPES_BY_JOB_SCREEN[openRoute.name];
  return (
    shownTypes !== undefined &&
    (shownTypes.includes(type) || isPinnedType(type))
  );
}
