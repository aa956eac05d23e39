import { describe, expect, it } from "vitest";
import { createMatchedBudgetJob } from "../factories/jobs.ts";
import { createJobWithQuestion } from "../factories/messages.ts";
import { createQuotedJob } from "../factories/quotes.ts";
import { createReviewedJob } from "../factories/reviews.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createOperator,
} from "../factories/users.ts";

describe("GET /mechanics/{userId}", () => {
  it("shows only the public fields to an operator who has a quote from the mechanic", async () => {
    const statistics = {
      level: "elite",
      completedJobs: 58,
      ratingAvg: 4.93,
      ratingCount: 41,
    };
    const mechanic = await createApprovedMechanic({
      ...statistics,
      declaredQualifications: [
        "drug_testing_program",
        "inspection_authorization",
      ],
      approvedQualifications: ["drug_testing_program"],
    });
    const { operator } = await createQuotedJob({ mechanic });

    const response = await operator.client.get(`/mechanics/${mechanic.id}`);

    expect(response.body).toEqual({
      id: mechanic.id,
      displayName: "Dana Ortiz",
      profile: { ...statistics, isVerified: true, profilePhotoKey: null },
      approvedQualifications: ["drug_testing_program"],
      qualificationExpiries: [],
      verifiedAt: null,
      experience: {
        certificatedYear: null,
        description: null,
        aircraftTypes: [],
        engineTypes: [],
      },
      onTimeRecord: { onTimeCount: 0, promisedCount: 0 },
      baseAirport: expect.objectContaining({ icao: "KAPA" }),
      joinedAt: mechanic.createdAt.toISOString(),
    });
  });

  it("is visible to an operator who has a job with the mechanic", async () => {
    const { operator, mechanic } = await createMatchedBudgetJob();

    const response = await operator.client.get(`/mechanics/${mechanic.id}`);

    expect(response.status).toBe(200);
  });

  it.each([
    ["a dispatcher", 200, createDispatcher],
    ["an unrelated operator", 404, createOperator],
    ["another mechanic", 404, createApprovedMechanic],
  ])(
    "responds to %s with %i",
    async (_description, expectedStatus, createViewer) => {
      const { mechanic } = await createQuotedJob();
      const viewer = await createViewer();

      const response = await viewer.client.get(`/mechanics/${mechanic.id}`);

      expect(response.status).toBe(expectedStatus);
    },
  );

  it("shows an operator a mechanic who has only asked a question", async () => {
    const { operator, mechanic } = await createJobWithQuestion();

    const response = await operator.client.get(`/mechanics/${mechanic.id}`);

    expect(response.status).toBe(200);
  });
});

describe("GET /mechanics/{userId}/reviews", () => {
  it("pages through every operator's reviews, newest first", async () => {
    const {
      operator,
      mechanic,
      review: olderReview,
    } = await createReviewedJob();
    const { review: newerReview } = await createReviewedJob({ mechanic });
    const path = `/mechanics/${mechanic.id}/reviews?limit=1`;

    const firstPage = await operator.client.get(path);
    const secondPage = await operator.client.get(
      `${path}&cursor=${firstPage.body.nextCursor}`,
    );

    expect(firstPage.body.items).toEqual([newerReview]);
    expect(secondPage.body).toEqual({ items: [olderReview], nextCursor: null });
  });

  it("responds to an unrelated operator with 404", async () => {
    const { mechanic } = await createReviewedJob();
    const otherOperator = await createOperator();

    const response = await otherOperator.client.get(
      `/mechanics/${mechanic.id}/reviews`,
    );

    expect(response.status).toBe(404);
  });
});
