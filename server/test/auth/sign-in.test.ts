import { describe, expect, it, vi } from "vitest";
import { MINUTE_MS } from "../../src/utils/time.ts";
import { createEmailAddress, createOperator } from "../factories/users.ts";
import { anonymousClient, createHttpClient } from "../support/clients.ts";
import {
  createWrongCode,
  requestSignInCode,
  submitSignInCode,
} from "../support/sign-in.ts";
import {
  clock,
  context,
  useProductionRateLimits,
} from "../support/test-server.ts";

function submitWrongCodes(email, code, attemptCount) {
  return Promise.all(
    Array.from({ length: attemptCount }, () =>
      submitSignInCode(email, createWrongCode(code)),
    ),
  );
}

describe("POST /auth/request-code", () => {
  it("responds identically for a known and an unknown address", async () => {
    const operator = await createOperator();

    const knownResponse = await anonymousClient
      .post("/auth/request-code")
      .send({ email: operator.email });
    const unknownResponse = await anonymousClient
      .post("/auth/request-code")
      .send({ email: createEmailAddress() });

    expect([knownResponse.status, knownResponse.text]).toEqual([204, ""]);
    expect([unknownResponse.status, unknownResponse.text]).toEqual([204, ""]);
  });

  it("stores the code hashed", async () => {
    const code = await requestSignInCode("hashed@example.com");

    const { rows } = await context.pool.query(
      "select code_hash from sign_in_codes",
    );

    expect(rows).toEqual([{ code_hash: expect.not.stringContaining(code) }]);
  });

  it.each([
    "",
    "ops",
    "ops@example.com\r\nBcc: other@example.com",
    "a@example.com, b@example.com",
  ])("rejects the address %j", async (email) => {
    const response = await anonymousClient
      .post("/auth/request-code")
      .send({ email });

    expect(response.status).toBe(400);
    expect(response.body.errors[0].field).toBe("email");
  });

  it("rejects a sixth code for one address within an hour", async () => {
    useProductionRateLimits();
    const email = createEmailAddress();
    await Promise.all(
      Array.from({ length: 5 }, () => requestSignInCode(email)),
    );

    const response = await anonymousClient
      .post("/auth/request-code")
      .send({ email });

    expect(response.status).toBe(429);
    expect(Number(response.headers["retry-after"])).toBeGreaterThan(3_000);
  });

  it("responds with 503 when SMTP fails", async () => {
    vi.spyOn(context.mailer, "sendEmail").mockRejectedValue(
      new Error("connection refused"),
    );

    const response = await anonymousClient
      .post("/auth/request-code")
      .send({ email: createEmailAddress() });

    expect(response.status).toBe(503);
  });
});

describe("POST /auth/verify", () => {
  it("returns a session for a new user with no role", async () => {
    const email = createEmailAddress();

    const { body } = await submitSignInCode(
      email,
      await requestSignInCode(email),
    );

    const currentUser = await createHttpClient(body.token).get("/me");
    expect(currentUser.body).toMatchObject({
      id: body.user.id,
      email,
      role: null,
    });
  });

  it("resolves an address with padding and capitals to the same account", async () => {
    const operator = await createOperator({ email: "ops@example.com" });
    const code = await requestSignInCode(operator.email);

    const response = await submitSignInCode(" Ops@Example.COM ", code);

    expect(response.body.user.id).toBe(operator.id);
  });

  it("accepts a code typed with a space", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);

    const response = await submitSignInCode(
      email,
      `${code.slice(0, 3)} ${code.slice(3)}`,
    );

    expect(response.status).toBe(200);
  });

  it("rejects a wrong code", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);

    const response = await submitSignInCode(email, createWrongCode(code));

    expect(response.body).toEqual({
      status: 401,
      code: "invalid_code",
      title: "Invalid code",
    });
  });

  it.each([
    [4, 200],
    [5, 401],
  ])(
    "after %i wrong attempts responds to the correct code with %i",
    async (attemptCount, expectedStatus) => {
      const email = createEmailAddress();
      const code = await requestSignInCode(email);
      await submitWrongCodes(email, code, attemptCount);

      const response = await submitSignInCode(email, code);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("accepts a new code after the previous one's attempts are exhausted", async () => {
    const email = createEmailAddress();
    await submitWrongCodes(email, await requestSignInCode(email), 5);

    const response = await submitSignInCode(
      email,
      await requestSignInCode(email),
    );

    expect(response.status).toBe(200);
  });

  it("rejects a code after 10 minutes", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    clock.advanceTime(10 * MINUTE_MS);

    const response = await submitSignInCode(email, code);

    expect(response.status).toBe(401);
  });

  it("rejects a code that was already used", async () => {
    const email = createEmailAddress();
    const code = await requestSignInCode(email);
    await submitSignInCode(email, code);

    const response = await submitSignInCode(email, code);

    expect(response.status).toBe(401);
  });

  it("rejects a code that a newer one replaced", async () => {
    const email = createEmailAddress();
    const firstCode = await requestSignInCode(email);
    await requestSignInCode(email);

    const response = await submitSignInCode(email, firstCode);

    expect(response.status).toBe(401);
  });
});
