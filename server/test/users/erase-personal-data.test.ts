import { describe, expect, it } from "vitest";
import { sendDuePayouts } from "../../src/modules/payouts/send-due-payouts.ts";
import { hashText } from "../../src/utils/hash.ts";
import { DAY_MS } from "../../src/utils/time.ts";
import {
  applyDecision,
  createPendingApplicant,
  patchProfile,
  resubmitApplication,
} from "../factories/applications.ts";
import {
  postIncidentReport,
  postResolution,
} from "../factories/incident-reports.ts";
import {
  advanceJob,
  createMatchedBudgetJob,
  fetchJob,
  postCancellation,
} from "../factories/jobs.ts";
import { fetchMessagePage, sendMessage } from "../factories/messages.ts";
import { payJob } from "../factories/payments.ts";
import { submitPayoutAccount } from "../factories/payouts.ts";
import { listPhotoFiles, uploadPhoto } from "../factories/photos.ts";
import { createHiredJob } from "../factories/quotes.ts";
import { createDispatcher, createOperator } from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { findStoredValues } from "../support/database-dump.ts";
import { requestSignInCode } from "../support/sign-in.ts";
import {
  clock,
  context,
  useDelivery,
  waitForIdleQueue,
} from "../support/test-server.ts";

const OPERATOR_DATA = {
  displayName: "Summit Air Charter",
  phone: "3035550101",
  contactPhone: "3035550102",
  accessNote: "Hangar 3, gate code 4471.",
  message: "The keys are at the FBO desk.",
  cancelReason: "Our own crew fixed it.",
  incidentDescription: "A cowling was left open.",
  resolutionNote: "We called the chief pilot.",
  reviewText: "Quick and tidy work.",
};

const MECHANIC_DATA = {
  displayName: "Dana Ortiz",
  legalName: "Dana Marie Ortiz",
  certNumber: "3456789XY",
  phone: "7205550103",
  quoteNote: "I carry the brush set in my van.",
  message: "Parking by the north gate.",
  cancelReason: "My van broke down.",
  incidentDescription: "Nobody came to escort me.",
  resolutionNote: "We spoke to the FBO for you.",
};

async function createMechanicWithHistory() {
  const { phone, legalName, certNumber } = MECHANIC_DATA;
  const mechanic = await createPendingApplicant({
    phone,
    legalName,
    certNumber,
  });
  await applyDecision(mechanic, "reject", {
    reason: `The FAA lists no ${legalName} under ${certNumber}.`,
  });
  await getSuccessBody(resubmitApplication(mechanic));
  await applyDecision(mechanic, "approve");
  await getSuccessBody(submitPayoutAccount(mechanic));

  const profilePhotoKey = await uploadPhoto(mechanic);
  await getSuccessBody(patchProfile(mechanic, { profilePhotoKey }));

  const { idDocKey, selfieKey } = mechanic.application;
  return { ...mechanic, photoKeys: [idDocKey, selfieKey, profilePhotoKey] };
}

/** Adds a message with a photo, an incident report, a cancelled job and an unused sign-in code. */
async function addActivity(user, data, { job, operator, mechanic }) {
  const photoKey = await uploadPhoto(user);
  user.photoKeys.push(photoKey);
  await sendMessage(user, job, { text: data.message, photoKey });
  const report = await getSuccessBody(
    postIncidentReport(user, job, { description: data.incidentDescription }),
  );
  await getSuccessBody(
    postResolution(await createDispatcher(), report, data.resolutionNote),
  );

  const { job: otherJob } = await createMatchedBudgetJob({
    operator,
    mechanic,
  });
  await getSuccessBody(postCancellation(user, otherJob, data.cancelReason));
  await requestSignInCode(user.email);
}

/** A job that is paid, reviewed and paid out, between two users who have stored all of the data above. */
async function createSettledJob() {
  const { displayName, phone, contactPhone, accessNote, reviewText } =
    OPERATOR_DATA;
  const operator = await createOperator({ displayName, phone });
  operator.photoKeys = [await uploadPhoto(operator)];
  const mechanic = await createMechanicWithHistory();

  const hiredJob = await createHiredJob({
    operator,
    mechanic,
    contactPhone,
    accessNote,
    photoKeys: operator.photoKeys,
    quoteValues: { note: MECHANIC_DATA.quoteNote },
  });
  const paidJob = await payJob(await advanceJob(hiredJob, "done"));
  await getSuccessBody(
    operator.client
      .post(`/jobs/${paidJob.job.id}/review`)
      .send({ stars: 5, text: reviewText }),
  );
  await addActivity(operator, OPERATOR_DATA, paidJob);
  await addActivity(mechanic, MECHANIC_DATA, paidJob);

  clock.advanceTime(8 * DAY_MS);
  await sendDuePayouts(context);
  return paidJob;
}

describe.each([
  {
    role: "operator",
    data: OPERATOR_DATA,
    otherRole: "mechanic",
    otherData: MECHANIC_DATA,
  },
  {
    role: "mechanic",
    data: MECHANIC_DATA,
    otherRole: "operator",
    otherData: OPERATOR_DATA,
  },
])(
  "after the $role deletes their account",
  ({ role, data, otherRole, otherData }) => {
    describe("with their pushes and emails sent", () => {
      useDelivery();

      it("no table holds their personal data", async () => {
        const { [role]: user } = await createSettledJob();
        const values = [
          ...Object.values(data),
          ...user.photoKeys,
          user.email,
          hashText(user.email),
          hashText(user.id),
        ];
        expect(Object.keys(await findStoredValues(values)).sort()).toEqual(
          values.toSorted(),
        );

        await getSuccessBody(user.client.delete("/me"));

        expect(await findStoredValues(values)).toEqual({});
      });
    });

    it("the photo directory holds none of their images", async () => {
      const { [role]: user } = await createSettledJob();

      await getSuccessBody(user.client.delete("/me"));
      await waitForIdleQueue();

      const fileNames = await Promise.all(user.photoKeys.map(listPhotoFiles));
      expect(fileNames.flat()).toEqual([]);
    });

    it("the other party keeps the job, its payment and its stars", async () => {
      const {
        job,
        [role]: user,
        [otherRole]: otherParty,
      } = await createSettledJob();

      await getSuccessBody(user.client.delete("/me"));

      expect(await fetchJob(otherParty, job)).toMatchObject({
        paymentStatus: "captured",
        price: { totalCents: 65_000 },
        reviewStars: 5,
      });
    });

    it("the other party keeps their own messages", async () => {
      const {
        job,
        [role]: user,
        [otherRole]: otherParty,
      } = await createSettledJob();

      await getSuccessBody(user.client.delete("/me"));

      expect(await fetchMessagePage(otherParty, job)).toMatchObject({
        items: [{ text: otherData.message }],
      });
    });

    it("the other party's job summary names a deleted user", async () => {
      const {
        job,
        [role]: user,
        [otherRole]: otherParty,
      } = await createSettledJob();
      await getSuccessBody(user.client.delete("/me"));

      const response = await otherParty.client.get(`/jobs/${job.id}/summary`);

      expect(response.status).toBe(200);
      expect(response.text).toContain("Deleted user");
    });
  },
);
