import type { ServerContext } from "../../context.ts";
import { ApiError } from "../../errors.ts";
import { awaitWithTimeout } from "../../utils/timeout.ts";
import type { PaymentProcessor } from "../../vendors/payment-processor.ts";

export const PROCESSOR_TIMEOUT_MS = 15_000;

/** With no processor, operators pay their mechanics directly. */
export function isPaymentDirect({
  paymentProcessor,
}: Pick<ServerContext, "paymentProcessor">): boolean {
  return paymentProcessor === undefined;
}

export function assertHasPaymentProcessor(
  context: ServerContext,
): asserts context is ServerContext & { paymentProcessor: PaymentProcessor } {
  if (isPaymentDirect(context)) {
    throw new ApiError({
      status: 503,
      code: "payments_unavailable",
      title: "Card payments are not available",
      message: "startServer received no paymentProcessor",
    });
  }
}

export function getPaymentProcessor(context: ServerContext): PaymentProcessor {
  assertHasPaymentProcessor(context);
  return context.paymentProcessor;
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

/** For a call that moves no money, which the user can simply repeat. */
export function createNoAnswerError(): ApiError {
  return new ApiError({
    status: 503,
    code: "payments_unavailable",
    title: "The payment processor did not answer. Try again.",
  });
}
