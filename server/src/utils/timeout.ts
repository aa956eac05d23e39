export class TimeoutError extends Error {}

/** Rejects with a `TimeoutError` when `promise` has not settled within `timeoutMs`. The underlying call is not cancelled. */
export async function awaitWithTimeout<Result>(
  promise: Promise<Result>,
  timeoutMs: number,
  operationName: string,
): Promise<Result> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () =>
        reject(
          new TimeoutError(`${operationName} timed out after ${timeoutMs} ms`),
        ),
      timeoutMs,
    );
  });

  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
