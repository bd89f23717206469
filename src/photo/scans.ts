import type { Schemas } from "../api/types";
import type { SpeechContent } from "../audio/audioArbiter";

export type PhotoScan = Schemas["PhotoScan"];
export type PhotoBlock = Schemas["PhotoBlock"];

/** Whether the server is still working on `scan`. */
export function isScanPending(scan: PhotoScan): boolean {
  return scan.status === "recognizing" || scan.status === "translating";
}

/** Blocks are translated in reading order, so this is also the index of the first untranslated block. */
export function countTranslatedBlocks(scan: PhotoScan): number {
  return scan.blocks.filter((block) => block.translated !== null).length;
}

/** Returns null when the block at `blockIndex` does not exist or is not translated yet. */
export function getSpokenBlock(scan: PhotoScan, blockIndex: number): SpeechContent | null {
  const block = scan.blocks[blockIndex];
  if (!block || block.translated === null) return null;
  return { text: block.translated, language: scan.targetLang, idiomNote: block.idiomNote };
}

/** The text to copy or share. An untranslated block keeps its original text. */
export function formatScanText(scan: PhotoScan): string {
  return scan.blocks
    .flatMap((block) => [block.translated ?? block.text, block.idiomNote])
    .filter(Boolean)
    .join("\n");
}
