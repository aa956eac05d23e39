import {
  useQuery,
  type InfiniteData,
  type UseQueryResult,
} from "@tanstack/react-query";
import { isSameChat, type ChatKey } from "./chat-key";
import { api, getBody } from "./client";
import type { ConversationPage, UnreadCounts } from "./generated";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";

export function useUnreadCounts(): UseQueryResult<UnreadCounts> {
  return useQuery({
    queryKey: queryKeys.unreadCounts,
    queryFn: () => api.getUnreadCounts().then(getBody),
  });
}

export function useUnreadMessageCount(key: ChatKey): number | undefined {
  return useUnreadCounts().data?.unreadChats.find((chat) =>
    isSameChat(chat, key),
  )?.unreadCount;
}

/** Shows a read on every badge before the server has it, which offline can take hours. */
export function storeUnreadMessageCount(
  key: ChatKey,
  unreadCount: number,
): void {
  function updateChat<Chat extends ChatKey>(chat: Chat): Chat {
    return isSameChat(chat, key) ? { ...chat, unreadCount } : chat;
  }

  queryClient.setQueryData<UnreadCounts>(queryKeys.unreadCounts, (counts) => {
    if (!counts) {
      return undefined;
    }

    const unreadChats = counts.unreadChats.map(updateChat);
    const messageCount = unreadChats.reduce(
      (sum, chat) => sum + chat.unreadCount,
      0,
    );
    return { ...counts, unreadChats, messageCount };
  });

  queryClient.setQueriesData<InfiniteData<ConversationPage>>(
    { queryKey: queryKeys.conversations },
    (data) =>
      data && {
        ...data,
        pages: data.pages.map((page) => ({
          ...page,
          items: page.items.map(updateChat),
        })),
      },
  );
}
