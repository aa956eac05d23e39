import { once } from "node:events";
import { describe, expect, it, vi } from "vitest";
import { DEFAULT_RATE_LIMITS } from "../../src/config.ts";
import {
  MAX_PENDING_PACKETS,
  MAX_SOCKETS_PER_SESSION,
} from "../../src/realtime/socket-limits.ts";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import { createMessagePacket } from "../factories/messages.ts";
import { createOperator, createSession } from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { context, useProductionRateLimits } from "../support/test-server.ts";

function emitPackets(socket, eventName, packetCount) {
  for (let index = 0; index < packetCount; index++) {
    socket.emit(eventName, {});
  }
}

async function connectSockets(user, socketCount) {
  const sockets = [];
  while (sockets.length < socketCount) {
    sockets.push((await connectSocket(user)).socket);
  }

  return sockets;
}

describe("a socket that floods the server", () => {
  it("is closed when its packets exceed the rate limit", async () => {
    useProductionRateLimits();
    const { socket } = await connectSocket(await createOperator());

    emitPackets(
      socket,
      "unknown",
      DEFAULT_RATE_LIMITS.packetsPerSocket.maxCount + 1,
    );

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("is closed when too many packets are pending", async () => {
    const { socket } = await connectSocket(await createOperator());

    emitPackets(socket, "message:send", 5_000);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("has its pending packets discarded", async () => {
    const operator = await createOperator();
    const { socket } = await connectSocket(operator);
    const authenticateUser = vi.spyOn(
      context.authenticator,
      "authenticateUser",
    );

    emitPackets(socket, "message:send", 5_000);
    await once(socket, "disconnect");
    await operator.client.get("/me");

    expect(authenticateUser.mock.calls.length).toBeLessThan(
      MAX_PENDING_PACKETS,
    );
  });
});

it("delivers an outbox of 100 messages that are sent at once", async () => {
  useProductionRateLimits();
  const { job, operator } = await createMatchedBudgetJob();
  const { socket } = await connectSocket(operator);

  const acknowledgements = await Promise.all(
    Array.from({ length: 100 }, () =>
      socket.emitWithAck("message:send", createMessagePacket(job)),
    ),
  );

  expect(acknowledgements.filter(({ ok }) => ok)).toHaveLength(100);
});

describe("a session with one socket too many", () => {
  it("loses its oldest socket", async () => {
    const operator = await createOperator();

    const sockets = await connectSockets(operator, MAX_SOCKETS_PER_SESSION + 1);

    await expect
      .poll(() => sockets.map((socket) => socket.connected))
      .toEqual([false, ...Array(MAX_SOCKETS_PER_SESSION).fill(true)]);
  });

  it("does not affect the user's other session", async () => {
    const operator = await createOperator();
    const { socket } = await connectSocket(await createSession(operator));

    await connectSockets(operator, MAX_SOCKETS_PER_SESSION + 1);

    expect(await socket.emitWithAck("message:send", {})).toMatchObject({
      error: { code: "invalid_input" },
    });
  });
});
