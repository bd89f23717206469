import type { AudioRecorder } from "expo-audio";
import type { UploadFile } from "./fileStorage";

export type UtteranceKind = "command" | "dictation";
export type CapturedUtterance = { clip: UploadFile } | { text: string };

export type CaptureRequest = {
  kind: UtteranceKind;
  recorder: AudioRecorder;
  stopSignal: AbortSignal;
  /** Receives the input level, from 0 to 1. */
  onLevel: (level: number) => void;
};

/** Where Audio mode gets the user's utterances from. */
export type SpeechInput = {
  /** Awaits `explainDialog` before a permission dialog opens, and resolves to whether access is granted. */
  requestAccess: (explainDialog: () => Promise<unknown>) => Promise<boolean>;
  /** Resolves at the end of speech or when `stopSignal` aborts, and to null when nothing was said. */
  captureUtterance: (request: CaptureRequest) => Promise<CapturedUtterance | null>;
};
