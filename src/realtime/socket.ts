import { io, type Socket } from "socket.io-client";
import type { ClientEventMap, Problem, ServerEventMap } from "../api/generated";
import { API_URL } from "../api/settings";
import { useSessionStore } from "../api/session-store";

export type Acknowledgement<Data = undefined> =
  { ok: true; data: Data } | { ok: false; error: Problem };

type ServerEvents = {
  [Name in keyof ServerEventMap]: (payload: ServerEventMap[Name]) => void;
};

type ResponseOf<Event> = Event extends { response: infer Response }
  ? Response
  : undefined;

type ClientEvents = {
  [Name in keyof ClientEventMap]: (
    payload: ClientEventMap[Name]["payload"],
    acknowledge: (
      result: Acknowledgement<ResponseOf<ClientEventMap[Name]>>,
    ) => void,
  ) => void;
};

/** WebSocket only, so that several server processes need no sticky sessions. */
export const socket: Socket<ServerEvents, ClientEvents> = io(API_URL, {
  autoConnect: false,
  transports: ["websocket"],
  auth: (sendAuth) => sendAuth({ token: useSessionStore.getState().token }),
});
