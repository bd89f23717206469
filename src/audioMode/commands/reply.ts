import { getProfile } from "../../api/account";
import { listRooms, sendMessage } from "../../rooms/api";
import type { Room } from "../../rooms/types";
import type { Dialogue } from "../dialogue/dialogue";
import { askConfirmation, askDictation } from "../dialogue/questions";
import { buildPrompt, sayResult, speakResult } from "../dialogue/speaking";
import { commitChange, runWork } from "../dialogue/waiting";
import { askRoom } from "./askRoom";

export async function runReply(dialogue: Dialogue): Promise<void> {
  const rooms = await runWork(dialogue, listRooms);
  if (rooms.length === 0) return sayResult(dialogue, "audioMode.rooms.none");

  const impliedRoom = rooms.length === 1 ? rooms[0] : rooms.find((room) => room.id === dialogue.currentRoomId);
  await dictateMessage(dialogue, impliedRoom ?? (await askRoom(dialogue, rooms)));
}

/** Resolves to whether the user took the offer. */
export async function offerReply(dialogue: Dialogue, room: Room): Promise<boolean> {
  const isAccepted = await askConfirmation(
    dialogue,
    { prompt: "audioMode.rooms.askReply", values: { room: room.name } },
    ["reply"],
  );
  if (isAccepted) await dictateMessage(dialogue, room);
  return isAccepted;
}

async function dictateMessage(dialogue: Dialogue, room: Room): Promise<void> {
  dialogue.currentRoomId = room.id;
  const text = await askDictation(dialogue, {
    prompt: "audioMode.reply.askText",
    values: { room: room.name },
    help: "audioMode.help.dictation",
  });

  await speakResult(dialogue, [
    buildPrompt(dialogue.language, "audioMode.reply.readBack"),
    { text, language: getProfile().homeLanguage },
  ]);
  const isConfirmed = await askConfirmation(dialogue, { prompt: "audioMode.reply.askSend" }, ["send"]);
  if (!isConfirmed) return sayResult(dialogue, "audioMode.reply.discarded");

  const status = await commitChange(dialogue, () => sendMessage(room.id, text));
  await sayResult(dialogue, `audioMode.reply.${status}`);
}
