import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { playSuccessHaptic } from "../utils/haptics";
import { api, getBody } from "./client";
import type { Job, PayJobRequest, Payment } from "./generated";
import { refreshJob, storeJob, updateCachedJob } from "./job-cache";
import { refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";
import { useClientId } from "./useClientId";

export type PayJobMutation = UseMutationResult<
  Payment,
  Error,
  Omit<PayJobRequest, "clientId">
>;

function describeEarlierPayment({ status, cardLast4 }: Payment): string {
  const outcome =
    status === "pending" ? "is still being confirmed" : "went through";
  return `Your first payment, on the card ending in ${cardLast4}, ${outcome}. Nothing was charged a second time.`;
}

/** Resolves to a pending payment when the processor did not answer. */
export function usePayJob(jobId: string): PayJobMutation {
  const sendWithClientId = useClientId(describeEarlierPayment);

  return useMutation({
    mutationFn: (request) =>
      sendWithClientId((clientId) =>
        api
          .payJob({ path: { id: jobId }, body: { ...request, clientId } })
          .then(getBody),
      ),
    onSuccess({ status }) {
      updateCachedJob(jobId, (job) => ({ ...job, paymentStatus: status }));

      if (status === "captured") {
        // The first paid job adds the repeat discount to every other price.
        refreshQueries(queryKeys.all);
        void playSuccessHaptic();
      } else {
        refreshJob(jobId);
      }
    },
    onError: () => refreshJob(jobId),
  });
}

function storeConfirmationResult(job: Job): void {
  storeJob(job);
  if (job.status === "paid") {
    refreshQueries(queryKeys.all);
  }
}

export function useCheckChargeConfirmation(
  jobId: string,
): UseMutationResult<Job, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.checkChargeConfirmation({ path: { id: jobId } }).then(getBody),
    onSuccess: storeConfirmationResult,
  });
}

export function useCancelChargeConfirmation(
  jobId: string,
): UseMutationResult<Job, Error, void> {
  return useMutation({
    mutationFn: () =>
      api.cancelChargeConfirmation({ path: { id: jobId } }).then(getBody),
    onSuccess: storeConfirmationResult,
  });
}

/** Takes the total on screen, in cents. */
export function useConfirmDirectPayment(
  jobId: string,
): UseMutationResult<Payment, Error, number> {
  const sendWithClientId = useClientId<Payment>(
    () => "This payment was already confirmed.",
  );

  return useMutation({
    mutationFn: (expectedTotalCents) =>
      sendWithClientId((clientId) =>
        api
          .confirmDirectPayment({
            path: { id: jobId },
            body: { clientId, expectedTotalCents },
          })
          .then(getBody),
      ),
    onSuccess: () => void playSuccessHaptic(),
    onSettled: () => refreshJob(jobId),
  });
}
