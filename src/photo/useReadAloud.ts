import { useEffect, useState } from "react";
import type { SpeechContent } from "../audio/audioArbiter";
import { splitSpeechText } from "../audio/splitSpeechText";
import { useSpeech } from "../audio/useSpeech";
import { getSpokenBlock, isScanPending, type PhotoScan } from "./scans";

type ReadingMode = "toEnd" | "singleBlock";
/** A long block is spoken in chunks, so that a pause does not return to its beginning. */
type Playback = { mode: ReadingMode | "paused"; blockIndex: number; chunkIndex: number };

export type ReadAloud = {
  /** The block that is being read or is paused, or null. */
  blockIndex: number | null;
  isReading: boolean;
  startReading: (blockIndex: number, mode?: ReadingMode) => void;
  pauseReading: () => void;
  resumeReading: () => void;
};

/** Reads the blocks of `scan` in order. At a block that is not translated yet, it waits for the translation. */
export function useReadAloud(scan: PhotoScan): ReadAloud {
  const { startSpeaking, stopSpeaking } = useSpeech();
  const [playback, setPlayback] = useState<Playback | null>(null);
  const { text, language, idiomNote, isLastChunk } = (playback && getSpokenChunk(scan, playback)) ?? {};
  const blockCount = scan.blocks.length;

  useEffect(() => {
    if (!playback || playback.mode === "paused" || text === undefined || !language) return;
    let isCurrent = true;
    void startSpeaking({ text, language, idiomNote }).then((outcome) => {
      if (!isCurrent) return;
      if (outcome !== "completed") setPlayback({ ...playback, mode: "paused" });
      else if (!isLastChunk) setPlayback({ ...playback, chunkIndex: playback.chunkIndex + 1 });
      else setPlayback(advanceBlock(playback, blockCount));
    });
    return () => {
      isCurrent = false;
      stopSpeaking();
    };
  }, [playback, text, language, idiomNote, isLastChunk, blockCount, startSpeaking, stopSpeaking]);

  return {
    blockIndex: playback?.blockIndex ?? null,
    isReading: playback !== null && playback.mode !== "paused" && (text !== undefined || isScanPending(scan)),
    startReading: (blockIndex, mode = "toEnd") => setPlayback({ mode, blockIndex, chunkIndex: 0 }),
    pauseReading: () => setPlayback(playback && { ...playback, mode: "paused" }),
    resumeReading: () => setPlayback({ blockIndex: 0, chunkIndex: 0, ...playback, mode: "toEnd" }),
  };
}

function getSpokenChunk(scan: PhotoScan, playback: Playback): (SpeechContent & { isLastChunk: boolean }) | null {
  const content = getSpokenBlock(scan, playback.blockIndex);
  if (!content) return null;
  const [text = "", ...laterChunks] = splitSpeechText(content.text).slice(playback.chunkIndex);
  const isLastChunk = laterChunks.length === 0;
  return { ...content, text, idiomNote: isLastChunk ? content.idiomNote : null, isLastChunk };
}

function advanceBlock({ mode, blockIndex }: Playback, blockCount: number): Playback | null {
  const hasNextBlock = mode === "toEnd" && blockIndex + 1 < blockCount;
  return hasNextBlock ? { mode, blockIndex: blockIndex + 1, chunkIndex: 0 } : null;
}
