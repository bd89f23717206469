import { createNoiseFloorTracker } from "../audio/noiseFloor";
import type { PcmBuffer } from "../services/pcmStream";
import { concatenateSamples, getDurationMs } from "./pcm";
import { createSpeechBandMeter } from "./speechBandMeter";

export type SpeechChunk = PcmBuffer & { offsetMs: number };
type Frame = { samples: Float32Array; decibels: number; isVoiced: boolean };

export const MAX_CHUNK_MS = 10_000;
const FRAME_MS = 50;
const NOISE_WINDOW_MS = 5000;
/** Low, because the server rejects noise that passes, while speech that does not pass is lost. */
const VOICE_MARGIN_DECIBELS = 4;
const FULL_LEVEL_MARGIN_DECIBELS = 30;
/** Kept before the first voiced frame, for soft onsets. */
const LEAD_IN_MS = 1000;
/** A chunk shorter than `SENTENCE_MS` ends only at a long pause, because fragments translate badly. */
const SENTENCE_MS = 4000;
const SHORT_PAUSE_MS = 600;
const LONG_PAUSE_MS = 1200;

/** Cuts an uninterrupted stream into chunks of speech at its pauses, and discards the silence between them. */
export class SpeechChunker {
  /** How far the newest frame is above the background, from 0 to 1. */
  inputLevel = 0;

  private frames: Frame[] = [];
  private partialFrame: Float32Array = new Float32Array(0);
  private readonly trackNoiseFloor = createNoiseFloorTracker(NOISE_WINDOW_MS / FRAME_MS);
  private readonly measureDecibels: (frame: Float32Array) => number;

  constructor(
    private readonly sampleRate: number,
    /** The position of the first buffered sample in the recording. */
    private offsetMs: number,
    private readonly onChunk: (chunk: SpeechChunk) => void,
  ) {
    this.measureDecibels = createSpeechBandMeter(sampleRate);
  }

  appendSamples(samples: Float32Array): void {
    const frameLength = Math.floor((this.sampleRate * FRAME_MS) / 1000);
    let remainder = concatenateSamples([this.partialFrame, samples]);
    while (remainder.length >= frameLength) {
      this.appendFrame(remainder.subarray(0, frameLength));
      this.cutCompletedFrames();
      remainder = remainder.subarray(frameLength);
    }
    this.partialFrame = remainder;
  }

  /** Emits the speech that is still buffered. The chunker takes no samples afterwards. */
  finishStream(): void {
    this.frames.push({ samples: this.partialFrame, decibels: -Infinity, isVoiced: false });
    this.cutFrames(this.frames.length);
  }

  private appendFrame(samples: Float32Array): void {
    const decibels = this.measureDecibels(samples);
    const noiseFloor = this.trackNoiseFloor(decibels);
    this.inputLevel = Math.min(1, Math.max(0, (decibels - noiseFloor) / FULL_LEVEL_MARGIN_DECIBELS));
    this.frames.push({ samples, decibels, isVoiced: false });
    // Earlier frames are judged again, because a stream that starts in mid-word shows its noise floor only later.
    for (const frame of this.frames) frame.isVoiced ||= frame.decibels > noiseFloor + VOICE_MARGIN_DECIBELS;
  }

  private cutCompletedFrames(): void {
    const bufferedMs = this.frames.length * FRAME_MS;
    const speechEndMs = (this.frames.findLastIndex((frame) => frame.isVoiced) + 1) * FRAME_MS;
    const requiredPauseMs = speechEndMs < SENTENCE_MS ? LONG_PAUSE_MS : SHORT_PAUSE_MS;

    if (speechEndMs === 0 && bufferedMs > LEAD_IN_MS) this.cutFrames((bufferedMs - LEAD_IN_MS) / FRAME_MS);
    else if (bufferedMs - speechEndMs >= requiredPauseMs) this.cutFrames(this.frames.length);
    else if (bufferedMs >= MAX_CHUNK_MS) this.cutFrames(findQuietestBoundary(this.frames));
  }

  /** Removes the oldest `frameCount` frames, and emits them if any is voiced. */
  private cutFrames(frameCount: number): void {
    const frames = this.frames.splice(0, frameCount);
    const samples = concatenateSamples(frames.map((frame) => frame.samples));
    const chunk = { samples, sampleRate: this.sampleRate, offsetMs: this.offsetMs };
    this.offsetMs += getDurationMs(chunk);
    if (frames.some((frame) => frame.isVoiced)) this.onChunk(chunk);
  }
}

/** Returns the index, in the second half of `frames`, where three frames in a row are quietest: between two words. */
function findQuietestBoundary(frames: Frame[]): number {
  const startIndex = Math.floor(frames.length / 2);
  const levels = frames.slice(startIndex).map((frame) => frame.decibels);
  const peaks = levels.map((_, index) => Math.max(...levels.slice(Math.max(0, index - 1), index + 2)));
  return startIndex + peaks.lastIndexOf(Math.min(...peaks));
}
