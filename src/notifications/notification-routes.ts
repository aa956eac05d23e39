import { StackActions, type StackActionType } from "@react-navigation/native";
import type { NotificationEvent, UserRole } from "../api/generated";
import type { DrawerParamList, StackParamList } from "../navigation/routes";

export type NotificationSubject = Pick<
  NotificationEvent,
  "type" | "jobId" | "mechanicId"
>;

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
  { type, mechanicId }: NotificationSubject,
  jobId: string,
): StackRoute {
  const params = { jobId };

  switch (type) {
    case "message":
      return {
        name: "Chat",
        params: { jobId, mechanicId: mechanicId ?? undefined },
      };
    case "change_request":
    case "change_decision":
      return { name: "ChangeRequests", params };
    case "payment_reminder":
    case "payment_failed":
    case "charge_notice":
      return { name: "Payment", params };
    case "review":
      return { name: "JobSummary", params };
    default:
      return { name: "Job", params };
  }
}

/** The screen that a push, a banner or an inbox row opens. */
export function getNotificationRoute(
  subject: NotificationSubject,
  role: UserRole | null,
): StackRoute {
  const { type, jobId, mechanicId } = subject;

  if (
    type === "payout" ||
    ((type === "job_paid" || type === "refund") && role === "mechanic")
  ) {
    return createDrawerRoute("Earnings");
  }

  if (type === "charge_declined" && role === "operator" && jobId !== null) {
    return { name: "Payment", params: { jobId } };
  }

  if (type === "team_invitation") {
    return { name: "Invitations", params: undefined };
  }

  if (type === "team_changed" && jobId === null) {
    return createDrawerRoute("Team");
  }

  if (type === "quote_lost") {
    return createDrawerRoute("MyJobs");
  }

  if (type === "new_application") {
    // A notification stored by version 1.0.0 has no `mechanicId`.
    return mechanicId
      ? { name: "ApplicationReview", params: { mechanicId } }
      : createDrawerRoute("Queue");
  }

  if (type === "qualification_document") {
    return { name: "Qualifications", params: undefined };
  }

  if (type === "level_change") {
    return { name: "Levels", params: undefined };
  }

  return jobId === null
    ? createDrawerRoute("Home")
    : getJobRoute(subject, jobId);
}

export function getRouteJobId({ params }: OpenRoute): string | undefined {
  return params && "jobId" in params && typeof params.jobId === "string"
    ? params.jobId
    : undefined;
}

function getRouteMechanicId({ params }: OpenRoute): string | undefined {
  return params &&
    "mechanicId" in params &&
    typeof params.mechanicId === "string"
    ? params.mechanicId
    : undefined;
}

/** A Chat route that names no mechanic shows the job's only open chat, so it matches any. */
export function isRouteForMechanic(
  route: OpenRoute,
  mechanicId: NotificationSubject["mechanicId"],
): boolean {
  const routeMechanicId = getRouteMechanicId(route);
  return routeMechanicId === undefined || routeMechanicId === mechanicId;
}

function isSameRoute(route: OpenRoute, openRoute: OpenRoute): boolean {
  return (
    route.name === openRoute.name &&
    getRouteJobId(route) === getRouteJobId(openRoute) &&
    isRouteForMechanic(openRoute, getRouteMechanicId(route))
  );
}

/** Null when `openRoute`, the top of the stack, already shows `route`. */
export function createOpenAction(
  route: OpenRoute,
  openRoute: OpenRoute | undefined,
): StackActionType | null {
  if (route.name === "Drawer") {
    return StackActions.popTo(route.name, route.params);
  }

  // `navigate` would reuse another job's open screen, with its typed text.
  return openRoute && isSameRoute(route, openRoute)
    ? null
    : StackActions.push(route.name, route.params);
}
