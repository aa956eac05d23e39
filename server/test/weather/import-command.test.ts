import { execFile } from "node:child_process";
import { randomUUID } from "node:crypto";
import { rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { promisify } from "node:util";
import { gzipSync } from "node:zlib";
import { beforeEach, describe, expect, it, onTestFinished } from "vitest";
import { weatherObservations } from "../../src/db/schema/weather.ts";
import { config, context } from "../support/test-server.ts";

async function writeTemporaryFile(content) {
  const filePath = join(tmpdir(), `weather-${randomUUID()}`);
  await writeFile(filePath, content);
  onTestFinished(() => rm(filePath));

  return filePath;
}

beforeEach(async () => {
  await context.db.delete(weatherObservations);
});

describe("weather:import", () => {
  function runImportCommand(...commandArguments) {
    return promisify(execFile)(
      process.execPath,
      ["--import", "tsx", "src/cli/import-weather.ts", ...commandArguments],
      {
        env: { ...process.env, DATABASE_URL: config.databaseUrl },
      },
    );
  }

  it("imports every report in the fixture", async () => {
    const { stdout } = await runImportCommand("test/fixtures/metars.txt");

    expect(stdout).toBe(
      "Reports: 25 imported, 0 from unknown stations, 0 invalid.\n",
    );
    expect(await context.db.$count(weatherObservations)).toBe(25);
  });

  it("reads a gzipped UTF-16 file", async () => {
    const filePath = await writeTemporaryFile(
      gzipSync(Buffer.from("\uFEFFKDEN 201453Z 14005KT\r\n", "utf16le")),
    );

    const { stdout } = await runImportCommand(filePath);

    expect(stdout).toContain("1 imported");
  });

  it("names a garbled report in a bulletin without failing", async () => {
    const filePath = await writeTemporaryFile(
      "SAUS70 KWBC 201500\nKAPA 209953Z 14005KT=\nKDEN 201453Z 14005KT=",
    );

    const { stderr } = await runImportCommand(filePath);

    expect(stderr).toContain("line 2: 209953Z is not a valid day");
  });

  it.each([
    [[], "Usage: npm run weather:import -- FILE"],
    [["missing.txt"], "Cannot read missing.txt"],
    [["test/fixtures/registrations.json"], "line 1: expected a METAR"],
  ])(
    "exits with status 1 for the arguments %j",
    async (commandArguments, expectedMessage) => {
      await expect(runImportCommand(...commandArguments)).rejects.toMatchObject(
        {
          code: 1,
          stderr: expect.stringContaining(expectedMessage),
        },
      );
    },
  );
});
