/** Gives the device's audio to one user at a time: the microphone first, then speech, then announcements. */
import { setAudioModeAsync } from "expo-audio";
import type { LangCode } from "../api/types";
import { getServices } from "../services/services";
import { type SpeechOutcome, synthesizeSpeech } from "./synthesizeSpeech";

export type SpeechContent = { text: string; language: LangCode; idiomNote?: string | null };

/** Longer than a clip. A Listen session holds the microphone for hours, and its backlog would be out of date. */
export const MAX_ANNOUNCEMENT_AGE_MS = 90_000;

let speechController: AbortController | null = null;
let microphoneUserCount = 0;
let pendingAnnouncements: { text: string; expiresAt: number }[] = [];

/** Speaks `content`, then its idiom note, replacing any current speech. Nothing is spoken into an open microphone. */
export async function speakText(content: SpeechContent, signal?: AbortSignal): Promise<SpeechOutcome> {
  if (microphoneUserCount > 0 || signal?.aborted) return "interrupted";
  stopSpeech();
  const controller = new AbortController();
  speechController = controller;
  const abortSpeech = (): void => controller.abort();
  signal?.addEventListener("abort", abortSpeech);

  try {
    await applyAudioMode();
    return await synthesizeSpeech([content.text, content.idiomNote ?? ""], content.language, controller.signal);
  } catch {
    return "failed";
  } finally {
    signal?.removeEventListener("abort", abortSpeech);
    if (speechController === controller) speechController = null;
    flushAnnouncements();
  }
}

export function stopSpeech(): void {
  speechController?.abort();
}

/** Stops speech and runs `capture`, which may open the microphone until it settles. */
export async function runWithMicrophone<Result>(capture: () => Promise<Result>): Promise<Result> {
  microphoneUserCount += 1;
  try {
    stopSpeech();
    await getServices().speech.stop();
    await applyAudioMode();
    return await capture();
  } finally {
    microphoneUserCount -= 1;
    // A refused mode change, as during a phone call, must not discard the recording. Speech sets the mode again.
    await applyAudioMode().catch(console.warn);
    flushAnnouncements();
  }
}

/** Has the screen reader say `text` politely, once recording and speech have ended. */
export function announceText(text: string): void {
  pendingAnnouncements.push({ text, expiresAt: Date.now() + MAX_ANNOUNCEMENT_AGE_MS });
  flushAnnouncements();
}

/** Announces `text` even while the microphone is open. It may be recorded, so use it only for news about the capture. */
export function announceImmediately(text: string): void {
  getServices().screenReader.announceText(text);
}

function flushAnnouncements(): void {
  if (microphoneUserCount > 0 || speechController) return;
  for (const { text, expiresAt } of pendingAnnouncements) {
    if (Date.now() < expiresAt) announceImmediately(text);
  }
  pendingAnnouncements = [];
}

// expo-audio resets omitted fields, and iOS plays speech quietly while `allowsRecording` is true.
function applyAudioMode(): Promise<void> {
  return setAudioModeAsync({
    allowsRecording: microphoneUserCount > 0,
    allowsBackgroundRecording: false,
    playsInSilentMode: true,
    interruptionMode: "doNotMix",
    shouldPlayInBackground: false,
    shouldRouteThroughEarpiece: false,
  });
}
