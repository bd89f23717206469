import { notificationAsync, NotificationFeedbackType } from "expo-haptics";
import type { ParseKeys } from "i18next";
import type { LangCode } from "../../api/types";
import { announceText, speakText } from "../../audio/audioArbiter";
import { useScreenReader } from "../../audio/screenReader";
import { splitSpeechText } from "../../audio/splitSpeechText";
import type { SpeechOutcome } from "../../audio/synthesizeSpeech";
import { isSpeechFailure } from "../../audio/useSpeech";
import { waitForTimeout } from "../../audio/waitForTimeout";
import { getErrorMessage, getTranslator } from "../../i18n/i18n";
import { getCommandNames } from "../matching/vocabulary";
import type { Dialogue, Passage } from "./dialogue";
import { isAppInBackground } from "./stepRunner";
import { waitForTap } from "./waiting";

export type PromptKey = ParseKeys;
export type PromptValues = Record<string, string | number>;
/** "interrupted": by a tap. "preempted": by the system, as for a call. "displayed": nothing could speak it. */
export type PassageOutcome = "completed" | "interrupted" | "preempted" | "displayed";

/** Android reports no end of an announcement, so its duration is estimated for a screen reader's default speed. */
const ANNOUNCEMENT_MS_PER_CHARACTER = 75;

export function buildPrompt(language: LangCode, key: PromptKey, values?: PromptValues): Passage {
  return { text: getTranslator(language)(key, { ...getCommandNames(language), ...values }), language };
}

/** Speaks guidance, which "repeat" does not bring back. */
export function sayPrompt(dialogue: Dialogue, key: PromptKey, values?: PromptValues): Promise<PassageOutcome> {
  return speakPassage(dialogue, buildPrompt(dialogue.language, key, values));
}

/** Repeats `question` after a return from the background, because the microphone opens next. */
export async function speakQuestion(dialogue: Dialogue, question: Passage): Promise<void> {
  do {
    await speakPassage(dialogue, question);
  } while (isAppInBackground());
}

/** Speaks the outcome of a command, which "repeat" brings back. */
export async function sayResult(dialogue: Dialogue, key: PromptKey, values?: PromptValues): Promise<void> {
  await speakResult(dialogue, [buildPrompt(dialogue.language, key, values)]);
}

export async function sayError(dialogue: Dialogue, error: unknown): Promise<void> {
  const { language } = dialogue;
  await speakResult(dialogue, [{ text: getErrorMessage(error, getTranslator(language)), language }]);
}

/** Speaks `passages` until one is not completed, and keeps them for "repeat". */
export async function speakResult(dialogue: Dialogue, passages: Passage[]): Promise<PassageOutcome> {
  dialogue.lastPassages = passages;
  for (const passage of passages) {
    const outcome = await speakPassage(dialogue, passage);
    if (outcome !== "completed") return outcome;
  }
  return "completed";
}

/** Uses the device's voice, else the screen reader. Text that neither can speak stays on the screen until a tap. */
export async function speakPassage(dialogue: Dialogue, passage: Passage): Promise<PassageOutcome> {
  const texts = { title: passage.title, caption: passage.text, captionLanguage: passage.language };
  const outcome = await dialogue.runStep({ state: "speaking", ...texts }, async (tapSignal) => {
    const speechOutcome = await outputPassage(dialogue, passage, tapSignal);
    const wasTapped = tapSignal.aborted && !isAppInBackground();
    return speechOutcome === "interrupted" && !wasTapped ? "preempted" : speechOutcome;
  });
  if (outcome === "preempted" || !isSpeechFailure(outcome)) return outcome;

  void notificationAsync(NotificationFeedbackType.Warning);
  const language = getTranslator(dialogue.language)(`languages.${passage.language}`);
  const notice = buildPrompt(dialogue.language, `audioMode.unspoken.${outcome}`, { language });
  await dialogue.runStep({ state: "speaking", ...texts }, (tapSignal) => outputPassage(dialogue, notice, tapSignal));
  await waitForTap(dialogue, { state: "waiting", ...texts });
  return "displayed";
}

async function outputPassage(dialogue: Dialogue, passage: Passage, signal: AbortSignal): Promise<SpeechOutcome> {
  const outcome = await speakText(passage, signal);
  const canAnnounce = useScreenReader.getState().isEnabled && passage.language === dialogue.language;
  if (!isSpeechFailure(outcome) || !canAnnounce) return outcome;

  for (const chunk of [passage.text, passage.idiomNote ?? ""].flatMap(splitSpeechText)) {
    announceText(chunk);
    await waitForTimeout(chunk.length * ANNOUNCEMENT_MS_PER_CHARACTER, signal);
    if (signal.aborted) return "interrupted";
  }
  return "completed";
}
