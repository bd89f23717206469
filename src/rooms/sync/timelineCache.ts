/** Keeps the timeline of each room that has been opened: whole in memory, and its newest messages on the device. */
import type { UseQueryOptions } from "@tanstack/react-query";
import { getProfile } from "../../api/account";
import { sendRequest } from "../../api/client";
import { queryClient } from "../../api/queryClient";
import { getTranslationState, type TranslationState } from "../messageContent";
import type { Message, RoomPosition } from "../types";
import { fetchMessagePage, fetchMessagesAfter, refetchMessages } from "./messageRequests";
import { removeDeliveredEntries } from "./outbox";
import { getRoomQueryKey } from "./roomQueries";
import {
  countMessagesBehind,
  createTimeline,
  findLastContiguousMessage,
  isTimelineObsolete,
  mergeMessages,
  prependPage,
  type Timeline,
  trimTimeline,
} from "./timeline";

export function getTimeline(roomId: string): Timeline | undefined {
  return (
    queryClient.getQueryData(getRoomQueryKey("timeline", roomId)) ??
    queryClient.getQueryData(getRoomQueryKey("persistedTimeline", roomId))
  );
}

function storeTimeline(roomId: string, timeline: Timeline): void {
  queryClient.setQueryData(getRoomQueryKey("timeline", roomId), timeline);
  queryClient.setQueryData(getRoomQueryKey("persistedTimeline", roomId), trimTimeline(timeline));
  removeDeliveredEntries(timeline.messages);
}

function storeMessages(roomId: string, messages: Message[]): void {
  const timeline = getTimeline(roomId);
  if (timeline) storeTimeline(roomId, mergeMessages(timeline, messages));
}

/** Each step merges into the cache at once, so that events which arrive between two requests are kept. */
export function getTimelineQueryOptions(roomId: string): UseQueryOptions<Timeline | undefined> {
  return {
    queryKey: getRoomQueryKey("timeline", roomId),
    queryFn: async ({ signal }) => {
      if (!findLastContiguousMessage(getTimeline(roomId))) await loadNewestPage(roomId, signal);
      const resumeMessageId = findLastContiguousMessage(getTimeline(roomId))?.id;
      storeMessages(roomId, await fetchMessagesAfter(roomId, resumeMessageId, signal));
      storeMessages(roomId, await refetchMessages(filterByTranslationState(roomId, ["pending", "failed"]), signal));
      return getTimeline(roomId);
    },
  };
}

async function loadNewestPage(roomId: string, signal: AbortSignal): Promise<void> {
  const page = await fetchMessagePage(roomId, {}, signal);
  const pushedMessages = getTimeline(roomId)?.messages ?? [];
  storeTimeline(roomId, mergeMessages(createTimeline(page, getProfile().homeLanguage), pushedMessages));
}

export async function loadOlderPage(roomId: string): Promise<void> {
  const page = await fetchMessagePage(roomId, { before: getTimeline(roomId)?.messages[0]?.id });
  const timeline = getTimeline(roomId);
  if (timeline) storeTimeline(roomId, prependPage(timeline, page));
}

function filterByTranslationState(roomId: string, states: TranslationState[]): Message[] {
  const timeline = getTimeline(roomId);
  return timeline?.messages.filter((message) => states.includes(getTranslationState(message, timeline.language))) ?? [];
}

export function syncTimeline(roomId: string): void {
  void queryClient.prefetchQuery(getTimelineQueryOptions(roomId));
}

export function addMessageToTimeline(message: Message): void {
  storeMessages(message.roomId, [message]);
  const timeline = getTimeline(message.roomId);
  if (timeline && countMessagesBehind(timeline, message.sequence) > 0) syncTimeline(message.roomId);
}

/** Compares a cached timeline with the server's `position`, and repairs it if an event was lost. */
export function reconcileTimeline(position: RoomPosition): void {
  const timeline = getTimeline(position.id);
  if (!timeline) return;

  if (isTimelineObsolete(timeline, position, getProfile().homeLanguage)) {
    queryClient.removeQueries({ queryKey: getRoomQueryKey("persistedTimeline", position.id) });
    void queryClient.resetQueries({ queryKey: getRoomQueryKey("timeline", position.id) });
    return;
  }
  const hasPendingTranslation = filterByTranslationState(position.id, ["pending"]).length > 0;
  if (hasPendingTranslation || countMessagesBehind(timeline, position.lastSequence) > 0) syncTimeline(position.id);
}

export async function retryTranslation({ id, roomId }: Message): Promise<void> {
  storeMessages(roomId, [await sendRequest<Message>({ method: "POST", url: `/messages/${id}/translate` })]);
}
