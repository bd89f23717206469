import type { Dialogue, Passage } from "./dialogue";
import { StopRequestedError } from "./errors";
import { askChoice } from "./questions";
import { speakResult } from "./speaking";

/** A paragraph or a message. */
export type ReadingItem = { passages: Passage[]; onSpoken?: () => void };

const INDEX_OFFSETS = { yes: 0, continue: 0, next: 1, previous: -1 };

/** Reads items from index 0 until `loadItem` gives none. A tap pauses and asks how to go on. */
export async function readItems(
  dialogue: Dialogue,
  loadItem: (index: number) => Promise<ReadingItem | undefined>,
): Promise<void> {
  const passagesByIndex: Passage[][] = [];
  let index = 0;
  for (let item = await loadItem(index); item; item = await loadItem(index)) {
    passagesByIndex[index] = item.passages;
    const outcome = await speakResult(dialogue, item.passages);
    if (outcome === "completed") item.onSpoken?.();
    const indexOffset = outcome === "completed" || outcome === "displayed" ? 1 : await askIndexOffset(dialogue);
    index = Math.max(0, index + indexOffset);
  }
  if (passagesByIndex.length > 0) dialogue.lastPassages = passagesByIndex.flat();
}

async function askIndexOffset(dialogue: Dialogue): Promise<number> {
  const question = { prompt: "audioMode.continueOrStop", help: "audioMode.help.reading" } as const;
  const choice = await askChoice(dialogue, question, ["yes", "no", "continue", "next", "previous"]);
  if (choice === "no") throw new StopRequestedError();
  return INDEX_OFFSETS[choice];
}
