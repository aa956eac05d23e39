import type { z } from "zod";
import type { SocketEvent } from "../../realtime/define-socket-event.ts";

export const locationSocketEvents: SocketEvent[] = [];

export const locationEventSchemas: z.ZodType[] = [];
