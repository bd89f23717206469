import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { AppState } from "react-native";
import { runWithMicrophone } from "../audio/audioArbiter";
import { waitForTimeout } from "../audio/waitForTimeout";
import type { PcmBuffer } from "../services/pcmStream";
import { getServices } from "../services/services";
import { getDurationMs, isDigitalSilence } from "./pcm";

type CaptureListener = {
  onBuffer: (buffer: PcmBuffer) => void;
  /** Called repeatedly while no audio can be captured. The next buffer ends the interruption. */
  onInterruption: () => void;
};

// expo-audio reports no interruption of a stream: on iOS its buffers stop, and on Android they hold only zeros.
export const STALL_TIMEOUT_MS = 2000;
export const MUTE_TIMEOUT_MS = 3000;
export const REOPEN_DELAY_MS = 1000;
const KEEP_AWAKE_TAG = "listen";

/** Captures with the screen awake until `signal` aborts, and reopens the microphone after every interruption. */
export async function captureAudio(listener: CaptureListener, signal: AbortSignal): Promise<void> {
  await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(console.warn);
  while (!signal.aborted) {
    if (AppState.currentState !== "background") {
      // Opening fails for as long as a call holds the microphone, which is an interruption like any other.
      await runWithMicrophone(() => streamAudioUntilInterrupted(listener, signal)).catch(() => {});
    }
    if (!signal.aborted) listener.onInterruption();
    await waitForTimeout(REOPEN_DELAY_MS, signal);
  }
  await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(console.warn);
}

/** Resolves when `signal` aborts, the buffers stop, or the app goes to the background, where it may not record. */
async function streamAudioUntilInterrupted(listener: CaptureListener, signal: AbortSignal): Promise<void> {
  let bufferCount = 0;
  let mutedMs = 0;
  const stream = await getServices().openPcmStream((buffer) => {
    if (signal.aborted) return;
    bufferCount += 1;
    mutedMs = isDigitalSilence(buffer) ? mutedMs + getDurationMs(buffer) : 0;
    // A muted stream stays open, because Android unmutes it when the call ends.
    if (mutedMs >= MUTE_TIMEOUT_MS) listener.onInterruption();
    else listener.onBuffer(buffer);
  });

  const streamController = new AbortController();
  const abortStream = (): void => streamController.abort();
  signal.addEventListener("abort", abortStream);
  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") abortStream();
  });

  let previousBufferCount = -1;
  while (bufferCount > previousBufferCount && !signal.aborted && !streamController.signal.aborted) {
    previousBufferCount = bufferCount;
    await waitForTimeout(STALL_TIMEOUT_MS, streamController.signal);
  }

  subscription.remove();
  signal.removeEventListener("abort", abortStream);
  stream.close();
}
