import { create } from "zustand";
import type { ListenChunk, ListenSession } from "./api";

const LIVE_STATUSES = ["listening", "interrupted", "paused"] as const;

/** "empty": no speech was heard, so nothing was saved. "failed": the server no longer has the session. */
export type FinalStatus = "saved" | "empty" | "failed";
export type ListenStatus = "idle" | "starting" | (typeof LIVE_STATUSES)[number] | "stopping" | FinalStatus;

export type ListenState = {
  status: ListenStatus;
  /** The server's newest answer, with the summary. Null until the session has started. */
  session: ListenSession | null;
  lines: ListenChunk[];
  /** The position in the recording. It includes interruptions and excludes pauses. */
  elapsedSeconds: number;
  /** From 0 to 1. */
  inputLevel: number;
  isSpeakingSummary: boolean;
  /** True from a failed upload until the queue is empty again. */
  isDelayed: boolean;
  /** Why the newest upload attempt failed, or null if it succeeded. */
  uploadError: unknown;
};

/** Changes ten times a second during capture, so components read it through selectors. */
export const useListenSession = create<ListenState>(() => ({
  status: "idle",
  session: null,
  lines: [],
  elapsedSeconds: 0,
  inputLevel: 0,
  isSpeakingSummary: false,
  isDelayed: false,
  uploadError: null,
}));

/** Whether the session has started and has not been stopped. */
export function isLiveStatus(status: ListenStatus): boolean {
  return LIVE_STATUSES.some((liveStatus) => liveStatus === status);
}

/** False for a session that was closed and whose uploads continue in the background. */
export function isCurrentSession(sessionId: string): boolean {
  return useListenSession.getState().session?.id === sessionId;
}
