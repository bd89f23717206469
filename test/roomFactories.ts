import type { Member, Message, Room } from "../src/rooms/types";

export const ROOM_ID = "room-family";

export function buildRoom(overrides: Partial<Room> = {}): Room {
  return {
    id: ROOM_ID,
    name: "Family",
    ownerId: "user-sanne",
    joinCode: "K7M4QX",
    createdAt: "2027-01-04T09:00:00Z",
    lastSequence: 0,
    lastReadSequence: 0,
    historyVersion: 0,
    unreadCount: 0,
    memberCount: 4,
    languageCount: 3,
    lastMessage: null,
    ...overrides,
  };
}

/** A Polish message from Kasia, translated into English. */
export function buildMessage(sequence: number, overrides: Partial<Message> = {}): Message {
  return {
    id: `message-${sequence}`,
    roomId: ROOM_ID,
    sequence,
    senderId: "user-kasia",
    senderName: "Kasia",
    clientId: `client-${sequence}`,
    text: `Wiadomość ${sequence}`,
    sourceLang: "pl",
    translations: { en: `Message ${sequence}` },
    translationStatus: "translated",
    idiomNote: null,
    sentAt: "2027-01-04T09:00:00Z",
    ...overrides,
  };
}

export const PENDING_TRANSLATION: Partial<Message> = { translations: {}, translationStatus: "pending" };
export const FAILED_TRANSLATION: Partial<Message> = { translations: {}, translationStatus: "failed" };
export const FROM_SANNE: Partial<Message> = {
  senderId: "user-sanne",
  senderName: "Sanne",
  sourceLang: "en",
  translations: {},
  translationStatus: null,
};
export const TOMBSTONE: Partial<Message> = {
  senderId: null,
  senderName: null,
  clientId: null,
  text: "",
  translations: {},
  translationStatus: null,
};

export function buildMessages(count: number): Message[] {
  return Array.from({ length: count }, (_, index) => buildMessage(index + 1));
}

export function buildMember(displayName: string, overrides: Partial<Member> = {}): Member {
  const userId = `user-${displayName.toLowerCase()}`;
  return { userId, displayName, role: "member", language: "pl", joinedAt: "2027-01-04T09:00:00Z", ...overrides };
}
