import type { Page } from "@playwright/test";
import dayjs from "dayjs";
import type { Profile } from "../../src/api/types";
import type { Member, Message, Room } from "../../src/rooms/types";
import { buildMember, buildMessage, buildRoom, FROM_SANNE } from "../../test/roomFactories";
import { API_URL } from "./environment";

/** `messages` and `members` belong to the first room. */
export type RoomContent = { rooms: Room[]; messages: Message[]; members: Member[] };

/** Serves `content` in place of the server, for states that real requests cannot reach quickly. Sends are refused. */
export async function mockRooms(page: Page, { rooms, messages, members }: RoomContent): Promise<void> {
  const bodyByPath = {
    "/rooms": rooms,
    "/rooms/*/read": rooms[0],
    "/rooms/*/messages*": { messages, hasMore: false, historyVersion: 0 },
    "/rooms/*/members": members,
    "/rooms/*/removed-members": [buildMember("Olena")],
    "/messages/lookup": [],
  };
  for (const [path, json] of Object.entries(bodyByPath)) {
    await page.route(API_URL + path, (route) => route.fulfill({ json }));
  }
  await page.routeWebSocket("**/ws", (socket) => {
    socket.onMessage((frame) => {
      const { clientId = null } = JSON.parse(String(frame));
      socket.send(JSON.stringify({ type: "error", code: "invalid_request", detail: "mocked error", clientId }));
    });
  });
}

function subtractMinutes(minutes: number): string {
  return dayjs().subtract(minutes, "minute").toISOString();
}

export function buildTypicalContent({ id, homeLanguage }: Profile): RoomContent {
  const translateAs = (text: string): Partial<Message> => ({ translations: { [homeLanguage]: text } });
  const fromMinh = { senderId: "user-minh", senderName: "Minh", sourceLang: "vi" } as const;
  const fromSelf = { ...FROM_SANNE, senderId: id };
  const idiomNote = "“Trzymam kciuki” (holding my thumbs) is a way to wish you luck.";
  const lastMessage = buildMessage(3, {
    ...translateAs("Good luck today!"),
    text: "Trzymam kciuki!",
    idiomNote,
    sentAt: subtractMinutes(3),
  });
  const shiftMessage = buildMessage(1, {
    ...fromMinh,
    ...translateAs("Line two is running again."),
    sentAt: subtractMinutes(86),
  });
  const tripMessage = buildMessage(1, {
    ...fromSelf,
    text: "I booked the early train.",
    sentAt: subtractMinutes(1440),
  });

  return {
    rooms: [
      buildRoom({ ownerId: id, lastSequence: 3, lastReadSequence: 2, unreadCount: 1, lastMessage }),
      buildRoom({ id: "room-shift", name: "Night shift", unreadCount: 2, lastMessage: shiftMessage }),
      buildRoom({ id: "room-trip", name: "Lisbon trip", lastMessage: tripMessage }),
      buildRoom({ id: "room-neighbours", name: "Neighbours", createdAt: subtractMinutes(5000) }),
    ],
    messages: [
      buildMessage(1, {
        ...fromMinh,
        ...translateAs("We land at six tonight."),
        text: "Tối nay sáu giờ bọn con hạ cánh.",
        sentAt: subtractMinutes(29),
      }),
      buildMessage(2, { ...fromSelf, text: "Great! My exam is at two.", sentAt: subtractMinutes(11) }),
      lastMessage,
    ],
    members: [
      buildMember("Sanne", { userId: id, role: "owner", language: homeLanguage }),
      buildMember("Kasia"),
      buildMember("Minh", { language: "vi" }),
      buildMember("Piotr"),
    ],
  };
}

/** A 40-character name, a 60-character room name, a 2,000-character message, 50 members and 1,000 unread messages. */
export function buildLongContent({ id, homeLanguage }: Profile): RoomContent {
  const senderName = "Katarzyna Brzęczyszczykiewicz-Wiśniewska";
  const name = "Night shift at the Rotterdam distribution centre, building 2";
  const text = "The second line is running again, so please check each label. ".repeat(33).slice(0, 2000);
  const lastMessage = buildMessage(1, { senderName, translations: { [homeLanguage]: text } });
  const counts = { lastSequence: 1, unreadCount: 1000, memberCount: 50, languageCount: 23 };

  return {
    rooms: [buildRoom({ name, ownerId: id, lastMessage, ...counts })],
    messages: [lastMessage],
    members: [
      buildMember(senderName, { userId: id, role: "owner" }),
      ...Array.from({ length: 49 }, (_, index) => buildMember(senderName, { userId: `user-${index}` })),
    ],
  };
}
