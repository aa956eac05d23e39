import type { Actor } from "../../actor.ts";
import { estimateDriveMinutes } from "../../domain/airports/distance.ts";
import { getNextAlertBudgetCents } from "../../domain/jobs/alert-rounds.ts";
import { getAllowedActions } from "../../domain/jobs/allowed-actions.ts";
import { proposeArrival } from "../../domain/jobs/arrival.ts";
import { hasCardOnFile } from "../../domain/jobs/billing.ts";
import { getContactVisibility } from "../../domain/jobs/contact-visibility.ts";
import { findPriceTerms, getPriceRates } from "../../domain/jobs/job-price.ts";
import { getEffectiveStatus } from "../../domain/jobs/lifecycle.ts";
import { findPause } from "../../domain/jobs/pause.ts";
import { createLocationView } from "../locations/location-view.ts";
import { createMechanicSummary } from "../mechanics/mechanic-summary.ts";
import { createPriceView } from "../pricing/price-view.ts";
import { createPaidEarnings } from "../pricing/settlement-view.ts";
import { createAutomaticChargeView } from "./billing-view.ts";
import type { Job } from "./job-schema.ts";
import type { JobViewRow } from "./select-job-views.ts";
import { createJobTeamView } from "./team-view.ts";

/** The job as `viewer` may see it. Each field is named because spreading a row this wide is slow. */
export function createJobView(row: JobViewRow, viewer: Actor, now: Date): Job {
  const { job, operator, mechanic, profile, computedValues } = row;
  const visibility = getContactVisibility(job, viewer, now);
  const status = getEffectiveStatus(job, now);
  const allowedActions = getAllowedActions(job, viewer, now);
  const terms = findPriceTerms(job);
  const rates = getPriceRates(job, operator, profile?.level);
  const price = terms && createPriceView(terms, rates, viewer.role);

  return {
    id: job.id,
    clientId: viewer.role === "operator" ? job.clientId : null,
    version: job.version,
    status,
    allowedActions,

    tailNumber: job.tailNumber,
    aircraftType: job.aircraftType,
    airportIcao: job.airportIcao,
    airportLat: job.airportLat,
    airportLng: job.airportLng,
    airport: row.airport,
    problem: job.problem,
    photoKeys: job.photoKeys,
    urgency: job.urgency,
    dueAt: job.dueAt,
    requiredQualifications: job.requiredQualifications,
    accessNote: visibility.operator ? job.accessNote : null,
    contactPhone: visibility.operator
      ? (job.contactPhone ?? operator.onSitePhone)
      : null,
    contactName:
      visibility.operator && operator.onSiteName !== operator.displayName
        ? operator.onSiteName
        : null,
    team: createJobTeamView(job, viewer, now),

    operatorId: job.operatorId,
    operatorName: operator.displayName,
    mechanicId: job.mechanicId,
    mechanic: mechanic && createMechanicSummary(mechanic, profile),
    mechanicPhone: visibility.mechanic && mechanic ? mechanic.phone : null,

    alertedMechanicCount:
      job.alertedMechanicCount === null ? 0 : job.alertedMechanicCount,
    isAlertPending: job.alertedMechanicCount === null && status === "posted",
    viewedMechanicCount: computedValues.viewedMechanicCount,
    declineCounts: computedValues.declineCounts,
    operatorPaidJobCount: computedValues.operatorPaidJobCount,
    quoteCount: viewer.role === "mechanic" ? null : computedValues.quoteCount,
    ownQuoteId: computedValues.ownQuoteId,
    acceptedQuoteId: job.acceptedQuoteId,
    quoteNote: computedValues.quoteNote,
    etaAt: job.etaAt,
    proposedEtaAt: allowedActions.includes("accept")
      ? proposeArrival(job, computedValues.baseDistanceNm, now)
      : null,
    travelFromBase: profile && {
      distanceNm: computedValues.baseDistanceNm,
      driveMinutes: estimateDriveMinutes(computedValues.baseDistanceNm),
    },
    basePosition:
      viewer.role === "mechanic" && profile
        ? { lat: computedValues.baseLat, lng: computedValues.baseLng }
        : null,
    isLocationShared: row.location !== null,
    location:
      row.location &&
      createLocationView(row.location, computedValues.locationDistanceNm),

    mode: job.mode,
    budgetCents: job.budgetCents,
    nextAlertBudgetCents:
      viewer.role === "mechanic" ? null : getNextAlertBudgetCents(job),
    repeatDiscount: rates.discountPercent > 0,
    price,
    refundedCents: computedValues.refundedCents,
    earnings: createPaidEarnings(price, computedValues.settlement),
    changeRequestCount: job.changeRequestCount,
    pendingChangeRequestId: job.pendingChangeRequestId,
    paymentStatus: job.paymentStatus,
    isPaidDirectly: job.isPaidDirectly,
    hasCardOnFile: hasCardOnFile(job),
    automaticCharge: createAutomaticChargeView(job, viewer),
    confirmationUrl: allowedActions.includes("confirm_charge")
      ? job.confirmationUrl
      : null,
    reviewStars: job.reviewStars,

    pause: findPause(job),
    visitCount: job.visitCount,
    logbookPhotoKey: job.logbookPhotoKey,
    workSummary: job.workSummary,
    isCompletedByDispatch: job.isCompletedByDispatch,
    repairOutcome: job.repairOutcome,
    cancelledBy: job.cancelledBy,
    cancelReason: job.cancelReason,
    previousJobId: job.previousJobId,
    nextJobId: viewer.role === "mechanic" ? null : job.nextJobId,
    isSuperseded: viewer.role !== "mechanic" && computedValues.isSuperseded,
    formerMechanic: viewer.role === "mechanic" ? null : row.formerMechanic,
    isMechanicUnavailable: !job.hasMechanicAccess,

    createdAt: job.createdAt,
    expiresAt: job.expiresAt,
    matchedAt: job.matchedAt,
    enRouteAt: job.enRouteAt,
    workingAt: job.workingAt,
    doneAt: job.doneAt,
    paidAt: job.paidAt,
    cancelledAt: job.cancelledAt,
  };
}
