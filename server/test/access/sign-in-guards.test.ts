import supertest from "supertest";
import { describe, expect, it, onTestFinished, vi } from "vitest";
import { signInCodes } from "../../src/db/schema/auth.ts";
import { startServer } from "../../src/start-server.ts";
import { createEmailAddress, createOperator } from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import { exhaustQuota } from "../support/rate-limits.ts";
import {
  createWrongCode,
  requestSignInCode,
  submitSignInCode,
} from "../support/sign-in.ts";
import { config, context } from "../support/test-server.ts";

const PARALLEL_REQUEST_COUNT = 50;

async function submitInParallel(email, code) {
  const responses = await Promise.all(
    Array.from({ length: PARALLEL_REQUEST_COUNT }, () =>
      submitSignInCode(email, code),
    ),
  );

  return responses.map((response) => response.status).sort();
}

async function startServerBehindProxies(trustProxyHops) {
  const server = await startServer(
    { ...config, trustProxyHops, workerMode: "paused" },
    { logger: context.logger },
  );
  onTestFinished(() => server.stop());

  return supertest(`http://127.0.0.1:${server.port}`);
}

describe("50 parallel submissions", () => {
  it("of a wrong code use 5 attempts", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);

    const statuses = await submitInParallel(email, createWrongCode(code));

    expect(statuses).toEqual(Array(50).fill(401));
    expect(await context.db.select().from(signInCodes)).toMatchObject([
      { attemptCount: 5 },
    ]);
  });

  it("of the correct code yield one session", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);

    const statuses = await submitInParallel(email, code);

    expect(statuses).toEqual([200, ...Array(49).fill(401)]);
  });
});

describe("the code limit per IP address", () => {
  it.each([
    [undefined, "203.0.113.1", "203.0.113.9, 203.0.113.1", 429],
    [undefined, "127.0.0.1", "203.0.113.9", 204],
    [0, "127.0.0.1", "203.0.113.9", 429],
    [1, "203.0.113.1", "203.0.113.1", 429],
    [1, "203.0.113.1", "203.0.113.9, 203.0.113.1", 429],
    [1, "203.0.113.1", "203.0.113.1, 203.0.113.9", 204],
  ])(
    "with %s trusted hops and %s at the limit answers X-Forwarded-For %j with %i",
    async (trustProxyHops, limitedAddress, forwardedFor, expectedStatus) => {
      const client = await startServerBehindProxies(trustProxyHops);
      await exhaustQuota("codesPerIpAddress", limitedAddress);

      const response = await client
        .post("/auth/request-code")
        .set("X-Forwarded-For", forwardedFor)
        .send({ email: createEmailAddress() });

      expect(response.status).toBe(expectedStatus);
    },
  );
});

it("closes a socket whose session ended during its handshake", async () => {
  const operator = await createOperator();
  const { authenticateUser } = context.authenticator;
  vi.spyOn(context.authenticator, "authenticateUser").mockImplementationOnce(
    async (token, roles) => {
      const staleUser = await authenticateUser(token, roles);
      await getSuccessBody(operator.client.post("/auth/sign-out"));
      return staleUser;
    },
  );

  const { socket } = await connectSocket(operator);

  await expect.poll(() => socket.connected).toBe(false);
});
