import type { Logger } from "pino";
import { z } from "zod";
import { ApiError, createValidationError } from "../errors.ts";

/** An array of invalid items could otherwise make a response many times larger than its request. */
const MAX_FIELD_ERROR_COUNT = 50;

/** RFC 9457 problem details. */
export const problemSchema = z
  .object({
    status: z.int(),
    code: z.string(),
    title: z.string(),
    errors: z
      .array(z.object({ field: z.string(), message: z.string() }))
      .optional(),
    jobId: z
      .string()
      .optional()
      .describe(
        "With payment_overdue or payment_pending, the job whose bill comes first",
      ),
  })
  .meta({ id: "Problem" });

export type Problem = z.output<typeof problemSchema>;

/** Express and its body parser throw errors that carry one of these statuses. */
const PARSER_PROBLEMS: Problem[] = [
  {
    status: 400,
    code: "malformed_request",
    title: "The request could not be read",
  },
  { status: 413, code: "request_too_large", title: "The request is too large" },
  {
    status: 415,
    code: "unsupported_encoding",
    title: "The request's encoding is not supported",
  },
];

/** Logs `error` and returns what the client may know about it. */
export function reportError(error: unknown, logger: Logger): Problem {
  if (error instanceof ApiError) {
    logger.debug({ code: error.code }, error.message);
    return {
      status: error.status,
      code: error.code,
      title: error.title,
      errors: error.errors,
      jobId: error.jobId,
    };
  }

  const status =
    error instanceof Error && "status" in error ? error.status : undefined;
  const parserProblem = PARSER_PROBLEMS.find(
    (problem) => problem.status === status,
  );
  if (parserProblem) {
    return parserProblem;
  }

  logger.error({ error }, "unexpected error");
  return {
    status: 500,
    code: "internal_error",
    title: "Something went wrong on our side. Try again.",
  };
}

/** Parses client input, or throws a 400 `ApiError` that names each invalid field. */
export function parseInput<Output>(
  schema: z.ZodType<Output>,
  input: unknown,
  { fieldPathStart = 0 }: { fieldPathStart?: number } = {},
): Output {
  const result = schema.safeParse(input);
  if (!result.success) {
    throw createValidationError(
      result.error.issues.slice(0, MAX_FIELD_ERROR_COUNT).map((issue) => ({
        field: issue.path.slice(fieldPathStart).join("."),
        message: issue.message,
      })),
    );
  }

  return result.data;
}
