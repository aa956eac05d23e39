import { z } from "zod";

export interface RateLimit {
  maxCount: number;
  windowSeconds: number;
}

export const DEFAULT_RATE_LIMITS = {
  codesPerKnownDevice: { maxCount: 5, windowSeconds: 3_600 },
  guessesPerKnownDevice: { maxCount: 50, windowSeconds: 86_400 },
  // An IP address gets a quarter of an email address's quota, so it cannot spend it even across two windows.
  codesPerEmailAndIpAddress: { maxCount: 5, windowSeconds: 3_600 },
  codesPerEmail: { maxCount: 20, windowSeconds: 3_600 },
  guessesPerEmailAndIpAddress: { maxCount: 25, windowSeconds: 86_400 },
  guessesPerEmail: { maxCount: 100, windowSeconds: 86_400 },
  codesPerIpAddress: { maxCount: 60, windowSeconds: 3_600 },
  invitationsPerAccount: { maxCount: 20, windowSeconds: 86_400 },
  jobPostsPerUser: { maxCount: 30, windowSeconds: 3_600 },
  budgetRaisesPerUser: { maxCount: 30, windowSeconds: 3_600 },
  declinedCardsPerUser: { maxCount: 10, windowSeconds: 3_600 },
  messagesPerUser: { maxCount: 120, windowSeconds: 60 },
  packetsPerSocket: { maxCount: 500, windowSeconds: 10 },
  photosPerUser: { maxCount: 200, windowSeconds: 86_400 },
  statementCsvsPerUser: { maxCount: 60, windowSeconds: 3_600 },
  summaryPdfsPerUser: { maxCount: 60, windowSeconds: 3_600 },
} satisfies Record<string, RateLimit>;

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS;

export const DATABASE_TIMEOUT_MS = 20_000;
export const DATABASE_POOL_SIZE = 14;

export interface ServerConfig {
  databaseUrl: string;
  /** The longest that a statement can run, or a connection stay silent. */
  databaseTimeoutMs: number;
  /** Each lane of the worker holds one of these connections. The socket adapter has a pool of its own. */
  databasePoolSize: number;
  host: string;
  port: number;
  smtpUrl: string;
  mailFrom: string;
  /** The base of links in emails, with no trailing slash. Without it, emails have no link. */
  publicUrl?: string;
  /** Shown on the account deletion page. */
  supportEmail?: string;
  photoDirectory: string;
  /** Undefined trusts the proxies on a loopback address, and no others. */
  trustProxyHops?: number;
  logLevel: string;
  rateLimits: Record<RateLimitName, RateLimit>;
  /** Production runs "all_tasks". Tests leave out periodic tasks, and benchmarks can pause the worker. */
  workerMode: "all_tasks" | "queued_tasks_only" | "paused";
}

const PUBLIC_URL_ERROR =
  "must be an http:// or https:// URL with no password, query or fragment";

const publicUrlSchema = z
  .url({ protocol: /^https?$/, error: PUBLIC_URL_ERROR, abort: true })
  .regex(/^[^@?#]+$/, PUBLIC_URL_ERROR)
  .transform((url) => new URL(url).href.replace(/\/+$/, ""));

const environmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: "must be a postgres:// URL",
  }),
  HOST: z.string().min(1).default("127.0.0.1"),
  PORT: z.coerce.number().int().min(0).max(65_535).default(4000),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: "must be an smtp:// or smtps:// URL",
  }),
  MAIL_FROM: z
    .string("must be a sender address")
    .includes("@", "must be a sender address"),
  PUBLIC_URL: publicUrlSchema.optional(),
  SUPPORT_EMAIL: z.email("must be an email address").optional(),
  PHOTO_DIRECTORY: z
    .string("must be a directory path")
    .min(1, "must be a directory path"),
  TRUST_PROXY_HOPS: z.coerce.number().int().min(0).optional(),
  LOG_LEVEL: z
    .enum(["fatal", "error", "warn", "info", "debug", "trace", "silent"])
    .default("info"),
});

export class ConfigError extends Error {}

function parseEnvironment<Settings>(
  schema: z.ZodType<Settings>,
  environment: NodeJS.ProcessEnv,
): Settings {
  // An empty variable counts as unset. Coercion would turn PORT="" into 0, a random port.
  const entries = Object.entries(environment).filter(
    ([, value]) => value !== "",
  );

  const result = schema.safeParse(Object.fromEntries(entries));
  if (!result.success) {
    const lines = result.error.issues.map(
      (issue) => `  ${issue.path.join(".")}: ${issue.message}`,
    );
    throw new ConfigError(["Invalid settings:", ...lines].join("\n"));
  }

  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(
    environmentSchema.pick({ DATABASE_URL: true }),
    environment,
  ).DATABASE_URL;
}

export function readServerConfig(environment: NodeJS.ProcessEnv): ServerConfig {
  const settings = parseEnvironment(environmentSchema, environment);

  return {
    databaseUrl: settings.DATABASE_URL,
    databaseTimeoutMs: DATABASE_TIMEOUT_MS,
    databasePoolSize: DATABASE_POOL_SIZE,
    host: settings.HOST,
    port: settings.PORT,
    smtpUrl: settings.SMTP_URL,
    mailFrom: settings.MAIL_FROM,
    publicUrl: settings.PUBLIC_URL,
    supportEmail: settings.SUPPORT_EMAIL,
    photoDirectory: settings.PHOTO_DIRECTORY,
    trustProxyHops: settings.TRUST_PROXY_HOPS,
    logLevel: settings.LOG_LEVEL,
    rateLimits: DEFAULT_RATE_LIMITS,
    workerMode: "all_tasks",
  };
}
