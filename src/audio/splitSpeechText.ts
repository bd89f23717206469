export const MAX_SPEECH_CHUNK_LENGTH = 400;

const UP_TO_LAST_SENTENCE_END = /^.*(?:[.!?։…]\s|[。！？\n])/s;
const UP_TO_LAST_WORD_END = /^.*[\s、，]/s;

/** Splits `text` after whole sentences, because Android's speech engine drops long text without a callback. */
export function splitSpeechText(text: string): string[] {
  const codePoints = [...text];
  if (codePoints.length <= MAX_SPEECH_CHUNK_LENGTH) return text.trim() ? [text] : [];

  const prefix = codePoints.slice(0, MAX_SPEECH_CHUNK_LENGTH).join("");
  const chunk = UP_TO_LAST_SENTENCE_END.exec(prefix)?.[0] ?? UP_TO_LAST_WORD_END.exec(prefix)?.[0] ?? prefix;
  return [...splitSpeechText(chunk), ...splitSpeechText(text.slice(chunk.length))];
}
