import { impactAsync, ImpactFeedbackStyle } from "expo-haptics";
import { useCallback, useRef, useState } from "react";
import { type SharedValue, useSharedValue } from "react-native-reanimated";
import { i18n } from "../i18n/i18n";
import { showToast } from "../ui/toast";
import { type Clip, deleteClip, type MeterReading, recordClip } from "./clipRecorder";
import { useClipRecorder } from "./ClipRecorderProvider";
import { convertDecibelsToLevel } from "./inputLevel";
import { requestMicrophonePermission } from "./microphonePermission";
import { useKeepAwakeWhile } from "./useKeepAwakeWhile";
import { useOnScreenExit } from "./useOnScreenExit";

export type Recording = {
  isRecording: boolean;
  elapsedSeconds: number;
  /** The input level, from 0 to 1. */
  level: SharedValue<number>;
  /** Resolves when the recording ends: to its clip, or to null if it was refused, cancelled or failed. */
  startRecording: () => Promise<Clip | null>;
  stopRecording: () => void;
  cancelRecording: () => void;
};

type ActiveRecording = { stopController: AbortController; isCancelled: boolean };

/** The recording behind a talk button. Leaving the screen or the app cancels it. */
export function useRecording(): Recording {
  const recorder = useClipRecorder();
  const activeRecordingRef = useRef<ActiveRecording | null>(null);
  const [elapsedSeconds, setElapsedSeconds] = useState<number | null>(null);
  const level = useSharedValue(0);
  const isRecording = elapsedSeconds !== null;
  // The screen can lock after 30 s without a touch, which would cancel a recording that a tap started.
  useKeepAwakeWhile(isRecording);

  function handleMeterReading({ decibels, durationMs }: MeterReading): void {
    level.set(convertDecibelsToLevel(decibels));
    setElapsedSeconds(Math.floor(durationMs / 1000));
  }

  async function captureClip(activeRecording: ActiveRecording): Promise<Clip | null> {
    const stopSignal = activeRecording.stopController.signal;
    // The permission dialog takes the finger off the button, which stops a held recording before it has begun.
    if (!(await requestMicrophonePermission()) || stopSignal.aborted) return null;

    void impactAsync(ImpactFeedbackStyle.Medium);
    const clip = await recordClip(recorder, stopSignal, handleMeterReading);
    void impactAsync(ImpactFeedbackStyle.Light);

    if (!activeRecording.isCancelled) return clip;
    deleteClip(clip);
    return null;
  }

  async function startRecording(): Promise<Clip | null> {
    if (activeRecordingRef.current) return null;
    const activeRecording = { stopController: new AbortController(), isCancelled: false };
    activeRecordingRef.current = activeRecording;
    try {
      return await captureClip(activeRecording);
    } catch {
      if (!activeRecording.isCancelled) showToast(i18n.t("microphone.failed"));
      return null;
    } finally {
      activeRecordingRef.current = null;
      level.set(0);
      setElapsedSeconds(null);
    }
  }

  const stopRecording = useCallback(() => activeRecordingRef.current?.stopController.abort(), []);

  const cancelRecording = useCallback(() => {
    if (activeRecordingRef.current) activeRecordingRef.current.isCancelled = true;
    stopRecording();
  }, [stopRecording]);

  useOnScreenExit(cancelRecording);

  return {
    isRecording,
    elapsedSeconds: elapsedSeconds ?? 0,
    level,
    startRecording,
    stopRecording,
    cancelRecording,
  };
}
