import type { Dialogue } from "./dialogue";
import { SpeechInputError } from "./errors";
import { buildPrompt, type PromptKey, sayError, sayPrompt, speakPassage } from "./speaking";
import { waitForTapOrTimeout } from "./waiting";

/** Long enough for a screen reader's double tap. */
const OPTION_TIMEOUT_MS = 3000;

/** Speaks `label`, and resolves to whether the user tapped during it or in the pause after it. */
export async function offerOption(dialogue: Dialogue, label: PromptKey): Promise<boolean> {
  const prompt = buildPrompt(dialogue.language, label);
  if ((await speakPassage(dialogue, prompt)) === "interrupted") return true;
  return waitForTapOrTimeout(dialogue, prompt.text, OPTION_TIMEOUT_MS);
}

/** Says what failed, and resolves to whether the user tapped to try again. */
export async function offerRetry(dialogue: Dialogue, error: unknown): Promise<boolean> {
  await (error instanceof SpeechInputError
    ? sayPrompt(dialogue, `audioMode.unavailable.${error.reason}`)
    : sayError(dialogue, error));
  return offerOption(dialogue, "audioMode.tapToRetry");
}

/** A menu that needs no microphone. Resolves to null when no option is picked. */
export async function chooseOptionByTap<Option extends { label: PromptKey }>(
  dialogue: Dialogue,
  options: Option[],
): Promise<Option | null> {
  await sayPrompt(dialogue, "audioMode.menu.instruction");
  for (const option of options) {
    if (await offerOption(dialogue, option.label)) return option;
  }
  return null;
}
