import { and, lte } from "drizzle-orm";
import { calculateDistanceNm } from "../../db/geography.ts";
import { LIMITS } from "../../limits.ts";
import { basePosition } from "../mechanics/eligibility.ts";
import { isQualifiedForJob, jobPosition } from "./job-conditions.ts";

export const candidateDistanceNm = calculateDistanceNm(
  basePosition,
  jobPosition,
);

/** The mechanics whom a dispatcher may invite, as a condition on a query that joins `jobs` and `mechanicProfiles`. */
export const isCandidateForJob = and(
  isQualifiedForJob,
  lte(candidateDistanceNm, LIMITS.candidateRadiusNm),
);
