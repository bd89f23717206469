import type { LangCode, Profile } from "../../api/types";
import { getTranslationState, isFromOtherMember, selectNewerVersion } from "../messageContent";
import type { Message, Room, RoomPosition } from "../types";

/** Applies the room's next message, or a new version of its last one. Any other message changes nothing. */
export function applyMessageToRoom(room: Room, message: Message, reader: Profile): Room {
  if (message.id === room.lastMessage?.id) {
    return { ...room, lastMessage: selectNewerVersion(room.lastMessage, message, reader.homeLanguage) };
  }
  if (message.sequence !== room.lastSequence + 1) return room;

  const unreadCount = room.unreadCount + (isFromOtherMember(message, reader.id) ? 1 : 0);
  return { ...room, lastMessage: message, lastSequence: message.sequence, unreadCount };
}

/** Marks the room as read up to `sequence`, unless `messages` lacks one of those that this would mark. */
export function applyReadPosition(room: Room, sequence: number, messages: Message[], reader: Profile): Room {
  const readMessages = messages.filter(
    (message) => message.sequence > room.lastReadSequence && message.sequence <= sequence,
  );
  if (readMessages.length !== sequence - room.lastReadSequence) return room;

  const readCount = readMessages.filter((message) => isFromOtherMember(message, reader.id)).length;
  return { ...room, lastReadSequence: sequence, unreadCount: Math.max(room.unreadCount - readCount, 0) };
}

export function getLastActivityTime(room: Room): number {
  return Date.parse(room.lastMessage?.sentAt ?? room.createdAt);
}

export function sortRooms(rooms: Room[]): Room[] {
  return [...rooms].sort((first, second) => getLastActivityTime(second) - getLastActivityTime(first));
}

function isAtPosition(room: Room, position: RoomPosition): boolean {
  return (
    room.id === position.id &&
    room.lastSequence === position.lastSequence &&
    room.lastReadSequence === position.lastReadSequence &&
    room.historyVersion === position.historyVersion
  );
}

/** Whether `rooms` matches a heartbeat's `positions` and waits for no translation. */
export function isRoomListCurrent(rooms: Room[], positions: RoomPosition[], language: LangCode): boolean {
  return (
    rooms.length === positions.length &&
    rooms.every((room) => positions.some((position) => isAtPosition(room, position))) &&
    rooms.every(({ lastMessage }) => !lastMessage || getTranslationState(lastMessage, language) !== "pending")
  );
}
