import {
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from "@tanstack/react-query";
import { api, getBody } from "./client";
import type { Card, CardOnFile } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

export function useCardOnFile(isEnabled = true): UseQueryResult<CardOnFile> {
  return useQuery({
    queryKey: queryKeys.cardOnFile,
    queryFn: () => api.getCardOnFile().then(getBody),
    enabled: isEnabled,
    // Another member can replace the card, and no event says so.
    refetchOnMount: "always",
  });
}

export function useSaveCard(): UseMutationResult<CardOnFile, Error, Card> {
  return useMutation({
    mutationFn: (card) => api.saveCard({ body: { card } }).then(getBody),
    // The variables hold the card's number, which must not outlive the form.
    gcTime: 0,
    onSuccess: (cardOnFile) =>
      void queryClient.setQueryData(queryKeys.cardOnFile, cardOnFile),
  });
}

export function useRemoveCard(): UseMutationResult<unknown, Error, void> {
  return useMutation({
    mutationFn: () => api.removeCard(),
    onSuccess: () =>
      void queryClient.setQueryData<CardOnFile>(queryKeys.cardOnFile, {
        card: null,
        backedJobCount: 0,
      }),
    onError: () => refreshQueries(queryKeys.cardOnFile),
  });
}
