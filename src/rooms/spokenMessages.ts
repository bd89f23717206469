/** A room's messages for Audio mode, which reads them aloud without opening the room. */
import { getProfile } from "../api/account";
import { queryClient } from "../api/queryClient";
import type { SpeechContent } from "../audio/audioArbiter";
import { waitForTimeout } from "../audio/waitForTimeout";
import { getMessageContent, getTranslationState, isFromOtherMember, isTombstone } from "./messageContent";
import { fallBackToCache } from "./sync/fallBackToCache";
import { fetchMessagePage, refetchMessages } from "./sync/messageRequests";
import { getCachedRoom } from "./sync/roomListCache";
import { findLastContiguousMessage } from "./sync/timeline";
import { getTimeline, getTimelineQueryOptions, syncTimeline } from "./sync/timelineCache";
import type { Message } from "./types";

/** `content.language` differs from the home language when the message could not be translated. */
export type SpokenMessage = Message & { content: SpeechContent };

const TRANSLATION_POLL_INTERVAL_MS = 1000;
const MAX_TRANSLATION_POLL_COUNT = 5;

/** Returns up to 50 of the other members' unread messages, oldest first. Call `markRead` to get the next ones. */
export async function getUnreadMessages(roomId: string, signal?: AbortSignal): Promise<SpokenMessage[]> {
  const messages = await fetchUnreadMessages(roomId, signal).catch((error) =>
    fallBackToCache(error, getCachedUnreadMessages(roomId)),
  );
  // A room that has been heard is cached for offline use, like one that has been opened.
  syncTimeline(roomId);
  return prepareForSpeech(messages, signal);
}

/** Returns the room's last `count` messages, the user's own included, oldest first. */
export async function getRecentMessages(roomId: string, count: number, signal?: AbortSignal): Promise<SpokenMessage[]> {
  const timeline = await queryClient
    .fetchQuery(getTimelineQueryOptions(roomId))
    .catch((error) => fallBackToCache(error, getTimeline(roomId)));
  const messages = timeline?.messages.filter((message) => !isTombstone(message)) ?? [];
  return prepareForSpeech(messages.slice(-count), signal);
}

async function fetchUnreadMessages(roomId: string, signal?: AbortSignal, after?: string): Promise<Message[]> {
  const page = await fetchMessagePage(roomId, { unread: true, after }, signal);
  const messages = page.messages.filter((message) => isFromOtherMember(message, getProfile().id));
  if (messages.length === 0 && page.hasMore) return fetchUnreadMessages(roomId, signal, page.messages.at(-1)?.id);
  return messages;
}

/** Stops at a gap, because marking a later message as read would skip the missing ones. */
function getCachedUnreadMessages(roomId: string): Message[] | undefined {
  const timeline = getTimeline(roomId);
  const lastReadSequence = getCachedRoom(roomId)?.lastReadSequence ?? 0;
  const lastContiguousSequence = findLastContiguousMessage(timeline)?.sequence ?? 0;
  return timeline?.messages
    .filter(({ sequence }) => sequence > lastReadSequence && sequence <= lastContiguousSequence)
    .filter((message) => isFromOtherMember(message, getProfile().id));
}

async function prepareForSpeech(messages: Message[], signal?: AbortSignal): Promise<SpokenMessage[]> {
  const reader = getProfile();
  const translatedMessages = await waitForTranslations(messages, signal).catch((error) =>
    fallBackToCache(error, messages),
  );
  return translatedMessages.map((message) => ({ ...message, content: getMessageContent(message, reader) }));
}

async function waitForTranslations(initialMessages: Message[], signal?: AbortSignal): Promise<Message[]> {
  const { homeLanguage } = getProfile();
  let messages = initialMessages;
  for (let pollCount = 0; pollCount < MAX_TRANSLATION_POLL_COUNT; pollCount += 1) {
    if (messages.every((message) => getTranslationState(message, homeLanguage) !== "pending")) break;
    await waitForTimeout(TRANSLATION_POLL_INTERVAL_MS, signal);
    messages = await refetchMessages(messages, signal);
  }
  return messages;
}
