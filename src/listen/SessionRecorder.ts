import type { PcmBuffer } from "../services/pcmStream";
import { captureAudio } from "./captureAudio";
import { encodeWav, getDurationMs, isDigitalSilence } from "./pcm";
import { SpeechChunker } from "./SpeechChunker";
import { enqueueChunk } from "./uploadQueue";

export const MAX_RECORDING_MS = 3 * 60 * 60 * 1000;

type RecorderListener = {
  onProgress: (positionMs: number, inputLevel: number) => void;
  onGapStart: () => void;
  onGapEnd: () => void;
};

/** Queues a session's speech and gaps in one number sequence. Its clock is the captured audio plus the gaps. */
export class SessionRecorder {
  private positionMs = 0;
  private nextChunkNumber = 0;
  private chunker: SpeechChunker | null = null;
  private lastBufferAt = 0;
  private isInGap = false;
  private captureController = new AbortController();
  private capture = Promise.resolve();

  constructor(
    readonly sessionId: string,
    private readonly listener: RecorderListener,
  ) {}

  startCapture(): void {
    this.captureController = new AbortController();
    this.lastBufferAt = Date.now();
    const { signal } = this.captureController;
    // The previous stream closes first, because on iOS closing it deactivates the audio session.
    this.capture = this.capture.then(() =>
      captureAudio({ onBuffer: (buffer) => this.appendBuffer(buffer), onInterruption: () => this.startGap() }, signal),
    );
  }

  /** Queues what is buffered at once, and resolves when the microphone has closed. */
  stopCapture(): Promise<void> {
    this.cancelCapture();
    this.finishChunker();
    if (this.isInGap) this.finishGap();
    return this.capture;
  }

  /** Closes the microphone and queues nothing more. */
  cancelCapture(): void {
    this.captureController.abort();
  }

  private appendBuffer(buffer: PcmBuffer): void {
    if (this.isInGap) {
      if (isDigitalSilence(buffer)) return;
      this.finishGap();
      this.listener.onGapEnd();
    }
    this.chunker ??= new SpeechChunker(buffer.sampleRate, this.positionMs, (chunk) =>
      this.enqueueNextChunk(chunk.offsetMs, getDurationMs(chunk), encodeWav(chunk)),
    );
    this.chunker.appendSamples(buffer.samples);
    this.positionMs += getDurationMs(buffer);
    this.lastBufferAt = Date.now();
    this.listener.onProgress(Math.min(this.positionMs, MAX_RECORDING_MS), this.chunker.inputLevel);
  }

  private finishChunker(): void {
    this.chunker?.finishStream();
    this.chunker = null;
  }

  private startGap(): void {
    if (this.isInGap) return;
    this.isInGap = true;
    this.finishChunker();
    this.listener.onGapStart();
  }

  private finishGap(): void {
    const durationMs = Math.max(0, Date.now() - this.lastBufferAt);
    this.enqueueNextChunk(this.positionMs, durationMs, null);
    this.positionMs += durationMs;
    this.isInGap = false;
  }

  private enqueueNextChunk(offsetMs: number, durationMs: number, wav: Uint8Array<ArrayBuffer> | null): void {
    if (offsetMs >= MAX_RECORDING_MS) return;
    const number = this.nextChunkNumber++;
    enqueueChunk(this.sessionId, { number, offsetMs: Math.floor(offsetMs), durationMs: Math.floor(durationMs) }, wav);
  }
}
