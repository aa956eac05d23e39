import { describe, expect, it } from "vitest";
import { postInvitation } from "../factories/dispatch.ts";
import {
  advanceJob,
  createMatchedBudgetJob,
  patchJob,
  postAcceptance,
} from "../factories/jobs.ts";
import { postMessage } from "../factories/messages.ts";
import { uploadPhoto } from "../factories/photos.ts";
import {
  cancelAsMechanic,
  createReplacementJob,
} from "../factories/replacements.ts";
import { putPurchaseOrder } from "../factories/statements.ts";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";

describe("the mechanic who left", () => {
  it.each(["events", "messages"])(
    "cannot list the replacement's %s",
    async (resource) => {
      const { job, mechanic } = await createReplacementJob();

      const response = await mechanic.client.get(`/jobs/${job.id}/${resource}`);

      expect(response.status).toBe(404);
    },
  );

  it("cannot ask about the replacement", async () => {
    const { job, mechanic } = await createReplacementJob();

    const response = await postMessage(mechanic, job);

    expect(response.status).toBe(404);
  });

  it("cannot be invited to the replacement", async () => {
    const { job, mechanic } = await createReplacementJob();

    const response = await postInvitation(
      await createDispatcher(),
      job,
      mechanic,
    );

    expect(response.body.code).toBe("mechanic_unavailable");
  });

  it("cannot fetch a photo that was added to the replacement", async () => {
    const { job, operator, mechanic } = await createReplacementJob();
    const photoKey = await uploadPhoto(operator);
    await getSuccessBody(patchJob(operator, job, { photoKeys: [photoKey] }));

    const response = await mechanic.client.get(`/photos/${photoKey}`);

    expect(response.status).toBe(404);
  });
});

it("keeps the purchase order for the replacement's invoice", async () => {
  const matchedJob = await createMatchedBudgetJob();
  await getSuccessBody(putPurchaseOrder(matchedJob, "PO-2291"));
  const { job, operator } = await cancelAsMechanic(matchedJob);
  const mechanic = await createApprovedMechanic();
  await getSuccessBody(postAcceptance(mechanic, job));
  await advanceJob({ job, operator, mechanic }, "done");

  const summary = await getSuccessBody(
    operator.client.get(`/jobs/${job.id}/summary`),
  );

  expect(summary.purchaseOrder).toBe("PO-2291");
});
