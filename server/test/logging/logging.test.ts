import { describe, expect, it, onTestFinished, vi } from "vitest";
import {
  createDispatcher,
  createEmailAddress,
  createOperator,
} from "../factories/users.ts";
import {
  createScenario,
  createValidRequest,
  getOperation,
  sendOperation,
} from "../operations/operations.ts";
import { anonymousClient, connectSocket } from "../support/clients.ts";
import {
  context,
  logLines,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";
import { CAPTURED_CARD_NUMBER } from "../fakes/fake-payment-processor.ts";
import { waitUntil } from "../support/wait-until.ts";

useDelivery();

/** Waits for the request's final log entry, and returns all of its entries. */
async function waitForLogEntries(response) {
  const listEntries = () =>
    logLines
      .map((line) => JSON.parse(line))
      .filter((entry) => entry.req?.id === response.headers["x-request-id"]);
  await waitUntil(() => listEntries().some((entry) => entry.res));

  return listEntries();
}

/** Whole words only: a six-digit code can occur by chance inside a timestamp. */
function findLoggedValues(values) {
  return values.filter((value) =>
    logLines.some((line) => new RegExp(`(?<!\\w)${value}(?!\\w)`).test(line)),
  );
}

/** PostgreSQL's error for a failed check quotes the whole row. */
async function failWritesTo(tableName) {
  await waitForIdleQueue();
  await context.pool.query(
    `alter table ${tableName} add constraint always_false check (false) not valid`,
  );
  onTestFinished(() =>
    context.pool.query(`alter table ${tableName} drop constraint always_false`),
  );
}

describe.each([
  ["verifyCode", "operator", "users", ({ email, code }) => [email, code]],
  ["setPushToken", "operator", "sessions", ({ token }) => [token]],
  ["payJob", "operator", "payments", ({ card }) => [card.number]],
  [
    "connectPayoutAccount",
    "mechanic",
    "mechanic_profiles",
    ({ routingNumber, accountNumber }) => [routingNumber, accountNumber],
  ],
  [
    "submitApplication",
    "mechanic",
    "mechanic_profiles",
    ({ legalName, certNumber }) => [legalName, certNumber],
  ],
])("the log of %s", (operationName, role, tableName, listSecrets) => {
  const operation = getOperation(operationName);

  async function prepareRequest() {
    const scenario = await createScenario(operation);
    const request = createValidRequest(operation, scenario);
    const caller = scenario[role];

    return {
      caller,
      request,
      secrets: [caller.token, ...listSecrets(request.body)],
    };
  }

  it("holds no secret after a success", async () => {
    const { caller, request, secrets } = await prepareRequest();

    const response = await sendOperation(caller, operation, request);
    await waitForLogEntries(response);

    expect(response.ok).toBe(true);
    expect(findLoggedValues(secrets)).toEqual([]);
  });

  it("names the constraint and no secret after a failed query", async () => {
    const { caller, request, secrets } = await prepareRequest();
    await failWritesTo(tableName);

    await waitForLogEntries(await sendOperation(caller, operation, request));

    expect(findLoggedValues(["always_false", ...secrets])).toEqual([
      "always_false",
    ]);
  });
});

describe("the log", () => {
  it("omits a body that is not valid JSON", async () => {
    const response = await anonymousClient
      .post("/auth/verify")
      .type("json")
      .send(`{"number":x${CAPTURED_CARD_NUMBER}}`);
    await waitForLogEntries(response);

    expect(logLines.join("")).not.toContain(CAPTURED_CARD_NUMBER.slice(0, 8));
  });

  it("omits a certificate number in a search", async () => {
    const dispatcher = await createDispatcher();

    await waitForLogEntries(
      await dispatcher.client.get("/dispatch/mechanics?search=3456789XY"),
    );

    expect(findLoggedValues(["3456789XY"])).toEqual([]);
  });

  it("omits the token of a socket whose authentication query failed", async () => {
    const operator = await createOperator();
    vi.spyOn(context.pool, "query").mockRejectedValue(
      new Error("read ECONNRESET"),
    );

    await expect(connectSocket(operator)).rejects.toThrow();

    expect(findLoggedValues(["ECONNRESET", operator.token])).toEqual([
      "ECONNRESET",
    ]);
  });

  it("omits an SMTP reply, which can quote the address and the code", async () => {
    const email = createEmailAddress();
    const sendEmail = vi
      .spyOn(context.mailer, "sendEmail")
      .mockImplementation(async ({ to, subject }) => {
        throw Object.assign(
          new Error(`Message failed: 554 Blocked "${subject}" to ${to}`),
          { code: "EMESSAGE", responseCode: 554 },
        );
      });

    await waitForLogEntries(
      await anonymousClient.post("/auth/request-code").send({ email }),
    );

    const [code] = sendEmail.mock.lastCall[0].subject.match(/\d{6}/);
    expect(findLoggedValues(["554", email, code])).toEqual(["554"]);
  });
});

describe("a request id", () => {
  it("is unique and ignores the client's X-Request-Id", async () => {
    const responses = await Promise.all(
      ["/health", "/me", "/unknown"].map((path) =>
        anonymousClient.get(path).set("X-Request-Id", "forged"),
      ),
    );

    const requestIds = responses.map(
      (response) => response.headers["x-request-id"],
    );

    expect(new Set([...requestIds, "forged"]).size).toBe(4);
  });

  it("links a 500 response to its cause in the log", async () => {
    const operator = await createOperator();
    await failWritesTo("users");

    const response = await operator.client
      .patch("/me")
      .send({ displayName: "Pat Lee" });

    expect(await waitForLogEntries(response)).toMatchObject([
      { error: { cause: { constraint: "always_false" } } },
      { req: { method: "PATCH", path: "/me" }, res: { statusCode: 500 } },
    ]);
  });
});
