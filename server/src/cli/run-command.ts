import { ConfigError } from "../config.ts";
import { ApiError } from "../errors.ts";
import { serializeError } from "../logger.ts";

function describeError(error: unknown): string | object {
  if (error instanceof ConfigError) {
    return error.message;
  }

  return error instanceof ApiError ? error.title : serializeError(error);
}

/** Runs a command-line entry point. On failure it prints the cause and exits with status 1. */
export async function runCommand(command: () => Promise<void>): Promise<void> {
  try {
    await command();
  } catch (error) {
    console.error(describeError(error));
    process.exit(1);
  }
}
