import { listRooms } from "../../rooms/api";
import { getRecentMessages } from "../../rooms/spokenMessages";
import type { Dialogue } from "../dialogue/dialogue";
import { readItems } from "../dialogue/reading";
import { sayPrompt, sayResult } from "../dialogue/speaking";
import { runWork } from "../dialogue/waiting";
import { askRoom } from "./askRoom";
import { offerReply } from "./reply";
import { buildMessagePassages, enterRoom, readUnreadMessages, RECENT_MESSAGE_COUNT } from "./roomMessages";

export async function runRooms(dialogue: Dialogue): Promise<void> {
  const rooms = await runWork(dialogue, listRooms);
  if (rooms.length === 0) return sayResult(dialogue, "audioMode.rooms.none");

  const room = await askRoom(dialogue, rooms);
  await enterRoom(dialogue, room);
  await (room.unreadCount > 0 ? readUnreadMessages(dialogue, room.id) : readRecentMessages(dialogue, room.id));
  if (!(await offerReply(dialogue, room))) await sayResult(dialogue, "audioMode.finishedReading");
}

async function readRecentMessages(dialogue: Dialogue, roomId: string): Promise<void> {
  const messages = await runWork(dialogue, (signal) => getRecentMessages(roomId, RECENT_MESSAGE_COUNT, signal));
  await sayPrompt(dialogue, messages.length > 0 ? "audioMode.rooms.latestMessages" : "rooms.noMessages");
  const items = messages.map((message) => ({ passages: buildMessagePassages(dialogue, message) }));
  await readItems(dialogue, async (index) => items[index]);
}
