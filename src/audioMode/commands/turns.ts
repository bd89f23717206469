import { getProfile } from "../../api/account";
import { ApiError } from "../../api/errors";
import type { LangCode } from "../../api/types";
import { translateTurn, type TurnRequest } from "../../translation/api";
import { getSpokenTranslation } from "../../translation/getSpokenTranslation";
import type { Dialogue } from "../dialogue/dialogue";
import { WorkCancelledError } from "../dialogue/errors";
import { askLanguage } from "../dialogue/questions";
import { type PromptKey, sayPrompt, speakResult } from "../dialogue/speaking";
import { offerRetry } from "../dialogue/tapMenu";
import { runWork } from "../dialogue/waiting";

/** Resolves to `namedLanguage` or an answer, whichever first differs from the home language. */
export async function askForeignLanguage(
  dialogue: Dialogue,
  prompt: PromptKey,
  namedLanguage?: LangCode,
): Promise<LangCode> {
  const language = namedLanguage ?? (await askLanguage(dialogue, prompt));
  if (language !== getProfile().homeLanguage) return language;
  await sayPrompt(dialogue, "audioMode.translate.ownLanguage");
  return askForeignLanguage(dialogue, prompt);
}

/** Resolves to whether the turn was translated. After a failure, a tap sends the same words again. */
export async function speakTranslation(dialogue: Dialogue, turn: TurnRequest): Promise<boolean> {
  try {
    const result = await runWork(dialogue, (signal) => translateTurn(turn, signal));
    // Both languages are given, so the server never asks for one.
    if (result.status !== "translated") throw new ApiError("translation_failed", `status=${result.status}`);
    await speakResult(dialogue, [getSpokenTranslation(result.utterance)]);
    return true;
  } catch (error) {
    if (error instanceof WorkCancelledError) {
      await sayPrompt(dialogue, "audioMode.cancelled");
      return false;
    }
    if (!(error instanceof ApiError)) throw error;
    return (await offerRetry(dialogue, error)) && speakTranslation(dialogue, turn);
  }
}
