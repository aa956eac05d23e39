import type { z } from "zod";
import type { Route } from "../http/define-route.ts";
import type { Task } from "../queue/define-task.ts";
import type { SocketEvent } from "../realtime/define-socket-event.ts";
import { aircraftRoutes } from "./aircraft/routes.ts";
import { airportRoutes } from "./airports/routes.ts";
import { alertRoutes } from "./alerts/routes.ts";
import { alertTasks } from "./alerts/tasks.ts";
import { authRoutes } from "./auth/routes.ts";
import { authTasks } from "./auth/tasks.ts";
import { changeRequestRoutes } from "./change-requests/routes.ts";
import { dispatchRoutes } from "./dispatch/routes.ts";
import { healthRoutes } from "./health/routes.ts";
import { incidentReportRoutes } from "./incident-reports/routes.ts";
import { jobSummaryRoutes } from "./job-summaries/routes.ts";
import { jobRoutes } from "./jobs/routes.ts";
import { jobStatusEventSchema } from "./jobs/schemas.ts";
import { jobTasks } from "./jobs/tasks.ts";
import { locationRoutes } from "./locations/routes.ts";
import {
  locationEventSchemas,
  locationSocketEvents,
} from "./locations/socket-events.ts";
import { mechanicRoutes } from "./mechanics/routes.ts";
import { messageRoutes } from "./messages/routes.ts";
import {
  messageEventSchemas,
  messageSocketEvents,
} from "./messages/socket-events.ts";
import { notificationRoutes } from "./notifications/routes.ts";
import { notificationEventSchema } from "./notifications/schemas.ts";
import { notificationTasks } from "./notifications/tasks.ts";
import { paymentRoutes } from "./payments/routes.ts";
import { paymentTasks } from "./payments/tasks.ts";
import { payoutRoutes } from "./payouts/routes.ts";
import { payoutTasks } from "./payouts/tasks.ts";
import { photoRoutes } from "./photos/routes.ts";
import { photoTasks } from "./photos/tasks.ts";
import { pricingRoutes } from "./pricing/routes.ts";
import { quoteRoutes } from "./quotes/routes.ts";
import { reviewRoutes } from "./reviews/routes.ts";
import { userRoutes } from "./users/routes.ts";
import { weatherRoutes } from "./weather/routes.ts";

// Express tries the routes in order, so the most requested come first.
export const routes: Route[] = [
  ...jobRoutes,
  ...aircraftRoutes,
  ...airportRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...changeRequestRoutes,
  ...dispatchRoutes,
  ...healthRoutes,
  ...incidentReportRoutes,
  ...jobSummaryRoutes,
  ...locationRoutes,
  ...mechanicRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...photoRoutes,
  ...pricingRoutes,
  ...quoteRoutes,
  ...reviewRoutes,
  ...userRoutes,
  ...weatherRoutes,
];

export const tasks: Task[] = [
  ...alertTasks,
  ...authTasks,
  ...jobTasks,
  ...notificationTasks,
  ...paymentTasks,
  ...payoutTasks,
  ...photoTasks,
];

export const socketEvents: SocketEvent[] = [
  ...locationSocketEvents,
  ...messageSocketEvents,
];

/** Socket payloads that the OpenAPI document publishes. */
export const eventSchemas: z.ZodType[] = [
  jobStatusEventSchema,
  notificationEventSchema,
  ...locationEventSchemas,
  ...messageEventSchemas,
];
