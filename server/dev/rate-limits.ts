import type { RateLimit, RateLimitName } from "../src/config.ts";

const RELAXED_LIMIT: RateLimit = { maxCount: 10_000_000, windowSeconds: 60 };

export const RELAXED_RATE_LIMITS: Record<RateLimitName, RateLimit> = {
  codesPerKnownDevice: RELAXED_LIMIT,
  guessesPerKnownDevice: RELAXED_LIMIT,
  codesPerEmailAndIpAddress: RELAXED_LIMIT,
  codesPerEmail: RELAXED_LIMIT,
  guessesPerEmailAndIpAddress: RELAXED_LIMIT,
  guessesPerEmail: RELAXED_LIMIT,
  codesPerIpAddress: RELAXED_LIMIT,
  invitationsPerAccount: RELAXED_LIMIT,
  jobPostsPerUser: RELAXED_LIMIT,
  budgetRaisesPerUser: RELAXED_LIMIT,
  declinedCardsPerUser: RELAXED_LIMIT,
  messagesPerUser: RELAXED_LIMIT,
  packetsPerSocket: RELAXED_LIMIT,
  photosPerUser: RELAXED_LIMIT,
  statementCsvsPerUser: RELAXED_LIMIT,
  summaryPdfsPerUser: RELAXED_LIMIT,
};
