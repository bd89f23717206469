import type { LangCode } from "../../api/types";
import {
  closeListenSession,
  pauseListening,
  resumeListening,
  startListening,
  stopListening,
  type StopOutcome,
} from "../../listen/listenSession";
import { isLiveStatus, useListenSession } from "../../listen/listenStore";
import { buildSpokenSummary } from "../../listen/summaries";
import { waitForState } from "../../storage/waitForState";
import type { Dialogue } from "../dialogue/dialogue";
import { SpeechInputError, StopRequestedError } from "../dialogue/errors";
import { askChoice, askLanguage } from "../dialogue/questions";
import { buildPrompt, type PromptKey, sayPrompt, sayResult, speakResult } from "../dialogue/speaking";
import { isAppInBackground } from "../dialogue/stepRunner";
import { chooseOptionByTap } from "../dialogue/tapMenu";
import { commitChange, runWork } from "../dialogue/waiting";

const STOP_PROMPTS: Record<StopOutcome, PromptKey> = {
  saved: "translation.savedToHistory",
  queued: "listen.queued",
  empty: "listen.nothingHeard",
  failed: "errors.not_found",
};

export async function runListen(dialogue: Dialogue, namedLanguage?: LangCode): Promise<void> {
  const language = namedLanguage ?? (await askLanguage(dialogue, "audioMode.listen.askLanguage"));
  try {
    const startOutcome = await runWork(dialogue, () => startListening(language));
    if (startOutcome === "microphone_denied") throw new SpeechInputError("microphoneDenied");
    // The instruction and the haptic need a closed microphone.
    await pauseListening();

    do {
      await sayPrompt(dialogue, "audioMode.listen.started");
      await captureAudioUntilTap(dialogue);
    } while (isSessionLive() && (await summarizeAndAskToContinue(dialogue)));

    await sayResult(dialogue, STOP_PROMPTS[await commitChange(dialogue, stopListening)]);
  } finally {
    await pauseListening();
    closeListenSession();
  }
}

function isSessionLive(): boolean {
  return isLiveStatus(useListenSession.getState().status);
}

/** Also resolves when the session stops itself. In the background, the session marks a gap and resumes on its own. */
async function captureAudioUntilTap(dialogue: Dialogue): Promise<void> {
  const caption = buildPrompt(dialogue.language, "audioMode.listen.following").text;
  const hint = buildPrompt(dialogue.language, "audioMode.listen.tapToPause").text;
  do {
    await dialogue.runStep({ state: "listening", caption, hint }, async (tapSignal) => {
      const unsubscribe = useListenSession.subscribe(({ inputLevel }) => dialogue.showLevel(inputLevel));
      resumeListening();
      await waitForState(useListenSession, ({ status }) => !isLiveStatus(status), tapSignal);
      unsubscribe();
    });
  } while (isAppInBackground());
  await pauseListening();
}

async function summarizeAndAskToContinue(dialogue: Dialogue): Promise<boolean> {
  const { session, status } = useListenSession.getState();
  if (session)
    await speakResult(dialogue, [{ text: buildSpokenSummary(session, status), language: session.targetLang }]);

  try {
    const question = { prompt: "audioMode.continueOrStop", help: "audioMode.help.listen" } as const;
    return (await askChoice(dialogue, question, ["continue", "listen", "yes", "no"])) !== "no";
  } catch (error) {
    if (error instanceof StopRequestedError) return false;
    if (!(error instanceof SpeechInputError)) throw error;
    // Capture works offline, so the session goes on unless the user stops it.
    const option = await chooseOptionByTap(dialogue, [
      { label: "audioMode.listen.continue" },
      { label: "audioMode.listen.stop" },
    ]);
    return option?.label !== "audioMode.listen.stop";
  }
}
