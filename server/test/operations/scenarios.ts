/** Each scenario is an object of users and the resources that an operation's path can name. */
import { addAircraft } from "../factories/aircraft.ts";
import {
  createApprovedApplicant,
  patchProfile,
} from "../factories/applications.ts";
import { postInvitation } from "../factories/dispatch.ts";
import {
  createMatchedBudgetJob,
  createPostedBudgetJob,
} from "../factories/jobs.ts";
import { sendMessage } from "../factories/messages.ts";
import { fetchNotificationPage } from "../factories/notifications.ts";
import { createJobPhoto, uploadPhoto } from "../factories/photos.ts";
import {
  createApprovedMechanic,
  createDispatcher,
  createEmailAddress,
  createMechanicWithStatus,
  createOperator,
} from "../factories/users.ts";
import { getSuccessBody } from "../support/clients.ts";
import { requestSignInCode } from "../support/sign-in.ts";

export async function createSignInCode() {
  const email = createEmailAddress();

  return { email, code: await requestSignInCode(email) };
}

export async function createSavedAircraft() {
  const { operator, job } = await createPostedBudgetJob();

  return {
    operator,
    aircraft: await addAircraft(operator, { tailNumber: job.tailNumber }),
  };
}

export async function createPendingMechanic() {
  return { mechanic: await createMechanicWithStatus("pending") };
}

export async function createSuspendedMechanic() {
  return { mechanic: await createMechanicWithStatus("suspended") };
}

/** A matched job with the operator's message, whose photo is `photoKey`. */
export async function createChat() {
  const matchedJob = await createMatchedBudgetJob();
  const photoKey = await uploadPhoto(matchedJob.operator);
  await sendMessage(matchedJob.operator, matchedJob.job, { photoKey });

  return { ...matchedJob, photoKey };
}

/** The mechanic has a job alert. `notification` tells the operator of the match. */
export async function createNotifications() {
  const matchedJob = await createMatchedBudgetJob({
    mechanic: await createApprovedMechanic(),
  });
  const { items } = await fetchNotificationPage(matchedJob.operator);

  return { ...matchedJob, notification: items[0] };
}

export async function createUnattachedPhoto() {
  const operator = await createOperator();

  return { operator, photoKey: await uploadPhoto(operator) };
}

export function createPostedJobPhoto() {
  return createJobPhoto(createPostedBudgetJob);
}

export function createMatchedJobPhoto() {
  return createJobPhoto(createMatchedBudgetJob);
}

export async function createIdImage() {
  const mechanic = await createApprovedApplicant();

  return { mechanic, photoKey: mechanic.application.idDocKey };
}

export async function createProfilePhoto() {
  const mechanic = await createApprovedMechanic();
  const photoKey = await uploadPhoto(mechanic);
  await getSuccessBody(patchProfile(mechanic, { profilePhotoKey: photoKey }));

  return { mechanic, photoKey };
}

/** The job is outside the mechanic's radius. */
export async function createJobWithInvitedMechanic() {
  const postedJob = await createPostedBudgetJob();
  const mechanic = await createApprovedMechanic({ baseAirport: "KGJT" });
  await getSuccessBody(
    postInvitation(await createDispatcher(), postedJob.job, mechanic),
  );

  return { ...postedJob, mechanic };
}

export async function createAccountToBlock() {
  const operator = await createOperator();

  return { operator, blockedId: operator.accountId };
}
