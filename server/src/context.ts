import type pg from "pg";
import type { Logger } from "pino";
import type { Authenticator } from "./actor.ts";
import type { Clock } from "./clock.ts";
import type { ServerConfig } from "./config.ts";
import type { Database } from "./db/database.ts";
import type { Emitter } from "./emitter.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { PushSender } from "./vendors/push-sender.ts";
import type { PaymentProcessor } from "./vendors/payment-processor.ts";
import type { RateLimiter } from "./rate-limit/rate-limiter.ts";

/** The resources of one server process. Every command takes it as its first parameter. */
export interface ServerContext {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  authenticator: Authenticator;
  emitter: Emitter;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  pushSender?: PushSender;
  paymentProcessor?: PaymentProcessor;
}
