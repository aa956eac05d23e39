import { ApiError } from "./errors.ts";
import type { Route } from "./http/define-route.ts";
import type { Problem } from "./http/problem.ts";
import type { SocketEvent } from "./realtime/define-socket-event.ts";
import { createOperationTracker } from "./utils/operation-tracker.ts";

const STOPPING_PROBLEM: Problem = {
  status: 503,
  code: "server_stopping",
  title: "Rampside is restarting. Try again.",
};

export interface RequestDrain {
  wrapRoute(route: Route): Route;
  wrapSocketEvent(event: SocketEvent): SocketEvent;
  /** Refuses new requests and packets with 503, and waits for the handlers in progress. */
  drainRequests(): Promise<void>;
}

/** Tracks handlers rather than connections, because a handler keeps running after its client disconnects. */
export function createRequestDrain(): RequestDrain {
  const { trackOperation, waitUntilIdle } = createOperationTracker();
  let isDraining = false;

  return {
    wrapRoute: (route) => ({
      ...route,
      async handleRequest(context, request, response) {
        if (isDraining) {
          response.setHeader("Connection", "close");
          throw new ApiError(STOPPING_PROBLEM);
        }

        await trackOperation(route.handleRequest(context, request, response));
      },
    }),

    wrapSocketEvent: (event) => ({
      ...event,
      handlePacket: async (...packetArguments) =>
        isDraining
          ? { ok: false, error: STOPPING_PROBLEM }
          : trackOperation(event.handlePacket(...packetArguments)),
    }),

    drainRequests() {
      isDraining = true;
      return waitUntilIdle();
    },
  };
}
