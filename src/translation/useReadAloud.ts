import { useEffect, useState } from "react";
import type { SpeechContent } from "../audio/audioArbiter";
import { splitSpeechText } from "../audio/splitSpeechText";
import { useKeepAwakeWhile } from "../audio/useKeepAwakeWhile";
import { useSpeech } from "../audio/useSpeech";

type ReadingMode = "toEnd" | "single";
/** A long passage is spoken in chunks, so that a pause does not return to its beginning. */
type Playback = { mode: ReadingMode | "paused"; passageIndex: number; chunkIndex: number };

export type ReadAloud = {
  /** The passage that is being read or is paused, or null. */
  passageIndex: number | null;
  passageCount: number;
  isReading: boolean;
  startReading: (passageIndex: number, mode?: ReadingMode) => void;
  pauseReading: () => void;
  resumeReading: () => void;
};

/** Reads `passages` in order. A null passage is not translated yet: while `isTranslating`, reading waits for it. */
export function useReadAloud(passages: (SpeechContent | null)[], isTranslating = false): ReadAloud {
  const { startSpeaking, stopSpeaking } = useSpeech();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const { text, language, idiomNote, isLastChunk } = (playback && getSpokenChunk(passages, playback)) ?? {};
  const passageCount = passages.length;
  const isReading = playback !== null && playback.mode !== "paused" && (text !== undefined || isTranslating);
  // `useSpeech` does not cover the time between two passages.
  useKeepAwakeWhile(isReading);

  useEffect(() => {
    if (!playback || playback.mode === "paused" || text === undefined || !language) return;
    let isCurrent = true;
    void startSpeaking({ text, language, idiomNote }).then((outcome) => {
      if (!isCurrent) return;
      if (outcome !== "completed") setPlayback({ ...playback, mode: "paused" });
      else if (!isLastChunk) setPlayback({ ...playback, chunkIndex: playback.chunkIndex + 1 });
      else setPlayback(advancePassage(playback, passageCount));
    });
    return () => {
      isCurrent = false;
      stopSpeaking();
    };
  }, [playback, text, language, idiomNote, isLastChunk, passageCount, startSpeaking, stopSpeaking]);

  return {
    passageIndex: playback?.passageIndex ?? null,
    passageCount,
    isReading,
    startReading: (passageIndex, mode = "toEnd") => setPlayback({ mode, passageIndex, chunkIndex: 0 }),
    pauseReading: () => setPlayback(playback && { ...playback, mode: "paused" }),
    resumeReading: () => setPlayback({ passageIndex: 0, chunkIndex: 0, ...playback, mode: "toEnd" }),
  };
}

function getSpokenChunk(
  passages: (SpeechContent | null)[],
  playback: Playback,
): (SpeechContent & { isLastChunk: boolean }) | null {
  const passage = passages[playback.passageIndex];
  if (!passage) return null;
  const [text = "", ...laterChunks] = splitSpeechText(passage.text).slice(playback.chunkIndex);
  const isLastChunk = laterChunks.length === 0;
  return { ...passage, text, idiomNote: isLastChunk ? passage.idiomNote : null, isLastChunk };
}

function advancePassage({ mode, passageIndex }: Playback, passageCount: number): Playback | null {
  const hasNextPassage = mode === "toEnd" && passageIndex + 1 < passageCount;
  return hasNextPassage ? { mode, passageIndex: passageIndex + 1, chunkIndex: 0 } : null;
}
