import {
  keepPreviousData,
  skipToken,
  useMutation,
  useQuery,
  type QueryKey,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { formatCents } from "../utils/money";
import { api, getBody } from "./client";
import type {
  OfferQuoteRequest,
  OpenQuote,
  PastQuote,
  PreviewQuoteRequest,
  Price,
  Quote,
  QuoteDefaults,
} from "./generated";
import { getJobKey, refreshJob, updateCachedJob } from "./job-cache";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { useClientId } from "./useClientId";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

function getOwnQuoteKey(jobId: string): QueryKey {
  return getJobKey(jobId, "ownQuote");
}

/** Shows the offered quote, or its absence after a withdrawal, before the refetch ends. */
function storeOwnQuote(jobId: string, quote: Quote | null): void {
  queryClient.setQueryData(getOwnQuoteKey(jobId), quote);
  updateCachedJob(jobId, (job) => ({ ...job, ownQuoteId: quote && quote.id }));
}

/** The mechanic's offered quote on a job, or null. It fails while offline, so that nothing waits for it. */
export function useOwnQuote(jobId: string): UseQueryResult<Quote | null> {
  return useQuery({
    queryKey: getOwnQuoteKey(jobId),
    async queryFn() {
      const { items } = await api
        .listJobQuotes({ path: { id: jobId } })
        .then(getBody);
      return items.find((quote) => quote.status === "offered") ?? null;
    },
    networkMode: "always",
  });
}

/** The last rate and call-out. It fails while offline, so that nothing waits for it. */
export function useQuoteDefaults(): UseQueryResult<QuoteDefaults> {
  return useQuery({
    queryKey: [...queryKeys.mechanic, "quoteDefaults"],
    queryFn: () => api.getQuoteDefaults().then(getBody),
    networkMode: "always",
  });
}

export function useOpenQuotes(): PagedQuery<OpenQuote> {
  return usePagedQuery({
    queryKey: [...queryKeys.mechanic, "openQuotes"],
    fetchPage: (cursor) => api.listOpenQuotes({ query: { cursor } }),
  });
}

export function usePastQuotes(): PagedQuery<PastQuote> {
  return usePagedQuery({
    queryKey: [...queryKeys.mechanic, "pastQuotes"],
    fetchPage: (cursor) => api.listPastQuotes({ query: { cursor } }),
  });
}

/** Has no data while `terms` is null. Keeps the previous price while the next one loads. */
export function useQuotePreview(
  jobId: string,
  terms: PreviewQuoteRequest | null,
): UseQueryResult<Price> {
  return useQuery({
    queryKey: [...queryKeys.pricePreviews, "quote", jobId, terms],
    queryFn:
      terms === null
        ? skipToken
        : ({ signal }) =>
            api
              .previewQuote({ path: { id: jobId }, body: terms, signal })
              .then(getBody),
    placeholderData: terms === null ? undefined : keepPreviousData,
  });
}

function describeEarlierQuote({ price }: Quote): string {
  return `Your first quote, ${formatCents(price.totalCents)}, reached the operator. Send this one to replace it.`;
}

export function useOfferQuote(
  jobId: string,
): UseMutationResult<Quote, Error, Omit<OfferQuoteRequest, "clientId">> {
  const sendWithClientId = useClientId(describeEarlierQuote);

  return useMutation({
    mutationFn: (quote) =>
      sendWithClientId((clientId) =>
        api
          .offerQuote({ path: { id: jobId }, body: { ...quote, clientId } })
          .then(getBody),
      ),
    onSuccess: (quote) => storeOwnQuote(jobId, quote),
    onSettled: () => refreshJob(jobId),
  });
}

/** The mutation takes the quote's id. */
export function useWithdrawQuote(
  jobId: string,
): UseMutationResult<Quote, Error, string> {
  return useMutation({
    mutationFn: (quoteId) =>
      api.withdrawQuote({ path: { id: quoteId } }).then(getBody),
    onSuccess: () => storeOwnQuote(jobId, null),
    onSettled: () => refreshJob(jobId),
  });
}
