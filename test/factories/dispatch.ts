import { createJob } from "./jobs";
import { createUser } from "./users";

export function createDispatcherUser() {
  return createUser({
    id: "dispatcher-1",
    role: "dispatcher",
    displayName: "Morgan Hale",
  });
}

/** A pending application. */
export function createDispatchMechanic(values = {}) {
  return {
    userId: "mechanic-1",
    displayName: "Dana Ortiz",
    status: "pending",
    appliedAt: "2027-01-09T16:00:00.000Z",
    applicationVersion: 1,
    legalName: "Dana Marie Ortiz",
    certNumber: "3141592",
    idDocKey: "id-photo",
    selfieKey: "selfie-photo",
    profilePhotoKey: null,
    qualifications: [],
    approvedQualifications: [],
    pendingQualifications: [],
    pendingDocuments: [],
    approvedDocuments: [],
    certificatedYear: null,
    description: null,
    aircraftTypes: [],
    engineTypes: [],
    onDuty: false,
    airport: createJob().airport,
    radiusNm: 50,
    level: "certified",
    completedJobs: 0,
    ratingAvg: null,
    ratingCount: 0,
    feePercent: 15,
    hasPayoutAccount: false,
    email: "dana@example.com",
    phone: null,
    allowedActions: ["approve", "reject"],
    duplicateCertificate: null,
    decisions: [],
    affectedJobs: [],
    offeredQuoteCount: 0,
    ...values,
  };
}

export function createDispatchJob(values = {}) {
  return createJob({
    attentionItems: [],
    operatorContact: createUser(),
    mechanicContact: null,
    isRefundPending: false,
    history: [],
    incidentReports: [],
    reportedReview: null,
    ...values,
  });
}

export function createBoard(jobs = []) {
  return {
    items: jobs,
    nextCursor: null,
    counts: { attention: jobs.length, unfilled: 0, inProgress: 0, toReview: 0 },
  };
}

/** On duty, outside their radius and not yet alerted. */
export function createCandidate(values = {}) {
  return {
    mechanicId: "mechanic-1",
    displayName: "Tom Weller",
    phone: "3035550142",
    profilePhotoKey: null,
    baseAirportCode: "KGJT",
    baseLat: 39.12,
    baseLng: -108.53,
    distanceNm: 77,
    onDuty: true,
    isWithinRadius: false,
    isBusy: false,
    isInvited: false,
    state: null,
    declineReason: null,
    canInvite: true,
    ...values,
  };
}
