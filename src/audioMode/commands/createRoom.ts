import { isValidLength } from "../../api/limits";
import { createRoom } from "../../rooms/api";
import { spellJoinCode } from "../../rooms/invite/joinCodes";
import { MAX_ROOM_NAME_LENGTH } from "../../rooms/limits";
import type { Dialogue } from "../dialogue/dialogue";
import { askConfirmation, askDictation } from "../dialogue/questions";
import { sayPrompt, sayResult } from "../dialogue/speaking";
import { commitChange } from "../dialogue/waiting";

/** The speech model ends every utterance as a sentence. */
const FINAL_FULL_STOP = /[.。։]\s*$/;

export async function runCreateRoom(dialogue: Dialogue): Promise<void> {
  const name = await askRoomName(dialogue);
  const room = await commitChange(dialogue, () => createRoom(name));
  dialogue.currentRoomId = room.id;
  await sayResult(dialogue, "audioMode.create.created", { room: room.name, code: spellJoinCode(room.joinCode ?? "") });
}

async function askRoomName(dialogue: Dialogue): Promise<string> {
  while (true) {
    const text = await askDictation(dialogue, { prompt: "audioMode.create.askName", help: "audioMode.help.dictation" });
    const name = text.replace(FINAL_FULL_STOP, "").trim();

    if (!isValidLength(name, MAX_ROOM_NAME_LENGTH)) {
      await sayPrompt(dialogue, "common.invalidLength", { max: MAX_ROOM_NAME_LENGTH });
    } else if (
      await askConfirmation(dialogue, { prompt: "audioMode.create.askCreate", values: { room: name } }, ["createRoom"])
    ) {
      return name;
    }
  }
}
