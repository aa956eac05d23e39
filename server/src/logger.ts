import { DrizzleQueryError } from "drizzle-orm";
import pg from "pg";
import { pino, type DestinationStream, type Logger } from "pino";

function getStackFrames(error: Error): string | undefined {
  return error.stack?.split(error.message).at(-1);
}

/** Query errors quote bound parameters in `message`, `detail` and `stack`, so those fields are omitted. */
export function serializeError(error: unknown): object {
  if (error instanceof DrizzleQueryError) {
    return {
      type: "QueryError",
      query: error.query,
      stack: getStackFrames(error),
      cause: serializeError(error.cause),
    };
  }

  if (error instanceof pg.DatabaseError) {
    const { code, table, column, constraint, routine } = error;
    return { type: "DatabaseError", code, table, column, constraint, routine };
  }

  // Nodemailer appends the SMTP reply to `message`, and a reply can quote the recipient or the subject.
  if (error instanceof Error && "responseCode" in error && "code" in error) {
    const { code, responseCode } = error;
    return { type: "SmtpError", code, responseCode };
  }

  if (error instanceof Error) {
    const cause =
      error.cause === undefined ? undefined : serializeError(error.cause);
    return {
      type: error.name,
      message: error.message,
      stack: error.stack,
      cause,
    };
  }

  return { type: typeof error };
}

export function createLogger(
  level: string,
  destination?: DestinationStream,
): Logger {
  return pino({ level, serializers: { error: serializeError } }, destination);
}
