/** Checks the output of "npm run export": no development code, and a size within the limit. */
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";
import { z } from "zod";

const EXPORT_DIRECTORY = "dist";
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_SIZE_MEGABYTES = 11;
const ENTRY_SOURCE = "/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^(\/server)?\/(dev|test|e2e)\//;

const platformFilesSchema = z.object({
  bundle: z.string(),
  assets: z.array(z.object({ path: z.string() })),
});
const metadataSchema = z.object({
  fileMetadata: z.object({
    ios: platformFilesSchema,
    android: platformFilesSchema,
  }),
});
const sourceMapSchema = z.object({ sources: z.array(z.string()) });

type PlatformFiles = z.output<typeof platformFilesSchema>;

function readExportedJson(path: string): unknown {
  return JSON.parse(readFileSync(join(EXPORT_DIRECTORY, path), "utf8"));
}

function measureMegabytes({ bundle, assets }: PlatformFiles): number {
  const paths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  const byteCount = [...paths].reduce(
    (total, path) => total + statSync(join(EXPORT_DIRECTORY, path)).size,
    0,
  );

  return byteCount / BYTES_PER_MEGABYTE;
}

function findDevelopmentSources({ bundle }: PlatformFiles): string[] {
  const { sources } = sourceMapSchema.parse(readExportedJson(`${bundle}.map`));

  // With another path format the pattern would match nothing, and the check would pass.
  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(`${bundle}.map does not list ${ENTRY_SOURCE}`);
  }

  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}

function reportFailure(message: string): void {
  console.error(message);
  process.exitCode = 1;
}

const { fileMetadata } = metadataSchema.parse(
  readExportedJson("metadata.json"),
);

for (const [platform, files] of Object.entries(fileMetadata)) {
  const sizeMegabytes = measureMegabytes(files);
  console.log(`${platform}: ${sizeMegabytes.toFixed(2)} MB`);

  if (sizeMegabytes > MAX_SIZE_MEGABYTES) {
    reportFailure(`the ${platform} export exceeds ${MAX_SIZE_MEGABYTES} MB`);
  }

  for (const source of findDevelopmentSources(files)) {
    reportFailure(`the ${platform} bundle contains ${source}`);
  }
}
