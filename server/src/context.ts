import type pg from "pg";
import type { Logger } from "pino";
import type { ServerConfig } from "./config.ts";
import type { Database } from "./db/database.ts";
import type { Mailer } from "./mail/mailer.ts";
import type { PushSender } from "./vendors/push-sender.ts";
import type { PaymentProcessor } from "./vendors/payment-processor.ts";
import type { RateLimiter } from "./rate-limit/rate-limiter.ts";
import type { Emitter } from "./realtime/emitter.ts";

export interface Clock {
  now(): Date;
}

/** The resources of one server process. Every command takes it as its first parameter. */
export interface ServerContext {
  config: ServerConfig;
  clock: Clock;
  logger: Logger;
  pool: pg.Pool;
  db: Database;
  emitter: Emitter;
  mailer: Mailer;
  rateLimiter: RateLimiter;
  pushSender?: PushSender;
  paymentProcessor?: PaymentProcessor;
}
