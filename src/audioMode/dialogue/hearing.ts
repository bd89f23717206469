import { onlineManager } from "@tanstack/react-query";
import { ApiError, isTransientError } from "../../api/errors";
import type { LangCode } from "../../api/types";
import { type Clip, deleteClip } from "../../audio/clipRecorder";
import { getServices } from "../../services/services";
import type { CapturedUtterance, UtteranceKind } from "../../services/speechInput";
import { transcribeClip } from "../../translation/api";
import type { Dialogue } from "./dialogue";
import { SpeechInputError, WorkCancelledError } from "./errors";
import { sayError, sayPrompt } from "./speaking";
import { isAppInBackground } from "./stepRunner";
import { runWork } from "./waiting";

/** Rejects with `SpeechInputError` when an answer could not be heard, so that no question is asked in vain. */
export async function requireSpeechInput(dialogue: Dialogue): Promise<void> {
  if (!onlineManager.isOnline()) throw new SpeechInputError("offline");
  const explainDialog = (): Promise<unknown> => sayPrompt(dialogue, "audioMode.permissions.microphone");
  if (!(await getServices().speechInput.requestAccess(explainDialog))) throw new SpeechInputError("microphoneDenied");
}

/** Resolves to the text of one utterance. When there is none, says why and resolves to null. */
export async function hearUtterance(
  dialogue: Dialogue,
  kind: UtteranceKind,
  language: LangCode,
): Promise<string | null> {
  let recordedClip: Clip | undefined;
  try {
    const utterance = await dialogue.runStep({ state: "listening" }, async (tapSignal) => {
      const capturedUtterance = await captureUtterance(dialogue, kind, tapSignal);
      if (capturedUtterance && "clip" in capturedUtterance) recordedClip = capturedUtterance.clip;
      return capturedUtterance;
    });
    if (!utterance || isAppInBackground()) throw new ApiError("no_speech", "no utterance was completed");
    if ("text" in utterance) return utterance.text;
    return await runWork(dialogue, (signal) => transcribeClip(utterance.clip, language, signal));
  } catch (error) {
    await explainHearingFailure(dialogue, error);
    return null;
  } finally {
    if (recordedClip) deleteClip(recordedClip);
  }
}

async function captureUtterance(
  { recorder, showLevel }: Dialogue,
  kind: UtteranceKind,
  stopSignal: AbortSignal,
): Promise<CapturedUtterance | null> {
  try {
    return await getServices().speechInput.captureUtterance({ kind, recorder, stopSignal, onLevel: showLevel });
  } catch {
    throw new SpeechInputError("microphoneFailed");
  }
}

async function explainHearingFailure(dialogue: Dialogue, error: unknown): Promise<unknown> {
  if (error instanceof WorkCancelledError) return sayPrompt(dialogue, "audioMode.cancelled");
  if (!(error instanceof ApiError)) throw error;
  if (isTransientError(error)) throw new SpeechInputError(error.code === "offline" ? "offline" : "serverDown");
  return error.code === "no_speech" ? sayPrompt(dialogue, "errors.no_speech") : sayError(dialogue, error);
}
