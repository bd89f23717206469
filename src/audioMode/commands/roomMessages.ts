import { getProfile } from "../../api/account";
import { markRead } from "../../rooms/api";
import { getUnreadMessages, type SpokenMessage } from "../../rooms/spokenMessages";
import type { Room } from "../../rooms/types";
import type { Dialogue, Passage } from "../dialogue/dialogue";
import { readItems } from "../dialogue/reading";
import { buildPrompt, type PassageOutcome, sayPrompt } from "../dialogue/speaking";
import { runWork } from "../dialogue/waiting";

export const RECENT_MESSAGE_COUNT = 3;

export function buildMessagePassages(
  { language }: Dialogue,
  { senderId, senderName, content }: SpokenMessage,
): Passage[] {
  const profile = getProfile();
  const isOwn = senderId === profile.id;
  const sender = buildPrompt(language, isOwn ? "conversation.youSaid" : "audioMode.rooms.senderSays", {
    sender: senderName ?? "",
  });
  const passages = [sender, { ...content, title: sender.text }];
  if (isOwn || content.language === profile.homeLanguage) return passages;
  return [buildPrompt(language, "audioMode.rooms.untranslated"), ...passages];
}

/** Names `room` and makes it the target of "reply". */
export function enterRoom(dialogue: Dialogue, room: Room): Promise<PassageOutcome> {
  dialogue.currentRoomId = room.id;
  return sayPrompt(dialogue, "audioMode.rooms.inRoom", { room: room.name });
}

/** A failed request only leaves the message unread, which must not interrupt the reading. */
export function markMessageRead(message: SpokenMessage): Promise<void> {
  return markRead(message).catch(() => {});
}

export async function readUnreadMessages(dialogue: Dialogue, roomId: string, afterSequence = 0): Promise<void> {
  const unreadMessages = await runWork(dialogue, (signal) => getUnreadMessages(roomId, signal));
  const messages = unreadMessages.filter(({ sequence }) => sequence > afterSequence);
  const markRequests: Promise<void>[] = [];

  const items = messages.map((message, index) => ({
    passages: buildMessagePassages(dialogue, message),
    onSpoken(): void {
      // A mark covers all earlier messages, so nothing after a skipped message is marked.
      if (index === markRequests.length) markRequests.push(markMessageRead(message));
    },
  }));
  await readItems(dialogue, async (index) => items[index]);

  const lastMessage = messages.at(-1);
  if (!lastMessage || markRequests.length < messages.length) return;
  await runWork(dialogue, () => Promise.all(markRequests));
  await readUnreadMessages(dialogue, roomId, lastMessage.sequence);
}
