import { randomUUID } from "expo-crypto";
import { getProfile } from "../../api/account";
import { ApiError } from "../../api/errors";
import type { LangCode } from "../../api/types";
import { buildConversationTurn } from "../../conversation/buildConversationTurn";
import { getOtherSpeaker } from "../../conversation/speakers";
import { saveSession } from "../../translation/api";
import type { Speaker, SpeakerLanguages } from "../../translation/languagePairs";
import type { Dialogue } from "../dialogue/dialogue";
import { StopRequestedError } from "../dialogue/errors";
import { askConfirmation, askDictation } from "../dialogue/questions";
import { buildPrompt, sayPrompt, sayResult, speakPassage } from "../dialogue/speaking";
import { offerRetry } from "../dialogue/tapMenu";
import { commitChange } from "../dialogue/waiting";
import { askForeignLanguage, speakTranslation } from "./turns";

export async function runConversation(dialogue: Dialogue, namedLanguage?: LangCode): Promise<void> {
  const otherLanguage = await askForeignLanguage(dialogue, "audioMode.conversation.askLanguage", namedLanguage);
  const sessionId = randomUUID();
  await sayPrompt(dialogue, "audioMode.conversation.instruction");
  await speakPassage(dialogue, buildPrompt(otherLanguage, "audioMode.conversation.introduction"));

  const turnCount = await alternateTurns(dialogue, sessionId, { A: getProfile().homeLanguage, B: otherLanguage });

  const shouldSave =
    turnCount > 0 && (await askConfirmation(dialogue, { prompt: "audioMode.conversation.askSave" }, ["save"]));
  if (!shouldSave) return sayResult(dialogue, "audioMode.conversation.ended");
  await saveConversation(dialogue, sessionId);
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
    throw error;
  }
}
