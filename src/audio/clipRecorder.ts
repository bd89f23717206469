import { type AudioRecorder, type RecordingOptions, RecordingPresets } from "expo-audio";
import type { UploadFile } from "../services/fileStorage";
import { getServices } from "../services/services";
import { runWithMicrophone } from "./audioArbiter";
import { waitForTimeout } from "./waitForTimeout";

export type Clip = UploadFile;
export type MeterReading = { decibels: number; durationMs: number };

export const MAX_CLIP_DURATION_MS = 60_000;
const METER_INTERVAL_MS = 100;
const SILENCE_DECIBELS = -160;

export const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

/** Records mono AAC until `stopSignal` aborts or `MAX_CLIP_DURATION_MS` passes. The caller must `deleteClip` it. */
export function recordClip(
  recorder: AudioRecorder,
  stopSignal: AbortSignal,
  onMeterReading: (reading: MeterReading) => void,
): Promise<Clip> {
  return runWithMicrophone(async () => {
    // Without options iOS reuses the previous file, which would overwrite a clip that is kept for Retry.
    await recorder.prepareToRecordAsync(RECORDING_OPTIONS);
    try {
      recorder.record();
      await pollMeter(recorder, stopSignal, onMeterReading);
    } finally {
      await recorder.stop();
    }
    if (!recorder.uri) throw new Error("recorder.uri is empty after stop");
    return { uri: recorder.uri, name: "clip.m4a", type: "audio/mp4" };
  });
}

export function deleteClip(clip: Clip): void {
  getServices().files.deleteTemporaryFile(clip.uri);
}

async function pollMeter(
  recorder: AudioRecorder,
  stopSignal: AbortSignal,
  onMeterReading: (reading: MeterReading) => void,
): Promise<void> {
  const startedAt = Date.now();
  while (!stopSignal.aborted && Date.now() - startedAt < MAX_CLIP_DURATION_MS) {
    onMeterReading({ decibels: recorder.getStatus().metering ?? SILENCE_DECIBELS, durationMs: Date.now() - startedAt });
    await waitForTimeout(METER_INTERVAL_MS, stopSignal);
  }
}
