import { io, type Socket } from "socket.io-client";
import type {
  JobStatusEvent,
  LocationEvent,
  Message,
  NotificationEvent,
  Problem,
  SendMessageRequest,
  LocationPacket,
} from "../api/generated";
import { API_URL } from "../api/settings";
import { useSessionStore } from "../api/session-store";

export type Acknowledgement<Data = undefined> =
  { ok: true; data: Data } | { ok: false; error: Problem };

interface ServerEvents {
  "job:status": (event: JobStatusEvent) => void;
  "message:new": (message: Message) => void;
  "location:update": (event: LocationEvent) => void;
  "notification:new": (event: NotificationEvent) => void;
}

interface ClientEvents {
  "message:send": (
    message: SendMessageRequest,
    acknowledge: (result: Acknowledgement<Message>) => void,
  ) => void;
  "location:update": (
    position: LocationPacket,
    acknowledge: (result: Acknowledgement) => void,
  ) => void;
}

/** WebSocket only, so that several server processes need no sticky sessions. */
export const socket: Socket<ServerEvents, ClientEvents> = io(API_URL, {
  autoConnect: false,
  transports: ["websocket"],
  auth: (sendAuth) => sendAuth({ token: useSessionStore.getState().token }),
});
