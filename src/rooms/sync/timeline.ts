import type { LangCode } from "../../api/types";
import { selectNewerVersion } from "../messageContent";
import type { Message, MessagePage, RoomPosition } from "../types";

/** The messages of one room that the device has, from `firstSequence` on. */
export type Timeline = {
  historyVersion: number;
  language: LangCode;
  firstSequence: number;
  /** Oldest first. A lost event leaves a gap until the next sync. */
  messages: Message[];
};

/** Further behind than this, starting again from the newest page is faster than catching up. */
const MAX_CATCH_UP_MESSAGE_COUNT = 500;
/** About 50 short messages. All rooms share MAX_PERSISTED_BYTES. */
export const MAX_PERSISTED_JSON_LENGTH = 25_000;

export function createTimeline({ messages, historyVersion }: MessagePage, language: LangCode): Timeline {
  return { historyVersion, language, firstSequence: messages[0]?.sequence ?? 1, messages };
}

/** Adds or updates `messages`. Those before `firstSequence` are ignored, because their page has not been loaded. */
export function mergeMessages(timeline: Timeline, messages: Message[]): Timeline {
  const messageBySequence = new Map(timeline.messages.map((message) => [message.sequence, message]));
  for (const message of messages) {
    if (message.sequence < timeline.firstSequence) continue;
    const cached = messageBySequence.get(message.sequence);
    messageBySequence.set(message.sequence, cached ? selectNewerVersion(cached, message, timeline.language) : message);
  }
  return {
    ...timeline,
    messages: [...messageBySequence.values()].sort((first, second) => first.sequence - second.sequence),
  };
}

/** Ignores a page that no longer fits, because the timeline was replaced during its request. */
export function prependPage(timeline: Timeline, { messages, historyVersion }: MessagePage): Timeline {
  const isAdjacent = messages.at(-1)?.sequence === timeline.firstSequence - 1;
  if (!isAdjacent || historyVersion < timeline.historyVersion) return timeline;
  return mergeMessages({ ...timeline, firstSequence: timeline.firstSequence - messages.length }, messages);
}

export function findLastContiguousMessage(timeline: Timeline | undefined): Message | undefined {
  return timeline?.messages.findLast((message, index) => message.sequence === timeline.firstSequence + index);
}

/** Counts the messages up to `lastSequence` that follow the last contiguous one. */
export function countMessagesBehind(timeline: Timeline, lastSequence: number): number {
  return lastSequence - (findLastContiguousMessage(timeline)?.sequence ?? 0);
}

export function isTimelineObsolete(timeline: Timeline, position: RoomPosition, language: LangCode): boolean {
  return (
    timeline.language !== language ||
    timeline.historyVersion < position.historyVersion ||
    countMessagesBehind(timeline, position.lastSequence) > MAX_CATCH_UP_MESSAGE_COUNT
  );
}

/** Keeps the newest messages, up to and including the one that reaches `MAX_PERSISTED_JSON_LENGTH`. */
export function trimTimeline(timeline: Timeline): Timeline {
  let jsonLength = 0;
  for (const message of [...timeline.messages].reverse()) {
    jsonLength += JSON.stringify(message).length;
    if (jsonLength >= MAX_PERSISTED_JSON_LENGTH) {
      const messages = timeline.messages.filter(({ sequence }) => sequence >= message.sequence);
      return { ...timeline, firstSequence: message.sequence, messages };
    }
  }
  return timeline;
}
