import type { QueryKey } from "@tanstack/react-query";
import type { ChatKey } from "./chat-key";
import { api, getBody } from "./client";
import type { Message, MessagePage } from "./generated";
import { queryClient, refreshQueries } from "./query-client";
import { queryKeys } from "./query-keys";

const MESSAGE_PAGE_SIZE = 50;

type ReadPositions = Pick<
  MessagePage,
  "readSequence" | "otherPartyReadSequence"
>;

/** A chat's latest page, its unread messages and every message since. Earlier pages are a query of their own. */
export interface RecentMessages extends ReadPositions {
  isTeamChat: boolean;
  /** In order of `sequence`. */
  messages: Message[];
  earlierCursor: string | null;
  /**
   * The highest sequence received over HTTP, from which a catch-up continues. A socket event does not
   * advance it, because an earlier event may have been lost. Null makes the next fetch start afresh.
   */
  fetchedSequence: number | null;
}

export function getMessagesKey(chat: ChatKey): QueryKey {
  return [...queryKeys.messages, chat.jobId, chat.mechanicId];
}

function findRecentMessages(chat: ChatKey): RecentMessages | undefined {
  return queryClient.getQueryData<RecentMessages>(getMessagesKey(chat));
}

export function fetchMessagePage(
  chat: ChatKey,
  params: { cursor?: string; afterSequence?: number } = {},
): Promise<MessagePage> {
  return api
    .listMessages({
      path: { id: chat.jobId },
      query: {
        ...params,
        mechanicId: chat.mechanicId,
        limit: MESSAGE_PAGE_SIZE,
      },
    })
    .then(getBody);
}

/** Messages that are already present keep their identity, so their rows do not re-render. */
function mergeMessages(
  recent: RecentMessages,
  receivedMessages: Message[],
): RecentMessages {
  const knownIds = new Set(recent.messages.map(({ id }) => id));
  const pageStart =
    recent.earlierCursor === null ? undefined : recent.messages[0];
  const newMessages = receivedMessages.filter(
    ({ id, sequence }) =>
      !knownIds.has(id) && (!pageStart || sequence > pageStart.sequence),
  );

  if (newMessages.length === 0) {
    return recent;
  }

  const messages = [...recent.messages, ...newMessages].sort(
    (left, right) => left.sequence - right.sequence,
  );
  return { ...recent, messages };
}

/** A position only advances, since a response can predate an event or a read on this phone. */
function mergeReadPositions(
  recent: RecentMessages,
  positions: Partial<ReadPositions> = {},
): RecentMessages {
  const { readSequence = 0, otherPartyReadSequence = 0 } = positions;

  return {
    ...recent,
    readSequence: Math.max(recent.readSequence, readSequence),
    otherPartyReadSequence: Math.max(
      recent.otherPartyReadSequence,
      otherPartyReadSequence,
    ),
  };
}

/** Newest first, back to the read position: it would pass an unread message that is not loaded. */
async function fetchUnreadPages(
  chat: ChatKey,
  cursor?: string,
): Promise<MessagePage> {
  const page = await fetchMessagePage(chat, { cursor });
  const isAfterReadPosition = page.items.every(
    ({ sequence }) => sequence > page.readSequence,
  );
  if (page.nextCursor === null || !isAfterReadPosition) {
    return page;
  }

  const earlierPage = await fetchUnreadPages(chat, page.nextCursor);
  return { ...earlierPage, items: [...page.items, ...earlierPage.items] };
}

async function fetchLatestMessages(chat: ChatKey): Promise<RecentMessages> {
  const { items, nextCursor, ...chatState } = await fetchUnreadPages(chat);

  return {
    ...chatState,
    messages: [...items].reverse(),
    earlierCursor: nextCursor,
    fetchedSequence: items[0]?.sequence ?? null,
  };
}

async function fetchMissedMessages(
  chat: ChatKey,
  recent: RecentMessages | undefined,
): Promise<RecentMessages> {
  if (!recent || recent.fetchedSequence === null) {
    return fetchLatestMessages(chat);
  }

  const { items, nextCursor, ...chatState } = await fetchMessagePage(chat, {
    afterSequence: recent.fetchedSequence,
  });
  const merged = {
    ...mergeMessages(recent, items),
    ...chatState,
    fetchedSequence: items.at(-1)?.sequence ?? recent.fetchedSequence,
  };

  return nextCursor === null ? merged : fetchMissedMessages(chat, merged);
}

export async function fetchRecentMessages(
  chat: ChatKey,
): Promise<RecentMessages> {
  const initial = findRecentMessages(chat);
  const fetched = await fetchMissedMessages(chat, initial);

  // The result replaces the cached value, so it must include what the socket delivered during the request.
  const initialMessages = new Set(initial?.messages);
  const current = findRecentMessages(chat);
  const deliveredMessages = (current?.messages ?? []).filter(
    (message) => !initialMessages.has(message),
  );
  return mergeReadPositions(mergeMessages(fetched, deliveredMessages), current);
}

export function storeReadPosition(
  chat: ChatKey,
  position: Partial<ReadPositions>,
): void {
  queryClient.setQueryData<RecentMessages>(
    getMessagesKey(chat),
    (recent) => recent && mergeReadPositions(recent, position),
  );
}

export function storeMessage(message: Message): void {
  const queryKey = getMessagesKey(message);
  const recent = findRecentMessages(message);

  if (recent) {
    queryClient.setQueryData(queryKey, mergeMessages(recent, [message]));
  } else {
    refreshQueries(queryKey);
  }
}

/** Makes the next fetch replace the cached messages, which bounds their number and drops erased ones. */
export function resetFetchedSequence(chat: ChatKey): void {
  queryClient.setQueryData<RecentMessages>(
    getMessagesKey(chat),
    (recent) => recent && { ...recent, fetchedSequence: null },
  );
}
