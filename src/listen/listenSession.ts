/** Controls the one Listen session, for the Listen screen and for audio mode. Its state is in `useListenSession`. */
import { randomUUID } from "expo-crypto";
import type { LangCode } from "../api/types";
import { announceImmediately, speakText, stopSpeech } from "../audio/audioArbiter";
import { requestMicrophonePermission } from "../audio/microphonePermission";
import type { SpeechOutcome } from "../audio/synthesizeSpeech";
import { i18n } from "../i18n/i18n";
import { waitForState } from "../storage/waitForState";
import { createSession, type ListenSession, requestSummary } from "./api";
import { type FinalStatus, isCurrentSession, isLiveStatus, type ListenState, useListenSession } from "./listenStore";
import { MAX_RECORDING_MS, SessionRecorder } from "./SessionRecorder";
import { buildSpokenSummary, pollSummary, SUMMARY_INTERVAL_SECONDS } from "./summaries";
import { enqueueStop, useUploadQueue } from "./uploadQueue";

export type StartOutcome = "started" | "microphone_denied" | "cancelled";
/** "queued": uploads are delayed, and the queue saves the session in the background. */
export type StopOutcome = FinalStatus | "queued";

const { getState, setState } = useListenSession;

let startingSessionId: string | null = null;
let recorder: SessionRecorder | null = null;

useListenSession.subscribe(({ status }) => {
  if (status === "failed") recorder?.cancelCapture();
});

/** Closes any previous session and starts a new one. Rejects with an `ApiError` if the server does not create it. */
export async function startListening(sourceLang: LangCode): Promise<StartOutcome> {
  closeListenSession();
  const id = randomUUID();
  startingSessionId = id;
  setState({ status: "starting" });
  try {
    if (!(await requestMicrophonePermission())) return "microphone_denied";
    const session = await createSession({ id, sourceLang });
    if (startingSessionId !== id) return "cancelled";
    startRecorder(session);
    return "started";
  } finally {
    if (startingSessionId === id && !recorder) setState({ status: "idle" });
  }
}

/** Resolves when the microphone has closed, so that speech can follow. */
export async function pauseListening(): Promise<void> {
  if (!isLiveStatus(getState().status)) return;
  setState({ status: "paused", inputLevel: 0 });
  await recorder?.stopCapture();
}

export function resumeListening(): void {
  if (getState().status !== "paused") return;
  setState({ status: "listening" });
  recorder?.startCapture();
}

/** Speaks the summary with capture paused. Capture resumes afterwards, unless it was paused before. */
export async function speakSummary(): Promise<SpeechOutcome> {
  const { session, status, isSpeakingSummary } = getState();
  if (!session || isSpeakingSummary) return "interrupted";

  setState({ isSpeakingSummary: true });
  await pauseListening();
  if (!isCurrentSession(session.id)) return "interrupted";
  const outcome = await speakText({ text: buildSpokenSummary(session, status), language: session.targetLang });
  setState({ isSpeakingSummary: false });
  if (status !== "paused") resumeListening();
  return outcome;
}

/** Ends capture, and resolves when the outstanding chunks and the stop are sent or turn out to be delayed. */
export async function stopListening(): Promise<StopOutcome> {
  if (getState().isSpeakingSummary) stopSpeech();
  if (recorder && isLiveStatus(getState().status)) {
    setState({ status: "stopping", inputLevel: 0 });
    const captureEnd = recorder.stopCapture();
    enqueueStop(recorder.sessionId);
    await captureEnd;
  }
  await waitForState(useListenSession, ({ status, isDelayed }) => status !== "stopping" || isDelayed);
  return getStopOutcome(getState());
}

/** Returns to "idle". A live session is stopped first, and its uploads continue in the background. */
export function closeListenSession(): void {
  void stopListening();
  discardSession();
}

/** The account's part of Listen, for `shell/storedState.ts`. */
export const listenStorage = {
  loadState: useUploadQueue.loadState,
  resetState(): void {
    discardSession();
    useUploadQueue.resetState();
  },
};

function discardSession(): void {
  recorder?.cancelCapture();
  recorder = null;
  startingSessionId = null;
  setState(useListenSession.getInitialState());
}

function startRecorder(session: ListenSession): void {
  recorder = new SessionRecorder(session.id, {
    onProgress: (positionMs, inputLevel) => handleProgress(session.id, positionMs, inputLevel),
    onGapStart() {
      setState({ status: "interrupted", inputLevel: 0 });
      announceImmediately(i18n.t("listen.interrupted"));
    },
    onGapEnd() {
      setState({ status: "listening" });
      announceImmediately(i18n.t("listen.resumed"));
    },
  });
  useUploadQueue.setState({ unstoppedSessionId: session.id });
  recorder.startCapture();
  setState({ status: "listening", session });
}

function handleProgress(sessionId: string, positionMs: number, inputLevel: number): void {
  const elapsedSeconds = Math.floor(positionMs / 1000);
  const previousWindowIndex = Math.floor(getState().elapsedSeconds / SUMMARY_INTERVAL_SECONDS);
  const windowIndex = Math.floor(elapsedSeconds / SUMMARY_INTERVAL_SECONDS);
  setState({ elapsedSeconds, inputLevel });

  if (positionMs >= MAX_RECORDING_MS) void stopListening();
  else if (windowIndex > previousWindowIndex) void pollSummary(sessionId, requestSummary(sessionId));
}

function getStopOutcome({ status }: ListenState): StopOutcome {
  return status === "saved" || status === "empty" || status === "failed" ? status : "queued";
}
