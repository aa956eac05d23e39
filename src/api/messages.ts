import {
  useInfiniteQuery,
  useQuery,
  type FetchQueryOptions,
  type UseQueryResult,
} from "@tanstack/react-query";
import { useEffect, useMemo } from "react";
import { SECOND_MS } from "../utils/time";
import type { ChatKey } from "./chat-key";
import type { Message, MessagePage } from "./generated";
import {
  fetchMessagePage,
  fetchRecentMessages,
  getMessagesKey,
  resetFetchedSequence,
  type RecentMessages,
} from "./message-cache";
import { queryClient } from "./query-client";
import { flattenPages, type PagedQuery } from "./usePagedQuery";

/** Socket events can be lost, so an open chat is also polled, as is one whose last request failed. */
const CHAT_POLL_INTERVAL_MS = 30 * SECOND_MS;

export interface ChatHistory {
  /** Oldest first. Undefined until the latest page has loaded. */
  messages: Message[] | undefined;
  recentQuery: UseQueryResult<RecentMessages>;
  earlierQuery: PagedQuery<Message>;
  loadEarlierMessages: () => void;
}

function getRecentMessagesOptions(
  chat: ChatKey,
): FetchQueryOptions<RecentMessages> {
  return {
    queryKey: getMessagesKey(chat),
    queryFn: () => fetchRecentMessages(chat),
    // It compares by index, so it would copy every message after one that arrives out of order.
    structuralSharing: false,
  };
}

export function prefetchRecentMessages(chat: ChatKey): void {
  void queryClient.prefetchQuery(getRecentMessagesOptions(chat));
}

export function useRecentMessages(
  chat: ChatKey,
  options: { staleTime?: number; refetchInterval?: number } = {},
): UseQueryResult<RecentMessages> {
  return useQuery({
    refetchInterval: ({ state }) =>
      state.error ? CHAT_POLL_INTERVAL_MS : false,
    ...options,
    ...getRecentMessagesOptions(chat),
  });
}

export function useChatHistory(chat: ChatKey): ChatHistory {
  const recentQuery = useRecentMessages(chat, {
    staleTime: 0,
    refetchInterval: CHAT_POLL_INTERVAL_MS,
  });
  const recentMessages = recentQuery.data?.messages;
  const earlierCursor = recentQuery.data?.earlierCursor ?? null;

  // Disabled, so that pages load only on request and a reconnect does not fetch them all again.
  const earlierQuery = useInfiniteQuery({
    queryKey: [...getMessagesKey(chat), earlierCursor],
    queryFn: ({ pageParam }) =>
      fetchMessagePage(chat, { cursor: pageParam ?? undefined }),
    initialPageParam: earlierCursor,
    getNextPageParam: (page: MessagePage) => page.nextCursor,
    select: flattenPages<Message>,
    enabled: false,
    gcTime: 0,
  });
  const earlierMessages = earlierQuery.data;

  const { jobId, mechanicId } = chat;
  useEffect(
    () => () => resetFetchedSequence({ jobId, mechanicId }),
    [jobId, mechanicId],
  );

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
