import { eq } from "drizzle-orm";
import { describe, expect, it } from "vitest";
import { purgeExpiredCredentials } from "../../src/modules/auth/purge-expired-credentials.ts";
import { sessions } from "../../src/db/schema/auth.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  createOperator,
  createSession,
  createUser,
} from "../factories/users.ts";
import { anonymousClient, connectSocket } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";

describe("session", () => {
  it("is required, with a problem JSON refusal", async () => {
    const response = await anonymousClient.get("/me");

    expect(response.status).toBe(401);
    expect(response.type).toBe("application/problem+json");
  });

  it("is required to connect a socket", async () => {
    await expect(connectSocket({ token: "unknown" })).rejects.toMatchObject({
      data: { code: "unauthenticated" },
    });
  });

  it.each([
    ["operator", 89, 200],
    ["operator", 90, 401],
    ["dispatcher", 6, 200],
    ["dispatcher", 7, 401],
  ])(
    "of role %s after %i days responds with %i",
    async (role, dayCount, expectedStatus) => {
      const user = await createUser({ role });
      clock.advanceTime(dayCount * DAY_MS);

      const response = await user.client.get("/me");

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("loses its socket on expiry", async () => {
    const { socket } = await connectSocket(await createOperator());

    clock.advanceTime(90 * DAY_MS);

    await expect.poll(() => socket.connected).toBe(false);
  });

  it("is the only one disconnected when it ends with no event", async () => {
    const operator = await createOperator();
    const endedConnection = await connectSocket(operator);
    const otherConnection = await connectSocket(await createOperator());

    await context.db.delete(sessions).where(eq(sessions.userId, operator.id));

    await expect.poll(() => endedConnection.socket.connected).toBe(false);
    expect(otherConnection.socket.connected).toBe(true);
  });

  it("is deleted by the purge once it has expired", async () => {
    await createOperator();
    clock.advanceTime(90 * DAY_MS);
    const operator = await createOperator();

    await purgeExpiredCredentials(context);

    expect(await context.db.select().from(sessions)).toMatchObject([
      { userId: operator.id },
    ]);
  });
});

describe("POST /auth/sign-out", () => {
  it("ends only the calling session", async () => {
    const firstDevice = await createOperator();
    const secondDevice = await createSession(firstDevice);

    await firstDevice.client.post("/auth/sign-out");

    expect((await firstDevice.client.get("/me")).status).toBe(401);
    expect((await secondDevice.client.get("/me")).status).toBe(200);
  });

  it("closes only the calling session's socket", async () => {
    const firstDevice = await createOperator();
    const firstConnection = await connectSocket(firstDevice);
    const secondConnection = await connectSocket(
      await createSession(firstDevice),
    );

    await firstDevice.client.post("/auth/sign-out");

    await expect.poll(() => firstConnection.socket.connected).toBe(false);
    expect(secondConnection.socket.connected).toBe(true);
  });
});

describe("POST /auth/sign-out-everywhere", () => {
  it("ends the account's other sessions", async () => {
    const firstDevice = await createOperator();
    const secondDevice = await createSession(firstDevice);

    await firstDevice.client.post("/auth/sign-out-everywhere");

    expect((await secondDevice.client.get("/me")).status).toBe(401);
  });

  it("closes the account's other sockets", async () => {
    const firstDevice = await createOperator();
    const { socket } = await connectSocket(await createSession(firstDevice));

    await firstDevice.client.post("/auth/sign-out-everywhere");

    await expect.poll(() => socket.connected).toBe(false);
  });
});
