import type { ServerContext } from "../../context.ts";
import { ApiError } from "../../errors.ts";
import { awaitWithTimeout } from "../../utils/timeout.ts";
import type { PaymentProcessor } from "../../vendors/payment-processor.ts";

export const PROCESSOR_TIMEOUT_MS = 15_000;

export function getPaymentProcessor({
  paymentProcessor,
}: ServerContext): PaymentProcessor {
  if (!paymentProcessor) {
    throw new ApiError({
      status: 503,
      code: "payments_unavailable",
      title: "Card payments are not available",
      message: "startServer received no paymentProcessor",
    });
  }

  return paymentProcessor;
}

/** Returns null when the outcome is unknown because `call` rejected or timed out. */
export async function awaitProcessorResult<Result>(
  { logger }: ServerContext,
  operationName: string,
  call: Promise<Result>,
): Promise<Result | null> {
  try {
    return await awaitWithTimeout(call, PROCESSOR_TIMEOUT_MS, operationName);
  } catch (error) {
    logger.warn(
      { error, operationName },
      "payment processor returned no result",
    );
    return null;
  }
}
