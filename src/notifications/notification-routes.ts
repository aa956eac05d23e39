import type { NotificationEvent, UserRole } from "../api/generated";
import type { DrawerParamList, StackParamList } from "../navigation/routes";

export type NotificationSubject = Pick<NotificationEvent, "type" | "jobId">;

type StackRoute = {
  [Name in keyof StackParamList]: { name: Name; params: StackParamList[Name] };
}[keyof StackParamList];

export interface OpenRoute {
  name: string;
  params?: object;
}

function createDrawerRoute(screen: keyof DrawerParamList): StackRoute {
  return { name: "Drawer", params: { screen } };
}

function getJobRoute(
  type: NotificationSubject["type"],
  jobId: string,
): StackRoute {
  const params = { jobId };

  switch (type) {
    case "message":
      return { name: "Chat", params };
    case "change_request":
    case "change_decision":
      return { name: "ChangeRequests", params };
    case "payment_reminder":
    case "payment_failed":
      return { name: "Payment", params };
    case "review":
      return { name: "JobSummary", params };
    default:
      return { name: "Job", params };
  }
}

/** The screen that a push, a banner or an inbox row opens. */
export function getNotificationRoute(
  { type, jobId }: NotificationSubject,
  role: UserRole | null,
): StackRoute {
  if (
    type === "job_paid" ||
    type === "payout" ||
    (type === "refund" && role === "mechanic")
  ) {
    return createDrawerRoute("Earnings");
  }

  if (type === "quote_lost") {
    return createDrawerRoute("MyJobs");
  }

  if (type === "level_change") {
    return { name: "Levels", params: undefined };
  }

  return jobId === null ? createDrawerRoute("Home") : getJobRoute(type, jobId);
}

export function getRouteJobId({ params }: OpenRoute): string | undefined {
  return params && "jobId" in params && typeof params.jobId === "string"
    ? params.jobId
    : undefined;
}

export function isSameRoute(left: OpenRoute, right: OpenRoute): boolean {
  return (
    left.name === right.name && getRouteJobId(left) === getRouteJobId(right)
  );
}
