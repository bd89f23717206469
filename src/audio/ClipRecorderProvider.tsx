import { type AudioRecorder, useAudioRecorder } from "expo-audio";
import { createContext, type ReactNode, useContext } from "react";
import { RECORDING_OPTIONS } from "./clipRecorder";

const ClipRecorderContext = createContext<AudioRecorder | null>(null);

/** Mounted above all screens, because expo-audio releases a recorder on unmount, before `recordClip` can stop it. */
export function ClipRecorderProvider({ children }: { children: ReactNode }): ReactNode {
  const recorder = useAudioRecorder(RECORDING_OPTIONS);
  return <ClipRecorderContext value={recorder}>{children}</ClipRecorderContext>;
}

export function useClipRecorder(): AudioRecorder {
  const recorder = useContext(ClipRecorderContext);
  if (!recorder) throw new Error("useClipRecorder was called outside ClipRecorderProvider");
  return recorder;
}
