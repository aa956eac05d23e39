import { describe, expect, it } from "vitest";
import {
  approveChange,
  createJobWithPendingChange,
  declineChange,
  requestChange,
} from "../factories/change-requests.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";

describe("GET /jobs/{id}/change-requests", () => {
  it("shows the operator each added line and both totals, without the net", async () => {
    const operator = await createOperator({ firstJobPaid: true });
    const { job } = await createJobWithPendingChange({ operator });

    const response = await operator.client.get(
      `/jobs/${job.id}/change-requests`,
    );

    expect(response.body.items[0].priceChange).toEqual({
      rateCents: 10_000,
      discountPercent: 5,
      addedLabourCents: 20_000,
      addedCalloutCents: 0,
      addedPartsCents: 8_500,
      rows: expect.any(Array),
      addedDiscountCents: 1_000,
      addedTotalCents: 27_500,
      oldTotalCents: 62_750,
      newTotalCents: 90_250,
    });
  });

  it("keeps each request's own totals in the history, newest first", async () => {
    const { job, operator, mechanic, changeRequest } =
      await createJobWithPendingChange();
    await approveChange(operator, changeRequest);
    await declineChange(operator, await requestChange(mechanic, job));
    await approveChange(
      operator,
      await requestChange(mechanic, job, { addHours: 0 }),
    );

    const response = await mechanic.client.get(
      `/jobs/${job.id}/change-requests`,
    );

    expect(response.body.items).toMatchObject([
      {
        status: "approved",
        priceChange: { oldTotalCents: 93_500, newTotalCents: 102_000 },
      },
      {
        status: "declined",
        priceChange: { oldTotalCents: 93_500, newTotalCents: 122_000 },
      },
      {
        status: "approved",
        priceChange: { oldTotalCents: 65_000, newTotalCents: 93_500 },
      },
    ]);
  });

  it.each([
    ["a dispatcher", 200, createDispatcher],
    ["another operator", 404, createOperator],
    ["another mechanic", 404, createApprovedMechanic],
  ])(
    "responds to %s with %i",
    async (_description, expectedStatus, createViewer) => {
      const { job } = await createJobWithPendingChange();
      const viewer = await createViewer();

      const response = await viewer.client.get(
        `/jobs/${job.id}/change-requests`,
      );

      expect(response.status).toBe(expectedStatus);
    },
  );
});
