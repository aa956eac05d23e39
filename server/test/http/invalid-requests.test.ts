import { gzipSync } from "node:zlib";
import { describe, expect, it, vi } from "vitest";
import { createJobRequest, postJob } from "../factories/jobs.ts";
import { createOperator } from "../factories/users.ts";
import { anonymousClient } from "../support/clients.ts";
import { context } from "../support/test-server.ts";

async function postRawBody(body, headers = {}) {
  const operator = await createOperator();
  return operator.client
    .post("/jobs")
    .set({ "Content-Type": "application/json", ...headers })
    .serialize((content) => content)
    .send(body);
}

describe("request bodies", () => {
  it.each(['{"tailNumber":', "tailNumber=N123AB", "null"])(
    "rejects the malformed body %s",
    async (body) => {
      const response = await postRawBody(body);

      expect(response.body).toMatchObject({
        status: 400,
        code: "malformed_request",
      });
    },
  );

  it.each(["", "[]", "{}"])("rejects the incomplete body %j", async (body) => {
    const response = await postRawBody(body);

    expect(response.body).toMatchObject({ status: 400, code: "invalid_input" });
  });

  it.each([
    [100_000, 201],
    [100_001, 413],
  ])(
    "responds to a body of %i bytes with %i",
    async (byteCount, expectedStatus) => {
      const response = await postRawBody(
        JSON.stringify(createJobRequest()).padEnd(byteCount),
      );

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("applies the size limit after decompression", async () => {
    const response = await postRawBody(gzipSync("{}".padEnd(1_000_000)), {
      "Content-Encoding": "gzip",
    });

    expect(response.body).toMatchObject({
      status: 413,
      code: "request_too_large",
    });
  });

  it("rejects an unsupported character set", async () => {
    const response = await postRawBody("{}", {
      "Content-Type": "application/json; charset=latin1",
    });

    expect(response.body).toMatchObject({
      status: 415,
      code: "unsupported_encoding",
    });
  });
});

describe("paths", () => {
  it.each([
    ["/jobs/123", 400],
    ["/jobs/%E0%A4%A", 400],
    ["/airports/K%00EN/weather", 400],
    ["/airports/ZZZZ/weather", 404],
    ["/unknown", 404],
  ])("responds to %s with %i as problem JSON", async (path, status) => {
    const operator = await createOperator();

    const response = await operator.client.get(path);

    expect(response).toMatchObject({
      status,
      type: "application/problem+json",
      body: { status },
    });
  });
});

describe("error responses", () => {
  it("carry a request id", async () => {
    const response = await anonymousClient.get("/unknown");

    expect(response.headers["x-request-id"]).toMatch(/^[0-9a-f-]{36}$/);
  });

  it("omit the cause of an unexpected error", async () => {
    const operator = await createOperator();
    vi.spyOn(context.rateLimiter, "consumeQuota").mockRejectedValue(
      new Error("connection refused"),
    );

    const response = await postJob(operator);

    expect(response.body).toEqual({
      status: 500,
      code: "internal_error",
      title: "Something went wrong on our side. Try again.",
    });
  });
});
