import type { z } from "zod";
import type { Route } from "./http/define-route.ts";
import type { Task } from "./queue/task.ts";
import { createEventMapSchemas } from "./realtime/event-map-schemas.ts";
import type { SocketEvent } from "./realtime/define-socket-event.ts";
import { accountRoutes } from "./modules/accounts/routes.ts";
import { accountTasks } from "./modules/accounts/tasks.ts";
import { accountChangedEventSchema } from "./views/accounts/schemas.ts";
import { aircraftRoutes } from "./modules/aircraft/routes.ts";
import { airportRoutes } from "./modules/airports/routes.ts";
import { alertRoutes } from "./modules/alerts/routes.ts";
import { alertTasks } from "./modules/alerts/tasks.ts";
import { authRoutes } from "./modules/auth/routes.ts";
import { authTasks } from "./modules/auth/tasks.ts";
import { blockRoutes } from "./modules/blocks/routes.ts";
import { changeRequestRoutes } from "./modules/change-requests/routes.ts";
import { dispatchRoutes } from "./modules/dispatch/routes.ts";
import { dispatchTasks } from "./modules/dispatch/tasks.ts";
import { healthRoutes } from "./modules/health/routes.ts";
import { incidentReportRoutes } from "./modules/incident-reports/routes.ts";
import { jobEventRoutes } from "./modules/job-events/routes.ts";
import { jobSummaryRoutes } from "./modules/job-summaries/routes.ts";
import { jobRoutes } from "./modules/jobs/routes.ts";
import { jobStatusEventSchema } from "./domain/jobs/schemas.ts";
import { jobTasks } from "./modules/jobs/tasks.ts";
import { locationRoutes } from "./modules/locations/routes.ts";
import { locationSocketEvents } from "./modules/locations/socket-events.ts";
import { locationEventSchema } from "./modules/locations/schemas.ts";
import { mechanicRoutes } from "./modules/mechanics/routes.ts";
import { messageRoutes } from "./modules/messages/routes.ts";
import { messageSocketEvents } from "./modules/messages/socket-events.ts";
import { notificationRoutes } from "./modules/notifications/routes.ts";
import {
  inboxChangedEventSchema,
  notificationEventSchema,
} from "./views/notifications/schemas.ts";
import { mechanicTasks } from "./modules/mechanics/tasks.ts";
import { notificationTasks } from "./modules/notifications/tasks.ts";
import { pageRoutes } from "./modules/pages/routes.ts";
import { paymentRoutes } from "./modules/payments/routes.ts";
import { paymentTasks } from "./modules/payments/tasks.ts";
import { payoutRoutes } from "./modules/payouts/routes.ts";
import { payoutTasks } from "./modules/payouts/tasks.ts";
import { photoRoutes } from "./modules/photos/routes.ts";
import { photoTasks } from "./modules/photos/tasks.ts";
import { pricingRoutes } from "./modules/pricing/routes.ts";
import { quoteRoutes } from "./modules/quotes/routes.ts";
import { reviewRoutes } from "./modules/reviews/routes.ts";
import { statementRoutes } from "./modules/statements/routes.ts";
import { userRoutes } from "./modules/users/routes.ts";
import { visitRoutes } from "./modules/visits/routes.ts";
import { weatherRoutes } from "./modules/weather/routes.ts";
import {
  messageReadEventSchema,
  messageSchema,
} from "./views/messages/schemas.ts";

// Express tries the routes in order, so the most requested come first.
export const routes: Route[] = [
  ...jobRoutes,
  ...accountRoutes,
  ...aircraftRoutes,
  ...airportRoutes,
  ...alertRoutes,
  ...authRoutes,
  ...blockRoutes,
  ...changeRequestRoutes,
  ...dispatchRoutes,
  ...healthRoutes,
  ...incidentReportRoutes,
  ...jobEventRoutes,
  ...jobSummaryRoutes,
  ...locationRoutes,
  ...mechanicRoutes,
  ...messageRoutes,
  ...notificationRoutes,
  ...pageRoutes,
  ...paymentRoutes,
  ...payoutRoutes,
  ...photoRoutes,
  ...pricingRoutes,
  ...quoteRoutes,
  ...reviewRoutes,
  ...statementRoutes,
  ...userRoutes,
  ...visitRoutes,
  ...weatherRoutes,
];

export const tasks: Task[] = [
  ...accountTasks,
  ...alertTasks,
  ...authTasks,
  ...dispatchTasks,
  ...jobTasks,
  ...mechanicTasks,
  ...notificationTasks,
  ...paymentTasks,
  ...payoutTasks,
  ...photoTasks,
];

export const socketEvents: SocketEvent[] = [
  ...locationSocketEvents,
  ...messageSocketEvents,
];

/** Every event that the server emits, with its payload. */
export const serverEventSchemas = {
  "account:changed": accountChangedEventSchema,
  "inbox:changed": inboxChangedEventSchema,
  "job:status": jobStatusEventSchema,
  "location:update": locationEventSchema,
  "message:new": messageSchema,
  "message:read": messageReadEventSchema,
  "notification:new": notificationEventSchema,
};

/** The socket's schemas in the OpenAPI document. */
export const eventSchemas = createEventMapSchemas(
  serverEventSchemas,
  socketEvents,
);

type Payloads<Schemas> = { [Name in keyof Schemas]: z.input<Schemas[Name]> };

declare module "./emitter.ts" {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type
  interface ServerEventPayloads extends Payloads<typeof serverEventSchemas> {}
}
