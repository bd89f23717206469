/** Sends chunks, gaps and stops in order. The queue is stored on the device, so it outlasts the screen and the app. */
import { onlineManager } from "@tanstack/react-query";
import { getErrorCode, isTransientError } from "../api/errors";
import { waitForTimeout } from "../audio/waitForTimeout";
import { getServices } from "../services/services";
import { createPersistedStore } from "../storage/createPersistedStore";
import { type ChunkPosition, finishSession, type ListenChunk, reportGap, uploadChunk } from "./api";
import { isCurrentSession } from "./listenStore";
import {
  handleChunkStored,
  handleQueueEmptied,
  handleSessionFinished,
  handleSessionRejected,
  handleUploadDelayed,
} from "./uploadResults";

/** A chunk without an audio file is a gap. */
type ChunkEntry = { type: "chunk"; sessionId: string; position: ChunkPosition };
type QueueEntry = ChunkEntry | { type: "stop"; sessionId: string };
type UploadQueue = { entries: QueueEntry[]; unstoppedSessionId: string | null };

const MAX_RETRY_DELAY_MS = 15_000;
const FIRST_RETRY_DELAY_MS = 1000;
const MAX_SERVER_ERRORS_PER_CHUNK = 3;

export const useUploadQueue = createPersistedStore<UploadQueue>("listenQueue", {
  entries: [],
  unstoppedSessionId: null,
});

let pendingWrites: Promise<void> = Promise.resolve();
let isUploading = false;

export function enqueueChunk(sessionId: string, position: ChunkPosition, wav: Uint8Array<ArrayBuffer> | null): void {
  const entry: ChunkEntry = { type: "chunk", sessionId, position };
  if (wav) {
    // A failed write, as on a full disk, leaves a gap.
    const write = getServices().files.writeFile(getAudioPath(entry), wav).catch(console.warn);
    pendingWrites = pendingWrites.then(() => write);
  }
  enqueueEntry(entry);
}

export function enqueueStop(sessionId: string): void {
  enqueueEntry({ type: "stop", sessionId });
  useUploadQueue.setState({ unstoppedSessionId: null });
}

/** Uploads what an earlier run of the app left behind, and stops the session during which it was killed. */
export function resumeUploads(): void {
  const { unstoppedSessionId } = useUploadQueue.getState();
  if (unstoppedSessionId && !isCurrentSession(unstoppedSessionId)) enqueueStop(unstoppedSessionId);
  void uploadEntries();
}

function enqueueEntry(entry: QueueEntry): void {
  useUploadQueue.setState(({ entries }) => ({ entries: [...entries, entry] }));
  void uploadEntries();
}

function getFirstEntry(): QueueEntry | undefined {
  return useUploadQueue.getState().entries[0];
}

function getAudioPath({ sessionId, position }: ChunkEntry): string {
  return `listen/${sessionId}-${position.number}.wav`;
}

async function uploadEntries(): Promise<void> {
  if (isUploading) return;
  isUploading = true;
  for (let entry = getFirstEntry(); entry; entry = getFirstEntry()) {
    await sendWithRetries(entry);
    // The file goes first: if the app is killed in between, the server answers the repeated number with its chunk.
    if (entry.type === "chunk") await getServices().files.deleteFile(getAudioPath(entry)).catch(console.warn);
    if (entry === getFirstEntry()) useUploadQueue.setState(({ entries }) => ({ entries: entries.slice(1) }));
  }
  isUploading = false;
  handleQueueEmptied();
}

/** Resolves when the server has accepted or refused `entry`, or a sign-out has emptied the queue. */
async function sendWithRetries(entry: QueueEntry): Promise<void> {
  let retryDelayMs = FIRST_RETRY_DELAY_MS;
  let serverErrorCount = 0;
  await pendingWrites;

  while (entry === getFirstEntry()) {
    try {
      if (entry.type === "stop") return handleSessionFinished(await finishSession(entry.sessionId));
      return handleChunkStored(entry.sessionId, await sendChunk(entry, serverErrorCount));
    } catch (error) {
      if (entry !== getFirstEntry()) return;
      if (!isTransientError(error)) return handleSessionRejected(entry.sessionId, error);
      if (getErrorCode(error) === "server_error") serverErrorCount += 1;
      handleUploadDelayed(error);
    }
    await waitForRetry(retryDelayMs);
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
  }
}

/** Audio that the server refuses, or fails on repeatedly, becomes a gap, so that it cannot block the queue. */
async function sendChunk(entry: ChunkEntry, serverErrorCount: number): Promise<ListenChunk> {
  const uri = await getServices().files.getUri(getAudioPath(entry));
  try {
    if (uri) return await uploadChunk(entry.sessionId, entry.position, uri);
  } catch (error) {
    const isLastAttempt = getErrorCode(error) === "server_error" && serverErrorCount + 1 >= MAX_SERVER_ERRORS_PER_CHUNK;
    if (entry !== getFirstEntry() || (isTransientError(error) && !isLastAttempt)) throw error;
  }
  return reportGap(entry.sessionId, entry.position);
}

/** Ends early when the device reconnects or a sign-out empties the queue. */
async function waitForRetry(delayMs: number): Promise<void> {
  const controller = new AbortController();
  const unsubscribeFromNetwork = onlineManager.subscribe((isOnline) => {
    if (isOnline) controller.abort();
  });
  const unsubscribeFromQueue = useUploadQueue.subscribe(({ entries }) => {
    if (entries.length === 0) controller.abort();
  });
  await waitForTimeout(delayMs, controller.signal);
  unsubscribeFromNetwork();
  unsubscribeFromQueue();
}
