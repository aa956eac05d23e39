import { describe, expect, it } from "vitest";
import { listAircraft } from "../factories/aircraft.ts";
import { listActiveJobs, postJob } from "../factories/jobs.ts";
import {
  createApprovedMechanic,
  createOperator,
  listNotifications,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { waitForIdleQueue } from "../support/test-server.ts";

describe("idempotency", () => {
  it("returns the first job for a repeated request", async () => {
    const operator = await createOperator();
    const job = await getSuccessBody(
      postJob(operator, { clientId: "draft-1" }),
    );

    const response = await postJob(operator, { clientId: "draft-1" });

    expect(response).toMatchObject({ status: 201, body: { id: job.id } });
  });

  it("creates one job and one alert for simultaneous copies of a request", async () => {
    const operator = await createOperator();
    const mechanic = await createApprovedMechanic();

    await Promise.all(
      Array.from({ length: 5 }, () =>
        getSuccessBody(postJob(operator, { clientId: "draft-1" })),
      ),
    );
    await waitForIdleQueue();

    expect(await listActiveJobs(operator)).toHaveLength(1);
    expect(await listNotifications(mechanic, "job_alert")).toHaveLength(1);
  });

  it("rejects a reused clientId with different content", async () => {
    const operator = await createOperator();
    await getSuccessBody(postJob(operator, { clientId: "draft-1" }));

    const response = await postJob(operator, {
      clientId: "draft-1",
      budgetCents: 90_000,
    });

    expect(response.body).toMatchObject({
      status: 409,
      code: "client_id_reused",
    });
  });

  it("does not restore a removed aircraft for a repeated request", async () => {
    const operator = await createOperator();
    await getSuccessBody(postJob(operator, { clientId: "draft-1" }));
    const [aircraft] = await listAircraft(operator);
    await operator.client.delete(`/aircraft/${aircraft.id}`).expect(204);

    await getSuccessBody(postJob(operator, { clientId: "draft-1" }));

    expect(await listAircraft(operator)).toEqual([]);
  });

  it("scopes a clientId to its operator", async () => {
    await getSuccessBody(
      postJob(await createOperator(), { clientId: "draft-1" }),
    );
    const otherOperator = await createOperator();

    const response = await postJob(otherOperator, { clientId: "draft-1" });

    expect(response.body.operatorId).toBe(otherOperator.id);
  });
});
