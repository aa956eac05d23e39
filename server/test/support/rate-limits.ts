import { config, context, useProductionRateLimits } from "./test-server.ts";

/** Exhausts the production quota of `subject`, so that its next use is refused. */
export async function exhaustQuota(limitName, subject) {
  useProductionRateLimits();

  await Promise.all(
    Array.from({ length: config.rateLimits[limitName].maxCount }, () =>
      context.rateLimiter.consumeQuota(limitName, subject),
    ),
  );
}
