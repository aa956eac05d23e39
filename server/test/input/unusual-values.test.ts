import fc from "fast-check";
import { describe, expect, it } from "vitest";
import {
  createEnRouteJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs.ts";
import {
  createJobWithLocationSharing,
  putLocation,
  setLocationSharing,
} from "../factories/locations.ts";
import { sendMessage } from "../factories/messages.ts";
import { uploadPhoto } from "../factories/photos.ts";
import { createReviewedJob } from "../factories/reviews.ts";
import {
  createApprovedMechanic,
  createDispatcher,
} from "../factories/users.ts";
import { connectSocket } from "../support/clients.ts";
import { sendWithField } from "./send-with-field.ts";

describe.each(["", " \n "])("the optional text %j", (blankText) => {
  it.each([
    ["postJob", "aircraftType", "operator", "aircraftType"],
    ["postJob", "accessNote", "operator", "accessNote"],
    ["postJob", "contactPhone", "operator", "contactPhone"],
    ["updateAccount", "phone", "operator", "phone"],
    ["offerQuote", "note", "mechanic", "note"],
    ["cancelJob", "reason", "operator", "cancelReason"],
    ["reviewJob", "text", "operator", "text"],
  ])(
    "is stored as null in %s's %s",
    async (operationName, field, role, responseField) => {
      const response = await sendWithField(
        operationName,
        role,
        field,
        blankText,
      );

      expect(response.body[responseField]).toBeNull();
    },
  );

  it("is stored as null in a photo message", async () => {
    const { job, operator } = await createMatchedBudgetJob();

    const message = await sendMessage(operator, job, {
      text: blankText,
      photoKey: await uploadPhoto(operator),
    });

    expect(message.text).toBeNull();
  });

  it("applies no search filter on the Board", async () => {
    const { job } = await createPostedBudgetJob();
    const dispatcher = await createDispatcher();

    const response = await dispatcher.client
      .get("/dispatch/jobs")
      .query({ group: "unfilled", tailNumber: blankText });

    expect(response.body.items).toMatchObject([{ id: job.id }]);
  });
});

it("emits a lower-case jobId for an upper-case one", async () => {
  const { job, operator, mechanic } = await createJobWithLocationSharing();
  const { waitForEvent } = await connectSocket(operator);

  await putLocation(mechanic, { id: job.id.toUpperCase() });

  expect(await waitForEvent("location:update")).toMatchObject({
    jobId: job.id,
  });
});

it("accepts a longitude that differs from the airport's by 1e-200 degrees", async () => {
  const { job, mechanic } = await createEnRouteJob({
    airportIcao: "NZSP",
    mechanic: await createApprovedMechanic({ baseAirport: "NZSP" }),
  });
  await setLocationSharing(mechanic, job, true);

  const response = await putLocation(mechanic, job, { lng: 1e-200 });

  expect(response.status).toBe(204);
});

it.each(["binary", "grapheme"])(
  "renders a PDF of random %s text",
  async (unit) => {
    const [problem, text] = fc
      .sample(fc.string({ unit, minLength: 300, maxLength: 300 }), {
        seed: 1,
        numRuns: 2,
      })
      .map((sample) => sample.replaceAll("\0", ""));
    const { job, operator } = await createReviewedJob({ problem, text });

    const response = await operator.client.get(`/jobs/${job.id}/summary.pdf`);

    expect(response.status).toBe(200);
  },
);
