import {
  useInfiniteQuery,
  useQuery,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { SECOND_MS } from "../utils/time";
import { api } from "./client";
import type { Conversation, Message, MessagePage } from "./generated";
import {
  fetchMessagePage,
  fetchRecentMessages,
  getMessagesKey,
  resetFetchedSequence,
  type RecentMessages,
} from "./message-cache";
import { queryKeys } from "./query-keys";
import { flattenPages, usePagedQuery, type PagedQuery } from "./usePagedQuery";

/** Socket events can be lost, so an open chat is also polled, as is one whose last request failed. */
const CHAT_POLL_INTERVAL_MS = 30 * SECOND_MS;

export function useConversations(): PagedQuery<Conversation> {
  return usePagedQuery({
    queryKey: queryKeys.conversations,
    fetchPage: (cursor) => api.listConversations({ query: { cursor } }),
  });
}

export interface ChatHistory {
  /** Oldest first. Undefined until the latest page has loaded. */
  messages: Message[] | undefined;
  recentQuery: UseQueryResult<RecentMessages>;
  earlierQuery: PagedQuery<Message>;
  loadEarlierMessages: () => void;
}

export function useRecentMessages(
  jobId: string,
  options: { enabled?: boolean; staleTime?: number; refetchInterval?: number },
): UseQueryResult<RecentMessages> {
  return useQuery({
    refetchInterval: ({ state }) =>
      state.error ? CHAT_POLL_INTERVAL_MS : false,
    ...options,
    queryKey: getMessagesKey(jobId),
    queryFn: () => fetchRecentMessages(jobId),
    // It compares by index, so it would copy every message after one that arrives out of order.
    structuralSharing: false,
  });
}

export function useChatHistory(jobId: string): ChatHistory {
  const recentQuery = useRecentMessages(jobId, {
    staleTime: 0,
    refetchInterval: CHAT_POLL_INTERVAL_MS,
  });
  const recentMessages = recentQuery.data?.messages;
  const earlierCursor = recentQuery.data?.earlierCursor ?? null;

  // Disabled, so that pages load only on request and a reconnect does not fetch them all again.
  const earlierQuery = useInfiniteQuery({
    queryKey: [...getMessagesKey(jobId), earlierCursor],
    queryFn: ({ pageParam }) =>
      fetchMessagePage(jobId, { cursor: pageParam ?? undefined }),
    initialPageParam: earlierCursor,
    getNextPageParam: (page: MessagePage) => page.nextCursor,
    select: flattenPages<Message>,
    enabled: false,
    gcTime: 0,
  });
  const earlierMessages = earlierQuery.data;

  useEffect(() => () => resetFetchedSequence(jobId), [jobId]);

  const messages = useMemo(
    () =>
      recentMessages &&
      [...(earlierMessages ?? [])].reverse().concat(recentMessages),
    [earlierMessages, recentMessages],
  );

  function loadEarlierMessages(): void {
    const hasEarlierPage = earlierMessages
      ? earlierQuery.hasNextPage
      : earlierCursor !== null;
    if (hasEarlierPage) {
      void earlierQuery.fetchNextPage({ cancelRefetch: false });
    }
  }

  return { messages, recentQuery, earlierQuery, loadEarlierMessages };
}
