import { randomUUID } from "node:crypto";
import { createJobRequest, WORK_SUMMARY } from "../factories/jobs.ts";
import { KAPA_POSITION } from "../factories/locations.ts";
import { createMessagePacket } from "../factories/messages.ts";
import { createBankAccount, createCard } from "../factories/payment-methods.ts";
import { createPaymentRequest } from "../factories/payments.ts";
import { getBaseTime } from "../factories/qualifications.ts";
import { createArrivalTime, createQuoteRequest } from "../factories/quotes.ts";
import { createEmailAddress } from "../factories/users.ts";
import { clock } from "../support/test-server.ts";

const reason = "The aircraft was repaired elsewhere.";
const qualifications = ["inspection_authorization"];
const completion = { workSummary: WORK_SUMMARY, repairOutcome: "repaired" };
const addition = {
  addHours: 2,
  addPartsCents: 0,
  addCalloutCents: 15_000,
  partsLines: [
    { description: "Coupling", partNumber: "23032-1", amountCents: 8_500 },
  ],
};

function createPosition() {
  return { ...KAPA_POSITION, recordedAt: clock.now().toISOString() };
}

/** Builds an operation's valid body from its scenario. Optional fields are set, so that they are mutated too. */
export const BODY_FACTORIES = {
  requestCode: () => ({ email: createEmailAddress() }),
  verifyCode: ({ email, code }) => ({ email, code }),
  pickRole: () => ({ role: "operator", displayName: "Front Range Charter" }),
  inviteMember: () => ({ email: "lee@example.com", teamRole: "crew" }),
  acceptInvitation: () => ({ displayName: "Lee Park" }),
  changeTeamRole: () => ({ teamRole: "billing" }),
  changeOnSiteMember: ({ member }) => ({ onSiteUserId: member.id }),
  updateCompany: () => ({
    companyName: "Front Range Charter",
    billingAddress: "7625 S Peoria St",
  }),
  updateAccount: () => ({
    displayName: "Pat Lee",
    phone: "3035550142",
    notifyJobUpdates: true,
    notifyMessages: true,
    notifyMoney: true,
    notifyByEmail: true,
  }),
  setPushToken: () => ({ token: randomUUID() }),

  addAircraft: () => ({ tailNumber: "N412KA", aircraftType: "King Air" }),
  updateAircraft: () => ({
    tailNumber: "N412KA",
    aircraftType: "King Air",
    requiredQualifications: qualifications,
  }),

  submitApplication: ({ mechanic }) => ({
    ...mechanic.application,
    qualifications,
    qualificationDocuments: [
      {
        qualification: "liability_insurance",
        photoKey: mechanic.application.idDocKey,
        expiresOn: getBaseTime().plus({ years: 1 }).toISODate(),
      },
    ],
  }),
  editApplication: () => ({
    radiusNm: 60,
    removeQualifications: qualifications,
  }),
  updateMechanicProfile: () => ({
    onDuty: true,
    baseAirport: "KAPA",
    radiusNm: 60,
    profilePhotoKey: null,
    certificatedYear: 2009,
    description: "Twelve years on a charter floor.",
    aircraftTypes: ["King Air"],
    engineTypes: ["PT6A"],
    qualifications,
  }),
  connectPayoutAccount: () => createBankAccount(),

  previewBudget: () => ({ budgetCents: 90_000 }),
  postJob: () =>
    createJobRequest({
      aircraftType: "King Air",
      photoKeys: [],
      urgency: "scheduled",
      dueAt: createArrivalTime(600),
      requiredQualifications: qualifications,
      accessNote: "Hangar 4",
      contactPhone: "3035550142",
    }),
  raiseBudget: () => ({ budgetCents: 90_000 }),
  declineJob: () => ({ reason: "too_far" }),
  changeJobStatus: () => ({
    status: "done",
    ...completion,
    occurredAt: clock.now().toISOString(),
  }),
  cancelJob: () => ({ reason, repost: true }),
  "acceptJob/posted": () => ({ etaAt: createArrivalTime(90) }),
  pauseJob: () => ({
    returnAt: createArrivalTime(600),
    note: reason,
    trackingNumber: "7712 0000 0000",
    occurredAt: clock.now().toISOString(),
  }),
  attachLogbookPhoto: ({ photoKey }) => ({ photoKey }),
  changeArrival: () => ({ etaAt: createArrivalTime(90) }),

  previewQuote: () => createQuoteRequest(),
  offerQuote: () => createQuoteRequest({ note: "I have the part in stock." }),
  previewChange: () => addition,
  requestChange: () => ({
    clientId: randomUUID(),
    ...addition,
    reason,
    photoKeys: [],
  }),

  setLocationSharing: () => ({ enabled: true }),
  updateLocation: createPosition,
  "location:update": ({ job }) => ({ jobId: job.id, ...createPosition() }),
  "message:send": ({ job }) =>
    createMessagePacket(job, { photoKey: null, mechanicId: job.mechanicId }),
  sendMessage: ({ job }) => ({
    mechanicId: job.mechanicId,
    clientId: randomUUID(),
    text: reason,
    photoKey: null,
    writtenAt: new Date().toISOString(),
  }),
  markChatRead: ({ job }) => ({ mechanicId: job.mechanicId, sequence: 1 }),

  payJob: () => createPaymentRequest(),
  setPurchaseOrder: () => ({ purchaseOrder: "PO-2291" }),
  confirmDirectPayment: () => ({
    clientId: randomUUID(),
    expectedTotalCents: 80_000,
  }),
  saveCard: () => ({ card: createCard() }),
  reviewJob: () => ({ stars: 5, text: "Quick and tidy." }),
  replyToIncidentReport: () => ({ clientId: randomUUID(), text: reason }),
  reportIncident: () => ({ clientId: randomUUID(), description: reason }),

  approveMechanic: () => ({ applicationVersion: 1, qualifications }),
  rejectMechanic: () => ({ applicationVersion: 1, reason }),
  suspendMechanic: () => ({ reason }),
  suspendOperator: () => ({ reason }),
  reinstateOperator: () => ({ reason }),
  inviteMechanic: ({ mechanic }) => ({ mechanicId: mechanic.id }),
  reportReview: () => ({ reason }),
  decideReview: () => ({ decision: "remove", reason }),
  completeJob: () => ({ reason, ...completion }),
  closeJob: () => ({ reason, repost: true }),
  refundPayment: () => ({ reason }),
  resolveIncidentReport: () => ({ note: reason }),
};
