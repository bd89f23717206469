import { useAccount } from "../api/account";
import type { LangCode } from "../api/types";
import { getServices } from "../services/services";
import { splitSpeechText } from "./splitSpeechText";
import { resolveVoiceOptions, type VoiceOptions } from "./voices";

export type SpeechOutcome = "completed" | "interrupted" | "no_voice" | "failed";

export const SPEECH_START_TIMEOUT_MS = 5000;
/** Slower than any voice at rate 1, also for Chinese, where one character is one syllable. */
const MAX_MS_PER_CHARACTER = 400;

/** Speaks `texts` in order with the user's rate and voice. Screens call `speakText`, which arbitrates the audio. */
export async function synthesizeSpeech(
  texts: string[],
  language: LangCode,
  signal: AbortSignal,
): Promise<SpeechOutcome> {
  const { profile } = useAccount.getState();
  const voiceOptions = await resolveVoiceOptions(language, profile?.voiceId);
  if (!voiceOptions) return "no_voice";

  for (const chunk of texts.flatMap(splitSpeechText)) {
    if (signal.aborted) return "interrupted";
    const outcome = await speakChunk(chunk, { ...voiceOptions, rate: profile?.speechRate ?? 1 }, signal);
    if (outcome !== "completed") return outcome;
  }
  return "completed";
}

function speakChunk(
  text: string,
  options: VoiceOptions & { rate: number },
  signal: AbortSignal,
): Promise<SpeechOutcome> {
  const { speech } = getServices();

  return new Promise((resolve) => {
    // Some engine failures fire no callback, so both the start and the end have a timeout.
    const maxDurationMs = SPEECH_START_TIMEOUT_MS + (text.length * MAX_MS_PER_CHARACTER) / options.rate;
    const startTimer = setTimeout(handleTimeout, SPEECH_START_TIMEOUT_MS);
    const endTimer = setTimeout(handleTimeout, maxDurationMs);
    signal.addEventListener("abort", handleAbort);

    speech.speak(text, {
      ...options,
      onStart: () => clearTimeout(startTimer),
      onDone: () => finishChunk("completed"),
      onStopped: () => finishChunk("interrupted"),
      onError: () => finishChunk("failed"),
    });

    function handleTimeout(): void {
      finishChunk("failed");
      void speech.stop();
    }

    function handleAbort(): void {
      finishChunk("interrupted");
      void speech.stop();
    }

    function finishChunk(outcome: SpeechOutcome): void {
      clearTimeout(startTimer);
      clearTimeout(endTimer);
      signal.removeEventListener("abort", handleAbort);
      resolve(outcome);
    }
  });
}
