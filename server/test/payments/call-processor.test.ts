import { expect, it, onTestFinished, vi } from "vitest";
import { createLogger } from "../../src/logger.ts";
import {
  awaitProcessorResult,
  PROCESSOR_TIMEOUT_MS,
} from "../../src/services/payments/call-processor.ts";

it("treats a processor call that exceeds the timeout as unknown", async () => {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
  const unansweredCall = new Promise(() => {});

  const result = awaitProcessorResult(
    { logger: createLogger("silent") },
    "charge",
    unansweredCall,
  );
  vi.advanceTimersByTime(PROCESSOR_TIMEOUT_MS);

  expect(await result).toBeNull();
});
