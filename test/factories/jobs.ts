export function createPrice(values = {}) {
  return {
    rows: [
      {
        type: "labour",
        label: "Labor and call-out",
        detail: null,
        percent: null,
        amountCents: 80_000,
      },
    ],
    hours: null,
    rateCents: null,
    labourCents: 80_000,
    calloutCents: 0,
    partsCents: 0,
    discountPercent: 0,
    discountCents: 0,
    totalCents: 80_000,
    ...values,
  };
}

export function createMechanicSummary(values = {}) {
  const profile = {
    isVerified: true,
    level: "certified",
    completedJobs: 9,
    ratingAvg: 4.88,
    ratingCount: 8,
    profilePhotoKey: null,
  };
  return { id: "mechanic-1", displayName: "Dana Ortiz", profile, ...values };
}

/** A posted $800 budget job at KDEN. */
export function createJob(values = {}) {
  return {
    id: "job-1",
    version: 1,
    status: "posted",
    allowedActions: [],
    tailNumber: "N412KA",
    aircraftType: "King Air B200",
    airportIcao: "KDEN",
    airportLat: 39.8617,
    airportLng: -104.6732,
    airport: {
      icao: "KDEN",
      displayCode: "KDEN",
      kind: "airport",
      name: "Denver International Airport",
      city: "Denver",
      region: "Colorado",
      timeZone: "America/Denver",
    },
    problem: "Left starter-generator offline on start.",
    photoKeys: [],
    urgency: "aog_now",
    dueAt: null,
    requiredQualifications: [],
    accessNote: null,
    contactPhone: null,
    operatorId: "operator-1",
    operatorName: "Front Range Charter",
    mechanicId: null,
    mechanic: null,
    mechanicPhone: null,
    alertedMechanicCount: 6,
    isAlertPending: false,
    viewedMechanicCount: 0,
    declineCounts: [],
    operatorPaidJobCount: 0,
    basePosition: null,
    quoteCount: 0,
    ownQuoteId: null,
    acceptedQuoteId: null,
    etaAt: null,
    proposedEtaAt: null,
    previousJobId: null,
    nextJobId: null,
    isSuperseded: false,
    formerMechanic: null,
    isMechanicUnavailable: false,
    travelFromBase: null,
    isLocationShared: false,
    location: null,
    mode: "budget",
    budgetCents: 80_000,
    nextAlertBudgetCents: 88_000,
    repeatDiscount: false,
    price: createPrice(),
    refundedCents: 0,
    earnings: null,
    changeRequestCount: 0,
    pendingChangeRequestId: null,
    paymentStatus: null,
    reviewStars: null,
    quoteNote: null,
    pause: null,
    visitCount: 1,
    logbookPhotoKey: null,
    workSummary: null,
    repairOutcome: null,
    cancelledBy: null,
    cancelReason: null,
    createdAt: "2027-01-09T16:00:00.000Z",
    expiresAt: "2027-01-10T16:00:00.000Z",
    matchedAt: null,
    enRouteAt: null,
    workingAt: null,
    doneAt: null,
    paidAt: null,
    cancelledAt: null,
    ...values,
  };
}

export function createMatchedJob(values = {}) {
  const mechanic = createMechanicSummary();
  return createJob({
    version: 2,
    status: "matched",
    mechanicId: mechanic.id,
    mechanic,
    matchedAt: "2027-01-09T16:05:00.000Z",
    ...values,
  });
}
