import type pg from "pg";
import { RateLimiterPostgres } from "rate-limiter-flexible";
import type { RateLimit, RateLimitName } from "../config.ts";
import { ApiError } from "../errors.ts";
import { hashText } from "../utils/hash.ts";
import { formatDuration, MINUTE_MS, SECOND_MS } from "../utils/time.ts";

/** Counters are stored in PostgreSQL, so a limit holds across processes. */
export interface RateLimiter {
  /**
   * Counts one use, and throws a 429 `ApiError` when the count exceeds the limit. With a transaction's
   * `client`, a rollback reverses the count.
   */
  consumeQuota(
    name: RateLimitName,
    subject: string,
    client?: pg.PoolClient,
  ): Promise<void>;
  /** Reverses one `consumeQuota` call. */
  restoreQuota(name: RateLimitName, subject: string): Promise<void>;
}

/** `subject` is hashed so that the table holds no email address or IP address. */
export function createRateLimitKey(name: string, subject: string): string {
  return `${name}:${hashText(subject)}`;
}

function createRateLimitError(retryAfterMs: number): ApiError {
  const delay = formatDuration(Math.max(retryAfterMs, MINUTE_MS));

  return new ApiError({
    status: 429,
    code: "rate_limited",
    title: `Too many attempts. Try again in ${delay}.`,
    retryAfterSeconds: Math.max(1, Math.ceil(retryAfterMs / SECOND_MS)),
  });
}

// Each call supplies its own window and compares the count itself, so one store serves all limits.
const STORE_OPTIONS = {
  tableName: "rate_limits",
  tableCreated: true,
  keyPrefix: "",
  points: Number.MAX_SAFE_INTEGER,
  duration: 1,
};

function createClientStore(client: pg.PoolClient): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: client,
    storeType: "client",
    clearExpiredByTimeout: false,
    ...STORE_OPTIONS,
  });
}

export function createRateLimiter(
  pool: pg.Pool,
  limits: Record<RateLimitName, RateLimit>,
): RateLimiter {
  const poolStore = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    ...STORE_OPTIONS,
  });

  return {
    async consumeQuota(name, subject, client) {
      const { maxCount, windowSeconds } = limits[name];
      const store = client ? createClientStore(client) : poolStore;
      const usage = await store.consume(createRateLimitKey(name, subject), 1, {
        customDuration: windowSeconds,
      });

      if (usage.consumedPoints > maxCount) {
        throw createRateLimitError(usage.msBeforeNext);
      }
    },

    async restoreQuota(name, subject) {
      await poolStore.reward(createRateLimitKey(name, subject), 1, {
        customDuration: limits[name].windowSeconds,
      });
    },
  };
}
