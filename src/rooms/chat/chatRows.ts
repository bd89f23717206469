import dayjs from "dayjs";
import type { LangCode, Profile } from "../../api/types";
import { isFromOtherMember, isTombstone } from "../messageContent";
import type { OutboxEntry } from "../sync/outbox";
import type { Timeline } from "../sync/timeline";
import type { Message, Room } from "../types";

export type Delivery = OutboxEntry | { status: "sent"; sentAt: string };
export type OutgoingRow = {
  type: "outgoing";
  text: string;
  language: LangCode;
  delivery: Delivery;
  isLastInGroup: boolean;
};
export type IncomingRow = { type: "incoming"; message: Message; isFirstInGroup: boolean };
type DividerRow = { type: "day"; date: string } | { type: "unread" };

/** `isNew` marks a message that was written after the room was opened. */
export type ChatRow = (OutgoingRow | IncomingRow | DividerRow) & { key: string; isNew?: boolean };

type ChatContent = { timeline: Timeline | undefined; entries: OutboxEntry[]; reader: Profile; roomAtOpen: Room };

const MAX_GROUP_INTERVAL_MINUTES = 5;

export function buildChatRows({ timeline, entries, reader, roomAtOpen }: ChatContent): ChatRow[] {
  const timelineRows = timeline ? buildTimelineRows(timeline, reader, roomAtOpen) : [];
  return [...timelineRows, ...buildOutboxRows(entries, reader)];
}

function buildOutboxRows(entries: OutboxEntry[], reader: Profile): ChatRow[] {
  return entries.map((entry) => ({
    type: "outgoing",
    key: entry.clientId,
    isNew: true,
    text: entry.text,
    language: reader.homeLanguage,
    delivery: entry,
    isLastInGroup: true,
  }));
}

function buildTimelineRows(timeline: Timeline, reader: Profile, roomAtOpen: Room): ChatRow[] {
  const messages = timeline.messages.filter((message) => !isTombstone(message));
  const firstUnreadMessage = findFirstUnreadMessage(timeline, reader, roomAtOpen);
  const rows: ChatRow[] = [];

  for (const [index, message] of messages.entries()) {
    const { id, clientId, text, sourceLang, sentAt } = message;
    const previousMessage = messages[index - 1];
    const isNew = message.sequence > roomAtOpen.lastSequence;
    // The day of the oldest loaded message can have begun on an earlier page.
    const isFirstOfDay = previousMessage ? !isSameDay(previousMessage, message) : timeline.firstSequence === 1;

    if (isFirstOfDay) rows.push({ type: "day", key: `day-${id}`, date: sentAt });
    if (message === firstUnreadMessage) rows.push({ type: "unread", key: "unread" });
    if (message.senderId === reader.id) {
      const isLastInGroup = !isSameGroup(message, messages[index + 1]);
      const delivery: Delivery = { status: "sent", sentAt };
      // The key is the outbox entry's, so that the row stays mounted when the server confirms it.
      rows.push({ type: "outgoing", key: clientId ?? id, isNew, text, language: sourceLang, delivery, isLastInGroup });
    } else {
      const isFirstInGroup = message === firstUnreadMessage || !isSameGroup(previousMessage, message);
      rows.push({ type: "incoming", key: id, isNew, message, isFirstInGroup });
    }
  }
  return rows;
}

function findFirstUnreadMessage(timeline: Timeline, reader: Profile, room: Room): Message | undefined {
  const isLoaded = timeline.firstSequence <= room.lastReadSequence + 1;
  if (room.unreadCount === 0 || !isLoaded) return undefined;
  return timeline.messages.find(
    (message) => message.sequence > room.lastReadSequence && isFromOtherMember(message, reader.id),
  );
}

function isSameDay(earlier: Message, later: Message): boolean {
  return dayjs(earlier.sentAt).isSame(later.sentAt, "day");
}

function isSameGroup(earlier: Message | undefined, later: Message | undefined): boolean {
  if (!earlier || !later) return false;
  return (
    earlier.senderId === later.senderId &&
    earlier.sourceLang === later.sourceLang &&
    isSameDay(earlier, later) &&
    dayjs(later.sentAt).diff(earlier.sentAt, "minute") < MAX_GROUP_INTERVAL_MINUTES
  );
}
