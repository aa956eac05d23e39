import { randomUUID } from "node:crypto";
import pg from "pg";
import { ConfigError } from "../src/config.ts";

const DEFAULT_DATABASE_URL =
  "postgres://postgres:postgres@localhost:5432/rampside_dev";
const CONNECTION_TIMEOUT_MS = 10_000;

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export function replaceDatabaseName(
  databaseUrl: string,
  databaseName: string,
): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs `statement` in the maintenance database of the server at `databaseUrl`. */
async function runAdminStatement(
  databaseUrl: string,
  statement: string,
  values?: string[],
): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(databaseUrl, "postgres"),
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });

  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || error.code}). ` +
        "Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/rampside_dev for a user who may create databases.",
    );
  });

  try {
    return await client.query(statement, values);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(
  databaseUrl: string,
): Promise<void> {
  const { rowCount } = await runAdminStatement(
    databaseUrl,
    "select from pg_database where datname = $1",
    [getDatabaseName(databaseUrl)],
  );

  if (rowCount === 0) {
    await runAdminStatement(
      databaseUrl,
      `create database ${quoteDatabaseName(databaseUrl)} template template0 encoding 'UTF8'`,
    );
  }
}

/** Creates a uniquely named database on the dev server, as a copy of `templateUrl` if given. Returns its URL. */
export async function createTemporaryDatabase(
  templateUrl?: string,
): Promise<string> {
  const databaseUrl = replaceDatabaseName(
    DEV_DATABASE_URL,
    `rampside_temp_${randomUUID().replaceAll("-", "")}`,
  );
  const templateName = templateUrl
    ? quoteDatabaseName(templateUrl)
    : "template0";

  await runAdminStatement(
    databaseUrl,
    `create database ${quoteDatabaseName(databaseUrl)} template ${templateName} encoding 'UTF8'`,
  );
  return databaseUrl;
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runAdminStatement(
    databaseUrl,
    `drop database ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
