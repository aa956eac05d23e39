import { Agent } from "node:http";
import { io } from "socket.io-client";
import supertest from "supertest";
import { onTestFinished } from "vitest";
import { baseUrl } from "./test-server.ts";
import { waitUntil } from "./wait-until.ts";

export const anonymousClient = supertest(baseUrl);

const keepAliveAgent = new Agent({ keepAlive: true, timeout: 10_000 });

/** Only the test server's connections are reused, because tests stop and kill the other servers. */
export function createHttpClient(token, serverUrl = baseUrl) {
  return supertest
    .agent(serverUrl)
    .use((request) => request.agent(serverUrl === baseUrl && keepAliveAgent))
    .auth(token, { type: "bearer" });
}

/** Connects a socket that records every event that it receives. It is closed when the test ends. */
export async function connectSocket({ token }, serverUrl = baseUrl) {
  const socket = io(serverUrl, {
    auth: { token },
    transports: ["websocket"],
    reconnection: false,
    forceNew: true,
  });
  onTestFinished(() => void socket.close());

  const events = [];
  socket.onAny((name, payload) => events.push({ name, payload }));
  await new Promise((resolve, reject) =>
    socket.once("connect", resolve).once("connect_error", reject),
  );

  const listEvents = (name) =>
    events.filter((event) => event.name === name).map((event) => event.payload);
  const waitForEvent = (name, predicate = () => true) =>
    waitUntil(() => listEvents(name).find(predicate));

  return { socket, listEvents, waitForEvent };
}

/** For set-up steps: returns the response body, or throws if the request was refused. */
export async function getSuccessBody(request) {
  const response = await request;
  if (!response.ok) {
    throw new Error(
      `${request.method} ${request.url} responded ${response.status}: ${response.text}`,
    );
  }

  return response.body;
}
