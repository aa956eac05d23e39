import type { ServerContext } from "../../context.ts";

/** Each attempt reserves one use of the user's quota, and only a new decline keeps it. */
export async function limitDeclinedCards<
  Attempt extends { isNewDecline: boolean },
>(
  { rateLimiter }: ServerContext,
  userId: string,
  attemptCard: () => Promise<Attempt>,
): Promise<Attempt> {
  let attempt: Attempt | undefined;
  try {
    await rateLimiter.consumeQuota("declinedCardsPerUser", userId);
    attempt = await attemptCard();
    return attempt;
  } finally {
    if (!attempt?.isNewDecline) {
      await rateLimiter.restoreQuota("declinedCardsPerUser", userId);
    }
  }
}
