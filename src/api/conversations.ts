import type { InfiniteData } from "@tanstack/react-query";
import { isSameChat, type ChatKey } from "./chat-key";
import { api } from "./client";
import type { Conversation, ConversationPage } from "./generated";
import { LIMITS } from "./generated/limits";
import { useHasPermission } from "./permissions";
import { queryClient } from "./query-client";
import { queryKeys } from "./query-keys";
import { flattenPages, usePagedQuery, type PagedQuery } from "./usePagedQuery";

export function useConversations(): PagedQuery<Conversation> {
  return usePagedQuery({
    queryKey: queryKeys.conversations,
    enabled: useHasPermission("chat"),
    fetchPage: (cursor) => api.listConversations({ query: { cursor } }),
  });
}

/** A mechanic receives only their own, also after the job has gone to someone else. */
export function useJobConversations(
  jobId: string,
  { enabled = true } = {},
): PagedQuery<Conversation> {
  return usePagedQuery({
    queryKey: [...queryKeys.conversations, jobId],
    enabled,
    fetchPage: (cursor) =>
      api.listConversations({
        query: { jobId, cursor, limit: LIMITS.maxPageSize },
      }),
  });
}

/** Until the job's conversations have loaded, it returns the copy in the Messages list. */
export function useConversation(
  key: ChatKey,
  options: { enabled: boolean },
): { conversation: Conversation | undefined; isLoading: boolean } {
  const { data, isLoading } = useJobConversations(key.jobId, options);
  const inbox = queryClient.getQueryData<InfiniteData<ConversationPage>>(
    queryKeys.conversations,
  );
  const conversations = data ?? (inbox && flattenPages(inbox));

  return {
    conversation: conversations?.find((other) => isSameChat(other, key)),
    isLoading,
  };
}
