import { isAxiosError } from "axios";
import { z } from "zod";
import type { Problem } from "./generated";

const problemSchema: z.ZodType<Problem> = z.object({
  status: z.number(),
  code: z.string(),
  title: z.string(),
  errors: z
    .array(z.object({ field: z.string(), message: z.string() }))
    .optional(),
  jobId: z.string().optional(),
});

/** An edited request was not applied, because an earlier one had arrived. `message` tells the user its outcome. */
export class EarlierRequestError extends Error {}

/** The server's explanation. Undefined when there was no response, or it came from a proxy. */
export function getProblem(error: unknown): Problem | undefined {
  return isAxiosError(error)
    ? problemSchema.safeParse(error.response?.data).data
    : undefined;
}

/** True when the request had no effect and the same request would be refused again. */
export function isRefusalProblem({ status }: Problem): boolean {
  return status < 500 && status !== 429;
}

export function isRefusal(error: unknown): boolean {
  const problem = getProblem(error);
  return problem !== undefined && isRefusalProblem(problem);
}

/** True when the request got no response. */
export function isNetworkError(error: unknown): boolean {
  return isAxiosError(error) && !error.response;
}

export function getErrorMessage(error: unknown): string {
  if (error instanceof EarlierRequestError) {
    return error.message;
  }

  if (isNetworkError(error)) {
    return "Cannot reach Rampside. Check your connection and retry.";
  }

  return getProblem(error)?.title ?? "Something went wrong. Try again.";
}
