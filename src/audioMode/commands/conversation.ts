import { randomUUID } from "expo-crypto";
import { getProfile } from "../../api/account";
import { ApiError } from "../../api/errors";
import type { LangCode } from "../../api/types";
import { buildConversationTurn } from "../../conversation/buildConversationTurn";
import { getOtherSpeaker } from "../../conversation/speakers";
import { saveSession } from "../../translation/api";
import type { Speaker, SpeakerLanguages } from "../../translation/languagePairs";
import type { Dialogue } from "../dialogue/dialogue";
import { SpeechInputError, StopRequestedError } from "../dialogue/errors";
import { askConfirmation, askDictation } from "../dialogue/questions";
import { buildPrompt, sayPrompt, sayResult, speakPassage } from "../dialogue/speaking";
import { chooseOptionByTap, offerRetry } from "../dialogue/tapMenu";
import { commitChange } from "../dialogue/waiting";
import { askForeignLanguage, speakTranslation } from "./turns";

export async function runConversation(dialogue: Dialogue, namedLanguage?: LangCode): Promise<void> {
  const otherLanguage = await askForeignLanguage(dialogue, "audioMode.conversation.askLanguage", namedLanguage);
  const sessionId = randomUUID();
  await sayPrompt(dialogue, "audioMode.conversation.instruction");
  await speakPassage(dialogue, buildPrompt(otherLanguage, "audioMode.conversation.introduction"));

  const turnCount = await alternateTurns(dialogue, sessionId, { A: getProfile().homeLanguage, B: otherLanguage });

  if (turnCount > 0 && (await askToSave(dialogue))) await saveConversation(dialogue, sessionId);
  else await sayResult(dialogue, "audioMode.conversation.ended");
}

async function askToSave(dialogue: Dialogue): Promise<boolean> {
  try {
    return await askConfirmation(dialogue, { prompt: "audioMode.conversation.askSave" }, ["save"]);
  } catch (error) {
    if (!(error instanceof SpeechInputError)) throw error;
    return offerSaveByTap(dialogue);
  }
}

async function offerSaveByTap(dialogue: Dialogue): Promise<boolean> {
  return (await chooseOptionByTap(dialogue, [{ label: "common.save" }])) !== null;
}

async function saveConversation(dialogue: Dialogue, sessionId: string): Promise<void> {
  try {
    await commitChange(dialogue, () => saveSession(sessionId));
    await sayResult(dialogue, "translation.savedToHistory");
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    if (!(await offerRetry(dialogue, error))) throw new StopRequestedError();
    await saveConversation(dialogue, sessionId);
  }
}

/** Resolves to the number of translated turns once someone says "stop". */
async function alternateTurns(dialogue: Dialogue, sessionId: string, languages: SpeakerLanguages): Promise<number> {
  let speaker: Speaker = "A";
  let turnCount = 0;
  try {
    while (true) {
      const text = await askDictation(dialogue, {
        prompt: "audioMode.conversation.yourTurn",
        help: "audioMode.conversation.instruction",
        promptLanguage: speaker === "A" ? dialogue.language : languages.B,
        dictationLanguage: languages[speaker],
      });
      if (await speakTranslation(dialogue, buildConversationTurn({ sessionId, languages, speaker }, { text }))) {
        turnCount += 1;
        speaker = getOtherSpeaker(speaker);
      }
    }
  } catch (error) {
    if (error instanceof StopRequestedError) return turnCount;
    const hasUnsavedTurns = error instanceof SpeechInputError && turnCount > 0;
    if (hasUnsavedTurns && (await offerSaveByTap(dialogue))) await saveConversation(dialogue, sessionId);
    throw error;
  }
}
