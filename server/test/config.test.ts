import { describe, expect, it } from "vitest";
import {
  DEFAULT_RATE_LIMITS,
  readDatabaseUrl,
  readServerConfig,
} from "../src/config.ts";

const REQUIRED_SETTINGS = {
  DATABASE_URL: "postgres://rampside:secret@db.example.com:5432/rampside",
  SMTP_URL: "smtps://mail.example.com",
  MAIL_FROM: "Rampside <no-reply@example.com>",
  PHOTO_DIRECTORY: "/var/lib/rampside/photos",
};

describe("readServerConfig", () => {
  it("defaults to loopback, no trusted proxy and the production rate limits", () => {
    expect(readServerConfig(REQUIRED_SETTINGS)).toMatchObject({
      host: "127.0.0.1",
      port: 4000,
      trustProxyHops: undefined,
      rateLimits: DEFAULT_RATE_LIMITS,
    });
  });

  it("reads the optional settings", () => {
    const config = readServerConfig({
      ...REQUIRED_SETTINGS,
      HOST: "0.0.0.0",
      PORT: "8080",
      TRUST_PROXY_HOPS: "1",
      LOG_LEVEL: "warn",
    });

    expect(config).toMatchObject({
      host: "0.0.0.0",
      port: 8080,
      trustProxyHops: 1,
      logLevel: "warn",
    });
  });

  it.each(["HOST", "PORT", "TRUST_PROXY_HOPS", "LOG_LEVEL"])(
    "uses the default for an empty %s",
    (name) => {
      expect(readServerConfig({ ...REQUIRED_SETTINGS, [name]: "" })).toEqual(
        readServerConfig(REQUIRED_SETTINGS),
      );
    },
  );

  it.each([
    ["https://api.example.com", "https://api.example.com"],
    ["https://api.example.com/", "https://api.example.com"],
    ["https://example.com/rampside/", "https://example.com/rampside"],
  ])("reads PUBLIC_URL=%s as %s", (PUBLIC_URL, expectedUrl) => {
    const config = readServerConfig({ ...REQUIRED_SETTINGS, PUBLIC_URL });

    expect(config.publicUrl).toBe(expectedUrl);
  });

  it("names every missing setting in one error", () => {
    expect(() => readServerConfig({})).toThrow(
      /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*PHOTO_DIRECTORY/s,
    );
  });

  it.each([
    ["DATABASE_URL", "mysql://db.example.com/rampside"],
    ["SMTP_URL", "mail.example.com:587"],
    ["MAIL_FROM", "Rampside"],
    ["PUBLIC_URL", "api.example.com"],
    ["PUBLIC_URL", "https://api.example.com/?source=email"],
    ["SUPPORT_EMAIL", "support"],
    ["PHOTO_DIRECTORY", ""],
    ["PORT", "http"],
    ["PORT", "65536"],
    ["TRUST_PROXY_HOPS", "true"],
    ["LOG_LEVEL", "verbose"],
  ])("rejects %s=%s", (name, value) => {
    expect(() =>
      readServerConfig({ ...REQUIRED_SETTINGS, [name]: value }),
    ).toThrow(`${name}: `);
  });
});

describe("readDatabaseUrl", () => {
  it("requires no other setting", () => {
    const { DATABASE_URL } = REQUIRED_SETTINGS;

    expect(readDatabaseUrl({ DATABASE_URL })).toBe(DATABASE_URL);
  });

  it("does not quote an invalid URL, which can contain a password", () => {
    expect(() =>
      readDatabaseUrl({
        DATABASE_URL: "mysql://rampside:secret@db.example.com",
      }),
    ).toThrow(
      /^Invalid settings:\s+DATABASE_URL: must be a postgres:\/\/ URL$/,
    );
  });
});
