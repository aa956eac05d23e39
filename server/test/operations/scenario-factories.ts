import { createJobWithPendingChange } from "../factories/change-requests.ts";
import { createDoneDirectJob } from "../factories/direct-payments.ts";
import { createReportedJob } from "../factories/incident-reports.ts";
import {
  createDoneJob,
  createEnRouteJob,
  createMatchedBudgetJob,
  createPostedBudgetJob,
  createPostedOpenJob,
  createWorkingJob,
} from "../factories/jobs.ts";
import { createJobWithLocationSharing } from "../factories/locations.ts";
import {
  createPaidJob,
  createUnconfirmedPayment,
} from "../factories/payments.ts";
import { createScheduledPayout } from "../factories/payouts.ts";
import {
  createJobWithWithdrawnQuote,
  createQuotedJob,
} from "../factories/quotes.ts";
import {
  createJobWithUnavailableMechanic,
  createReplacementJob,
} from "../factories/replacements.ts";
import {
  createReportedReview,
  createReviewedJob,
} from "../factories/reviews.ts";
import { createLogbookUpload, createPausedJob } from "../factories/visits.ts";
import * as teams from "../factories/teams.ts";
import * as scenarios from "./scenarios.ts";
import { createJobWithBlockedMechanic } from "../factories/blocks.ts";
import { createSuspendedOperator } from "../factories/dispatch.ts";

/** The state in which each operation succeeds. An operation that needs only users has no entry. */
export const SCENARIO_FACTORIES = {
  verifyCode: scenarios.createSignInCode,
  listNotifications: scenarios.createNotifications,
  markNotificationRead: scenarios.createNotifications,

  revokeInvitation: teams.createSentInvitation,
  listReceivedInvitations: teams.createReceivedInvitation,
  acceptInvitation: teams.createReceivedInvitation,
  declineInvitation: teams.createReceivedInvitation,
  changeTeamRole: teams.createJobWithCrew,
  removeMember: teams.createJobWithCrew,
  changeOnSiteMember: teams.createJobWithCrew,

  listAircraft: scenarios.createSavedAircraft,
  getAircraft: scenarios.createSavedAircraft,
  updateAircraft: scenarios.createSavedAircraft,
  removeAircraft: scenarios.createSavedAircraft,
  listAircraftJobs: scenarios.createSavedAircraft,
  listRecentAirports: createPostedBudgetJob,

  "getPhoto/unattached": scenarios.createUnattachedPhoto,
  "getPhoto/postedJob": scenarios.createPostedJobPhoto,
  "getPhoto/matchedJob": scenarios.createMatchedJobPhoto,
  "getPhoto/message": scenarios.createChat,
  "getPhoto/identity": scenarios.createIdImage,
  "getPhoto/profile": scenarios.createProfilePhoto,

  submitApplication: scenarios.createIdImage,
  getMechanicPublicProfile: createQuotedJob,
  listMechanicReviews: createReviewedJob,
  listPayouts: createScheduledPayout,

  listJobs: createMatchedBudgetJob,
  listNearbyJobs: createPostedBudgetJob,
  "getJob/posted": createPostedBudgetJob,
  "getJob/matched": createMatchedBudgetJob,
  listJobEvents: createMatchedBudgetJob,
  recordJobView: createPostedBudgetJob,
  declineJob: createPostedBudgetJob,
  raiseBudget: createPostedBudgetJob,
  "getJob/replacement": createReplacementJob,
  "acceptJob/posted": createPostedBudgetJob,
  "acceptJob/replacement": createReplacementJob,
  changeArrival: createMatchedBudgetJob,
  replaceMechanic: createJobWithUnavailableMechanic,
  pauseJob: createWorkingJob,
  resumeJob: createPausedJob,
  attachLogbookPhoto: createLogbookUpload,
  changeJobStatus: createWorkingJob,
  cancelJob: createMatchedBudgetJob,

  previewQuote: createPostedOpenJob,
  offerQuote: createPostedOpenJob,
  listJobQuotes: createQuotedJob,
  listOpenQuotes: createQuotedJob,
  listPastQuotes: createJobWithWithdrawnQuote,
  withdrawQuote: createQuotedJob,
  hireQuote: createQuotedJob,

  previewChange: createMatchedBudgetJob,
  requestChange: createMatchedBudgetJob,
  listChangeRequests: createJobWithPendingChange,
  approveChange: createJobWithPendingChange,
  declineChange: createJobWithPendingChange,
  withdrawChange: createJobWithPendingChange,

  setLocationSharing: createEnRouteJob,
  updateLocation: createJobWithLocationSharing,
  "location:update": createJobWithLocationSharing,
  "message:send": createMatchedBudgetJob,
  sendMessage: createMatchedBudgetJob,
  listMessages: scenarios.createChat,
  markChatRead: scenarios.createChat,
  listConversations: scenarios.createChat,

  payJob: createDoneJob,
  checkChargeConfirmation: createUnconfirmedPayment,
  cancelChargeConfirmation: createUnconfirmedPayment,
  confirmDirectPayment: createDoneDirectJob,
  reviewJob: createPaidJob,
  getJobSummary: createDoneJob,
  downloadJobSummary: createDoneJob,
  setPurchaseOrder: createDoneJob,
  getStatement: createPaidJob,
  listStatementEntries: createPaidJob,
  downloadStatement: createPaidJob,
  reportIncident: createMatchedBudgetJob,
  replyToIncidentReport: createReportedJob,
  listIncidentReports: createReportedJob,

  getBoard: createReportedJob,
  getDispatchJob: createMatchedBudgetJob,
  repeatJobAlert: createPostedBudgetJob,
  listCandidates: createPostedBudgetJob,
  inviteMechanic: createPostedBudgetJob,
  "getJob/invited": scenarios.createJobWithInvitedMechanic,
  reinstateOperator: createSuspendedOperator,
  reportReview: createReviewedJob,
  decideReview: createReportedReview,
  listBlocks: createJobWithBlockedMechanic,
  "getJob/blocked": createJobWithBlockedMechanic,
  "addBlock/mechanic": createQuotedJob,
  "addBlock/account": scenarios.createAccountToBlock,
  completeJob: createWorkingJob,
  closeJob: createMatchedBudgetJob,
  refundPayment: createPaidJob,
  resolveIncidentReport: createReportedJob,
  listReviewQueue: scenarios.createPendingMechanic,
  approveMechanic: scenarios.createPendingMechanic,
  rejectMechanic: scenarios.createPendingMechanic,
  reinstateMechanic: scenarios.createSuspendedMechanic,
  listAuditEvents: scenarios.createIdImage,
};
