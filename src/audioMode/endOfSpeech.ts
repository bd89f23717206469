import { MAX_CLIP_DURATION_MS, type MeterReading } from "../audio/clipRecorder";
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
/** A recorder's first readings can be digital silence, far below the room's noise. */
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
  const sortedDecibels = readings.map(({ decibels }) => decibels).sort((first, second) => first - second);
  const noiseDecibels = sortedDecibels[OUTLIER_READING_COUNT] ?? Infinity;
  const thresholdDecibels = Math.max(MIN_SPEECH_DECIBELS, noiseDecibels + SPEECH_OVER_NOISE_DECIBELS);
  const speechTimesMs = readings
    .filter(({ decibels }) => decibels >= thresholdDecibels)
    .map(({ durationMs }) => durationMs);
  return speechTimesMs.length >= MIN_SPEECH_READING_COUNT ? Math.max(...speechTimesMs) : null;
}
