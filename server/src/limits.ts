/** Input limits. The OpenAPI document publishes them, and the app's forms use the generated copy. */
export const LIMITS = {
  tailNumberLength: { min: 2, max: 10 },
  aircraftTypeLength: { min: 1, max: 60 },
  problemLength: { min: 10, max: 1_000 },
  nameLength: { min: 1, max: 80 },
  billingAddressLength: { min: 1, max: 300 },
  messageLength: { min: 1, max: 4_000 },
  workSummaryLength: { min: 1, max: 4_000 },
  noteLength: { min: 1, max: 1_000 },
  partDescriptionLength: { min: 1, max: 120 },
  partNumberLength: { min: 1, max: 40 },
  trackingNumberLength: { min: 1, max: 60 },
  purchaseOrderLength: { min: 1, max: 40 },
  certNumberLength: { min: 4, max: 12 },
  mechanicDescriptionLength: { min: 1, max: 300 },
  listedTypeLength: { min: 1, max: 40 },
  /** Each of a mechanic's aircraft types and engine types. */
  maxListedTypes: 20,
  minCertificatedYear: 1950,
  maxDocumentYears: 5,
  expiryReminderDays: 30,
  /** The on-time record covers this many of a mechanic's latest jobs. */
  maxOnTimeJobs: 100,
  radiusNm: { min: 10, max: 300 },
  budgetCents: { min: 100_00, max: 50_000_00 },
  quoteHours: { min: 0.1, max: 200 },
  addedHours: { min: 0, max: 200 },
  rateCents: { min: 1_00, max: 1_000_00 },
  calloutCents: { min: 0, max: 10_000_00 },
  partsCents: { min: 0, max: 250_000_00 },
  /** The labour and call-out from which a job counts toward a level. */
  minLevelJobCents: 100_00,
  maxPartsLineCount: 20,
  maxStatementDays: 366,
  maxArrivalDays: 30,
  maxPauseDays: 90,
  /** AOG jobs that one mechanic holds and has not started working on. */
  maxWaitingAogJobs: 3,
  /** How far from a job's airport a dispatcher can find and invite mechanics. */
  candidateRadiusNm: 300,
  maxChangeRequestsPerJob: 20,
  maxRepliesPerReport: 100,
  /** An operator's paid jobs are counted up to this many. */
  maxCountedPaidJobs: 100,
  maxPhotosPerJob: 6,
  maxPhotosPerChangeRequest: 6,
  maxPhotoBytes: 10 * 1024 * 1024,
  maxPhotoPixels: 51_000_000,
  maxUploadEdgePixels: 20_000,
  maxPhotoEdgePixels: 1_600,
  maxRequestBytes: 100_000,
  defaultPageSize: 20,
  maxPageSize: 100,
  maxMembersPerAccount: 50,
  invitationLifetimeDays: 7,
  signInCodeLength: 6,
  signInCodeLifetimeMinutes: 10,
  maxSignInCodeAttempts: 5,
} as const;

export interface Range {
  min: number;
  max: number;
}
