import { listRooms } from "../../rooms/api";
import type { Dialogue } from "../dialogue/dialogue";
import { sayResult } from "../dialogue/speaking";
import { runWork } from "../dialogue/waiting";
import { offerReply } from "./reply";
import { enterRoom, readUnreadMessages } from "./roomMessages";

export async function runReadNewMessages(dialogue: Dialogue): Promise<void> {
  const unreadRooms = (await runWork(dialogue, listRooms)).filter((room) => room.unreadCount > 0);
  if (unreadRooms.length === 0) return sayResult(dialogue, "audioMode.rooms.noNewMessages");

  for (const room of unreadRooms) {
    await enterRoom(dialogue, room);
    await readUnreadMessages(dialogue, room.id);
    await offerReply(dialogue, room);
  }
  await sayResult(dialogue, "audioMode.finishedReading");
}
