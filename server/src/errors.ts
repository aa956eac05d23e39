export interface FieldError {
  field: string;
  message: string;
}

interface ApiErrorOptions {
  status: number;
  /** Stable identifier that clients branch on. */
  code: string;
  /** Shown to the user. */
  title: string;
  /** Technical description for the log. It is never sent to the client. */
  message?: string;
  errors?: FieldError[];
  retryAfterSeconds?: number;
  /** The job that the user must deal with first. */
  jobId?: string;
}

/** An expected refusal. HTTP routes and socket events send it as problem JSON. */
export class ApiError extends Error {
  readonly status: number;
  readonly code: string;
  readonly title: string;
  readonly errors?: FieldError[];
  readonly retryAfterSeconds?: number;
  readonly jobId?: string;

  constructor(options: ApiErrorOptions) {
    super(options.message ?? options.code);
    this.status = options.status;
    this.code = options.code;
    this.title = options.title;
    this.errors = options.errors;
    this.retryAfterSeconds = options.retryAfterSeconds;
    this.jobId = options.jobId;
  }
}

export function createValidationError(errors: FieldError[]): ApiError {
  const title = errors[0]?.message ?? "Check what you entered";
  return new ApiError({ status: 400, code: "invalid_input", title, errors });
}

export function createFieldError(field: string, message: string): ApiError {
  return createValidationError([{ field, message }]);
}

/** Also used for a resource that exists but is not visible to the caller. */
export function createNotFoundError(resourceName: string): ApiError {
  return new ApiError({
    status: 404,
    code: "not_found",
    title: `${resourceName} not found`,
  });
}

export function createConflictError(
  code: string,
  title: string,
  message?: string,
): ApiError {
  return new ApiError({ status: 409, code, title, message });
}
