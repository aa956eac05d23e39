import type { z } from "zod";
import type { SocketEvent } from "../../realtime/define-socket-event.ts";

export const messageSocketEvents: SocketEvent[] = [];

export const messageEventSchemas: z.ZodType[] = [];
