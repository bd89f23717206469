import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useProfile } from "../../api/account";
import { announceText } from "../../audio/audioArbiter";
import { type Clip, deleteClip } from "../../audio/clipRecorder";
import { useIsMicrophoneDenied } from "../../audio/microphonePermission";
import { type Recording, useRecording } from "../../audio/useRecording";
import { useWorkingNotice } from "../../audio/useWorkingNotice";
import { transcribeClip } from "../../translation/api";
import { getDraft, saveDraft } from "../sync/drafts";

export type DictationState =
  | { status: "idle" | "recording" | "working" | "denied" }
  | { status: "failed"; error: Error; retryTranscription: () => void };

export type Dictation = {
  state: DictationState;
  recording: Recording;
  startDictation: () => Promise<void>;
  dismissFailure: () => void;
};

/** Appends speech to the room's draft, for review. A failed transcription keeps its clip for a retry. */
export function useDictation(roomId: string): Dictation {
  const { homeLanguage } = useProfile();
  const recording = useRecording();
  const isMicrophoneDenied = useIsMicrophoneDenied();
  const [wasRequested, setWasRequested] = useState(false);
  const transcription = useMutation({
    mutationFn: (clip: Clip) => transcribeClip(clip, homeLanguage),
    onSuccess: (text, clip) => {
      deleteClip(clip);
      saveDraft(roomId, `${getDraft(roomId).trimEnd()} ${text}`.trim());
      announceText(text);
    },
  });
  useWorkingNotice(transcription.isPending);

  const lastClip = transcription.variables;
  useEffect(() => {
    if (lastClip) return () => deleteClip(lastClip);
  }, [lastClip]);

  async function startDictation(): Promise<void> {
    setWasRequested(true);
    const clip = await recording.startRecording();
    if (clip) transcription.mutate(clip);
  }

  function dismissFailure(): void {
    setWasRequested(false);
    if (transcription.isError) transcription.reset();
  }

  function getState(): DictationState {
    if (recording.isRecording) return { status: "recording" };
    if (transcription.isPending) return { status: "working" };
    if (transcription.isError) {
      const { error, variables: clip } = transcription;
      return { status: "failed", error, retryTranscription: () => transcription.mutate(clip) };
    }
    return { status: wasRequested && isMicrophoneDenied ? "denied" : "idle" };
  }

  return { state: getState(), recording, startDictation, dismissFailure };
}
