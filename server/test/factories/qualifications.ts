import { DateTime } from "luxon";
import { checkDocuments } from "../../src/modules/mechanics/check-documents.ts";
import { getSuccessBody } from "../support/clients.ts";
import { clock, context } from "../support/test-server.ts";
import { applyDecision, patchProfile } from "./applications.ts";
import { uploadPhoto } from "./photos.ts";
import { createApprovedMechanic } from "./users.ts";

export const INSURANCE = "liability_insurance";

/** At KAPA, the test mechanics' base. */
export function getBaseTime() {
  return DateTime.fromJSDate(clock.now(), { zone: "America/Denver" });
}

export async function createDocumentRequest(mechanic, validDays = 365) {
  return {
    qualification: INSURANCE,
    photoKey: await uploadPhoto(mechanic),
    expiresOn: getBaseTime().plus({ days: validDays }).toISODate(),
  };
}

export function postDocument(mechanic, document) {
  return patchProfile(mechanic, { qualificationDocuments: [document] });
}

export async function submitDocument(mechanic, validDays) {
  const document = await createDocumentRequest(mechanic, validDays);
  await getSuccessBody(postDocument(mechanic, document));
  return document;
}

/** `document` is the approved one. */
export async function createInsuredMechanic(validDays) {
  const mechanic = await createApprovedMechanic();
  const document = await submitDocument(mechanic, validDays);
  await applyDecision(mechanic, "approve");
  return { ...mechanic, document };
}

export function advanceToMidnight() {
  clock.setTime(getBaseTime().plus({ days: 1 }).startOf("day").toJSDate());
}

export function advanceToLastMinuteOfDay() {
  clock.setTime(getBaseTime().endOf("day").startOf("minute").toJSDate());
}

export async function expireTodaysDocuments() {
  advanceToMidnight();
  await checkDocuments(context);
}
