import type { Room } from "../../rooms/types";
import type { Dialogue } from "../dialogue/dialogue";
import { askQuestion } from "../dialogue/questions";
import { buildPrompt, speakResult } from "../dialogue/speaking";
import { matchRoom } from "../matching/matchSpeech";

export async function askRoom(dialogue: Dialogue, rooms: Room[]): Promise<Room> {
  const entries = rooms.map(({ name, unreadCount }, index) => {
    const prompt = unreadCount > 0 ? "audioMode.rooms.unreadEntry" : "audioMode.rooms.entry";
    return buildPrompt(dialogue.language, prompt, { number: index + 1, room: name, count: unreadCount });
  });
  await speakResult(dialogue, entries);

  const question = { prompt: "audioMode.rooms.askRoom", help: "audioMode.help.room" } as const;
  return askQuestion(dialogue, question, (text, homeLanguage) => matchRoom(text, homeLanguage, rooms));
}
