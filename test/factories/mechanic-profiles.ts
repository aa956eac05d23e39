export function createLevelProgress(values = {}) {
  return {
    nextLevel: {
      level: "top_rated",
      minCompletedJobs: 10,
      minRating: 4.7,
      feePercent: 12,
      payoutSchedule: "twice_weekly",
    },
    remainingJobCount: 1,
    jobProgress: 0.9,
    ratingProgress: 1,
    isRatingMet: true,
    ...values,
  };
}

/** An approved, on-duty mechanic who is one job short of Top Rated. */
export function createMechanicProfile(values = {}) {
  return {
    userId: "mechanic-1",
    displayName: "Dana Ortiz",
    status: "approved",
    rejectReason: null,
    suspendReason: null,
    appliedAt: "2027-01-02T16:32:00.000Z",
    applicationVersion: 1,
    fieldsRequiringReview: ["legalName", "certNumber", "idDocKey", "selfieKey"],
    legalName: "Dana Marie Ortiz",
    certNumber: "3512877",
    idDocKey: "id-photo-1",
    selfieKey: "selfie-1",
    profilePhotoKey: null,
    qualifications: [],
    approvedQualifications: [],
    pendingQualifications: [],
    onDuty: true,
    baseAirport: "KAPA",
    airport: {
      icao: "KAPA",
      displayCode: "KAPA",
      kind: "airport",
      name: "Centennial Airport",
      city: "Denver",
      region: "Colorado",
      timeZone: "America/Denver",
    },
    radiusNm: 50,
    level: "certified",
    levelProgress: createLevelProgress(),
    completedJobs: 9,
    ratingAvg: 4.8,
    ratingCount: 5,
    feePercent: 15,
    payoutSchedule: "weekly",
    hasPayoutAccount: true,
    ...values,
  };
}
