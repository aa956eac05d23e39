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

/** The job as `viewer` may see it. `jobSchema` removes the remaining columns from the response. */
export function createJobView(row: JobViewRow, viewer: Actor, now: Date): Job {
  const { job, operator, mechanic, profile, baseDistanceNm } = row;
  const relation = getJobRelation(job, viewer);
  const isCandidate = relation === "candidate_mechanic";
  const status = getEffectiveStatus(job, now);
  const terms = findPriceTerms(job);
  const rates = getPriceRates(job, operator, profile?.level);

  return {
    ...job,
    status,
    allowedActions: getAllowedActions({ ...row, status, now }, relation),
    airport: row.airport,
    accessNote: isCandidate ? null : job.accessNote,
    contactPhone: isCandidate ? null : (job.contactPhone ?? operator.phone),

    operatorName: operator.displayName,
    mechanic: mechanic && createMechanicSummary(mechanic, profile),
    mechanicPhone: mechanic && mechanic.phone,

    alertedMechanicCount:
      job.alertedMechanicCount === null ? 0 : job.alertedMechanicCount,
    isAlertPending: job.alertedMechanicCount === null && status === "posted",
    viewedMechanicCount: row.viewedMechanicCount,
    quoteCount: viewer.role === "mechanic" ? null : row.quoteCount,
    ownQuoteId: row.ownQuoteId,
    travelFromBase: profile && {
      distanceNm: baseDistanceNm,
      driveMinutes: estimateDriveMinutes(baseDistanceNm),
    },
    isLocationShared: row.location !== null,
    location:
      row.location && createLocationView(row.location, row.locationDistanceNm),

    repeatDiscount: rates.discountPercent > 0,
    price: terms && createPriceView(terms, rates, viewer.role),
    changeRequestCount: row.changeRequestCount,
    pendingChangeRequestId: row.pendingChangeRequestId,
    paymentStatus: row.paymentStatus,
    reviewStars: row.reviewStars,
  };
}
