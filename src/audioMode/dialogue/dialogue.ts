import type { AudioRecorder } from "expo-audio";
import type { LangCode } from "../../api/types";
import type { SpeechContent } from "../../audio/audioArbiter";

/** "idle" waits for a command; "waiting" waits for a tap inside one. */
export type StepState = "idle" | "waiting" | "listening" | "working" | "speaking";
/** What the screen shows during a step. An omitted text is the state's default. */
export type StepView = {
  state: StepState;
  title?: string;
  caption?: string;
  captionLanguage?: LangCode;
  hint?: string;
};

export type Passage = SpeechContent & { title?: string };

export type DialogueCamera = {
  /** Resolves once the camera is ready. */
  open: () => Promise<void>;
  close: () => void;
  enableTorch: () => void;
  /** Resolves to the URI of a temporary file. */
  takePicture: () => Promise<string>;
  /** Calls `onScan` with the content of each QR code in view, until the camera closes. */
  scanQrCodes: (onScan: (content: string) => void) => void;
};

/** All that a command needs from the screen, and what one command remembers for the next. */
export type Dialogue = {
  /** Shows `view` while `step` runs. A tap aborts `tapSignal`. Rejects with `DialogueEndedError` once the screen is left. */
  runStep: <Result>(view: StepView, step: (tapSignal: AbortSignal) => Promise<Result>) => Promise<Result>;
  recorder: AudioRecorder;
  showLevel: (level: number) => void;
  camera: DialogueCamera;
  /** The language of prompts: the home language, or English when nothing on the device can speak that. */
  language: LangCode;
  /** What "repeat" speaks. */
  lastPassages: Passage[];
  /** Where "reply" goes. */
  currentRoomId: string | null;
};
