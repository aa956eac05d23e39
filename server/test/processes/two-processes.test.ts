import supertest from "supertest";
import { afterAll, describe, expect, it } from "vitest";
import { DEFAULT_RATE_LIMITS } from "../../src/config.ts";
import { signInCodes } from "../../src/db/schema/auth.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
  fetchJob,
} from "../factories/jobs.ts";
import {
  createJobWithLocationSharing,
  KAPA_POSITION,
} from "../factories/locations.ts";
import { createMessagePacket } from "../factories/messages.ts";
import {
  createApprovedMechanic,
  createEmailAddress,
  createOperator,
} from "../factories/users.ts";
import { connectSocket, getSuccessBody } from "../support/clients.ts";
import { createWrongCode, requestSignInCode } from "../support/sign-in.ts";
import { context, useExternalWorker } from "../support/test-server.ts";
import { routeUser, startServerProcess } from "./support/server-process.ts";

useExternalWorker();

const SERVER_CONFIG = { rateLimits: DEFAULT_RATE_LIMITS, trustProxyHops: 0 };

const servers = await Promise.all([
  startServerProcess(SERVER_CONFIG),
  startServerProcess(SERVER_CONFIG),
]);
const [firstServer, secondServer] = servers;

afterAll(() => Promise.all(servers.map((server) => server.kill())));

/** Makes `callCount` concurrent calls, alternating between the two servers. */
function runOnBothServers(callCount, callback) {
  return Promise.all(
    Array.from({ length: callCount }, (_, index) =>
      callback(servers[index % servers.length], index),
    ),
  );
}

function postToBothServers(requestCount, path, body) {
  return runOnBothServers(requestCount, (server) =>
    supertest(server.url).post(path).send(body),
  );
}

function countStatuses(responses) {
  const countsByStatus = {};
  for (const { status } of responses) {
    countsByStatus[status] ??= 0;
    countsByStatus[status]++;
  }
  return countsByStatus;
}

it("assigns a job to one of 100 mechanics who accept at once", async () => {
  const { job, operator } = await createPostedBudgetJob();
  const mechanics = await runOnBothServers(100, async (server) =>
    routeUser(await createApprovedMechanic(), server),
  );

  const responses = await Promise.all(
    mechanics.map(({ client }) => client.post(`/jobs/${job.id}/accept`)),
  );

  const winner = mechanics[responses.findIndex((response) => response.ok)];
  expect(countStatuses(responses)).toEqual({ 200: 1, 409: 99 });
  expect((await fetchJob(operator, job)).mechanicId).toBe(winner.id);
});

describe("events", () => {
  // The ids of more than 170 recipients do not fit in a NOTIFY payload.
  it.each([2, 200])(
    "alerts each of %i mechanics on both processes once",
    async (mechanicCount) => {
      const connections = await runOnBothServers(
        mechanicCount,
        async (server) =>
          connectSocket(await createApprovedMechanic(), server.url),
      );

      const { job } = await createPostedBudgetJob();

      for (const { waitForEvent, listEvents } of connections) {
        await waitForEvent("notification:new");
        expect(listEvents("notification:new")).toMatchObject([
          { type: "job_alert", jobId: job.id },
        ]);
      }
    },
  );

  it.each([
    ["a short message", "Which hangar?"],
    ["a message that exceeds the NOTIFY payload limit", "ễ".repeat(4_000)],
  ])("delivers %s to the other process", async (_description, text) => {
    const { job, operator, mechanic } = await createMatchedBudgetJob();
    const sender = await connectSocket(mechanic, firstServer.url);
    const recipient = await connectSocket(operator, secondServer.url);

    const { data: message } = await sender.socket.emitWithAck(
      "message:send",
      createMessagePacket(job, { text }),
    );

    expect(await recipient.waitForEvent("message:new")).toEqual(message);
  });

  it("delivers a position to the other process", async () => {
    const { job, operator, mechanic } = await createJobWithLocationSharing();
    const sender = await connectSocket(mechanic, secondServer.url);
    const recipient = await connectSocket(operator, firstServer.url);
    const position = { jobId: job.id, ...KAPA_POSITION };

    await sender.socket.emitWithAck("location:update", position);

    expect(await recipient.waitForEvent("location:update")).toMatchObject(
      position,
    );
  });

  it.each(["/auth/sign-out", "/auth/sign-out-everywhere"])(
    "closes a socket on the other process after POST %s",
    async (path) => {
      const operator = routeUser(await createOperator(), firstServer);
      const { socket } = await connectSocket(operator, secondServer.url);

      await getSuccessBody(operator.client.post(path));

      await expect.poll(() => socket.connected).toBe(false);
    },
  );
});

describe("sign-in", () => {
  it("sends 5 codes to an address in total", async () => {
    const responses = await postToBothServers(12, "/auth/request-code", {
      email: createEmailAddress(),
    });

    expect(countStatuses(responses)).toEqual({ 204: 5, 429: 7 });
  });

  it("sends 60 codes for an IP address in total, regardless of X-Forwarded-For", async () => {
    const responses = await runOnBothServers(64, (server, index) =>
      supertest(server.url)
        .post("/auth/request-code")
        .set("X-Forwarded-For", `192.0.2.${index}`)
        .send({ email: createEmailAddress() }),
    );

    expect(countStatuses(responses)).toEqual({ 204: 60, 429: 4 });
  });

  it("checks 5 of 50 concurrent wrong codes in total", async () => {
    const email = createEmailAddress();
    const code = createWrongCode(await requestSignInCode(email));

    await postToBothServers(50, "/auth/verify", { email, code });

    expect(await context.db.select().from(signInCodes)).toMatchObject([
      { attemptCount: 5 },
    ]);
  });

  it("refuses the right code after 5 wrong codes in total", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    await postToBothServers(5, "/auth/verify", {
      email,
      code: createWrongCode(code),
    });

    const responses = await postToBothServers(2, "/auth/verify", {
      email,
      code,
    });

    expect(countStatuses(responses)).toEqual({ 401: 2 });
  });

  it("exchanges one code for one session", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);

    const responses = await postToBothServers(4, "/auth/verify", {
      email,
      code,
    });

    expect(countStatuses(responses)).toEqual({ 200: 1, 401: 3 });
  });
});
