import { readServerConfig, type ServerConfig } from "../src/config.ts";
import { RELAXED_RATE_LIMITS } from "./rate-limits.ts";

/** The production settings with defaults for development, and relaxed rate limits. */
export function createDevConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const defaults = {
    MAIL_FROM: "Rampside <no-reply@rampside.example>",
    LOG_LEVEL: "warn",
  };

  return {
    ...readServerConfig({ ...defaults, ...environment }),
    rateLimits: RELAXED_RATE_LIMITS,
  };
}
