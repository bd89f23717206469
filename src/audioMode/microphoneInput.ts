import { getRecordingPermissionsAsync } from "expo-audio";
import { deleteClip, type MeterReading, recordClip } from "../audio/clipRecorder";
import { convertDecibelsToLevel } from "../audio/inputLevel";
import { requestMicrophonePermission } from "../audio/microphonePermission";
import type { SpeechInput } from "../services/speechInput";
import { getTurnStatus } from "./endOfSpeech";

export const microphoneInput: SpeechInput = {
  async requestAccess(explainDialog) {
    const { granted, canAskAgain } = await getRecordingPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    await explainDialog();
    return requestMicrophonePermission();
  },

  async captureUtterance({ kind, recorder, stopSignal, onLevel }) {
    if (stopSignal.aborted) return null;
    const readings: MeterReading[] = [];
    const stopController = new AbortController();
    stopSignal.addEventListener("abort", () => stopController.abort());

    const clip = await recordClip(recorder, stopController.signal, (reading) => {
      readings.push(reading);
      onLevel(convertDecibelsToLevel(reading.decibels));
      if (getTurnStatus(readings, kind) !== "open") stopController.abort();
    });

    if (getTurnStatus(readings, kind) !== "silent") return { clip };
    deleteClip(clip);
    return null;
  },
};
