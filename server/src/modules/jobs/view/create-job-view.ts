import { estimateDriveMinutes } from "../../airports/distance.ts";
import type { Actor } from "../../auth/authenticate-user.ts";
import { createLocationView } from "../../locations/location-view.ts";
import { createMechanicSummary } from "../../mechanics/mechanic-summary.ts";
import { createPriceView } from "../../pricing/price-view.ts";
import { getAllowedActions } from "../allowed-actions.ts";
import { getJobRelation } from "../job-access.ts";
import { findPriceTerms, getPriceRates } from "../job-price.ts";
import { getEffectiveStatus } from "../lifecycle.ts";
import type { Job } from "./job-schema.ts";
import type { JobViewRow } from "./select-job-views.ts";

/** The job as `viewer` may see it. Each field is named because spreading a row this wide is slow. */
export function createJobView(row: JobViewRow, viewer: Actor, now: Date): Job {
  const { job, operator, mechanic, profile, derived } = row;
  const relation = getJobRelation(job, viewer);
  const isCandidate = relation === "candidate_mechanic";
  const status = getEffectiveStatus(job, now);
  const hasDeletedParty = Boolean(operator.deletedAt ?? mechanic?.deletedAt);
  const terms = findPriceTerms(job);
  const rates = getPriceRates(job, operator, profile?.level);

  return {
    id: job.id,
    version: job.version,
    status,
    allowedActions: getAllowedActions(
      { status, now, job, hasDeletedParty, ...derived },
      relation,
    ),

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
    accessNote: isCandidate ? null : job.accessNote,
    contactPhone: isCandidate ? null : (job.contactPhone ?? operator.phone),

    operatorId: job.operatorId,
    operatorName: operator.displayName,
    mechanicId: job.mechanicId,
    mechanic: mechanic && createMechanicSummary(mechanic, profile),
    mechanicPhone: mechanic && mechanic.phone,

    alertedMechanicCount:
      job.alertedMechanicCount === null ? 0 : job.alertedMechanicCount,
    isAlertPending: job.alertedMechanicCount === null && status === "posted",
    viewedMechanicCount: derived.viewedMechanicCount,
    quoteCount: viewer.role === "mechanic" ? null : derived.quoteCount,
    ownQuoteId: derived.ownQuoteId,
    acceptedQuoteId: job.acceptedQuoteId,
    etaAt: job.etaAt,
    travelFromBase: profile && {
      distanceNm: derived.baseDistanceNm,
      driveMinutes: estimateDriveMinutes(derived.baseDistanceNm),
    },
    isLocationShared: row.location !== null,
    location:
      row.location &&
      createLocationView(row.location, derived.locationDistanceNm),

    mode: job.mode,
    budgetCents: job.budgetCents,
    repeatDiscount: rates.discountPercent > 0,
    price: terms && createPriceView(terms, rates, viewer.role),
    changeRequestCount: derived.changeRequestCount,
    pendingChangeRequestId: derived.pendingChangeRequestId,
    paymentStatus: derived.paymentStatus,
    reviewStars: derived.reviewStars,

    workSummary: job.workSummary,
    repairOutcome: job.repairOutcome,
    cancelledBy: job.cancelledBy,
    cancelReason: job.cancelReason,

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
