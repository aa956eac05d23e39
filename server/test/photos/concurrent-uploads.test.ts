import { once } from "node:events";
import { request as createRequest } from "node:http";
import { json } from "node:stream/consumers";
import { expect, it, onTestFinished, vi } from "vitest";
import { LIMITS } from "../../src/limits.ts";
import { MAX_UPLOADS_PER_USER } from "../../src/modules/photos/upload-slots.ts";
import { createImage, postPhoto } from "../factories/photos.ts";
import { createOperator } from "../factories/users.ts";
import { exhaustQuota } from "../support/rate-limits.ts";
import { baseUrl, context } from "../support/test-server.ts";
import { waitUntil } from "../support/wait-until.ts";

/** Sends the headers of an upload, and never its body. */
function startStalledUpload({ token }) {
  const request = createRequest(`${baseUrl}/photos`, {
    method: "POST",
    headers: {
      authorization: `Bearer ${token}`,
      "content-type": "multipart/form-data; boundary=x",
      "content-length": LIMITS.maxPhotoBytes,
    },
  });
  request.on("error", () => request.destroy()).flushHeaders();
  onTestFinished(() => void request.destroy());

  return request;
}

async function readResponseBody(request) {
  const [response] = await once(request, "response");
  return json(response);
}

/** Resolves when the server has refused the one upload that exceeds the user's limit. */
async function exceedUploadLimit(user) {
  const requests = Array.from({ length: MAX_UPLOADS_PER_USER + 1 }, () =>
    startStalledUpload(user),
  );

  return {
    requests,
    problem: await Promise.any(requests.map(readResponseBody)),
  };
}

it("refuses a user over quota before the body arrives", async () => {
  const operator = await createOperator();
  await exhaustQuota("photosPerUser", operator.id);

  const problem = await readResponseBody(startStalledUpload(operator));

  expect(problem).toMatchObject({ status: 429, code: "rate_limited" });
});

it("refuses one concurrent upload too many before its body arrives", async () => {
  const { problem } = await exceedUploadLimit(await createOperator());

  expect(problem).toMatchObject({ status: 429, code: "too_many_uploads" });
});

it("accepts a photo while another user's uploads are stalled", async () => {
  await exceedUploadLimit(await createOperator());

  const response = await postPhoto(
    await createOperator(),
    await createImage().jpeg().toBuffer(),
  );

  expect(response.status).toBe(201);
});

it("frees the slots of uploads whose client disconnected", async () => {
  const operator = await createOperator();
  const restoreQuota = vi.spyOn(context.rateLimiter, "restoreQuota");
  const { requests } = await exceedUploadLimit(operator);
  requests.forEach((request) => request.destroy());
  await waitUntil(() => restoreQuota.mock.calls.length === requests.length);

  const response = await postPhoto(
    operator,
    await createImage().jpeg().toBuffer(),
  );

  expect(response.status).toBe(201);
});
