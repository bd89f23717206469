import { MAX_CLIP_DURATION_MS, type MeterReading } from "../audio/clipRecorder";
import { DIGITAL_SILENCE_DECIBELS } from "../audio/noiseFloor";
import type { UtteranceKind } from "../services/speechInput";

export type TurnStatus = "open" | "ended" | "silent";

/** People pause to think while they dictate. */
export const TURN_LIMITS = {
  command: { endPauseMs: 1000, maxDurationMs: 10_000 },
  dictation: { endPauseMs: 2000, maxDurationMs: MAX_CLIP_DURATION_MS },
};
export const SILENCE_TIMEOUT_MS = 7000;

const MIN_SPEECH_DECIBELS = -50;
const SPEECH_OVER_NOISE_DECIBELS = 12;
/** A single loud reading is a click or a knock. */
const MIN_SPEECH_READING_COUNT = 2;
/** The meter needs a few readings to rise to the level of the room. */
const OUTLIER_READING_COUNT = 2;

/** Decides from the `readings` so far whether the speaker has finished. */
export function getTurnStatus(readings: MeterReading[], kind: UtteranceKind): TurnStatus {
  const { endPauseMs, maxDurationMs } = TURN_LIMITS[kind];
  const durationMs = readings.at(-1)?.durationMs ?? 0;
  if (durationMs >= maxDurationMs) return "ended";

  const speechEndMs = findSpeechEndMs(readings);
  if (speechEndMs !== null) return durationMs - speechEndMs >= endPauseMs ? "ended" : "open";

  // Steady noise can hide speech from the meter, so only a quiet recording counts as silent.
  const audibleCount = readings.filter(({ decibels }) => decibels >= MIN_SPEECH_DECIBELS).length;
  return durationMs >= SILENCE_TIMEOUT_MS && audibleCount < MIN_SPEECH_READING_COUNT ? "silent" : "open";
}

function findSpeechEndMs(readings: MeterReading[]): number | null {
  const thresholdDecibels = Math.max(MIN_SPEECH_DECIBELS, estimateNoiseDecibels(readings) + SPEECH_OVER_NOISE_DECIBELS);
  const speechTimesMs = readings
    .filter(({ decibels }) => decibels >= thresholdDecibels)
    .map(({ durationMs }) => durationMs);
  return speechTimesMs.length >= MIN_SPEECH_READING_COUNT ? Math.max(...speechTimesMs) : null;
}

function estimateNoiseDecibels(readings: MeterReading[]): number {
  const levels = readings.map(({ decibels }) => decibels);
  // A recorder reports digital silence until its input has started.
  const startIndex = levels.findIndex((decibels) => decibels > DIGITAL_SILENCE_DECIBELS);
  const sortedLevels = levels.slice(Math.max(0, startIndex)).sort((first, second) => first - second);
  return sortedLevels[OUTLIER_READING_COUNT] ?? Infinity;
}
