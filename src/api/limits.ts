export const REQUEST_TIMEOUT_MS = 15_000;
export const CODE_LENGTH = 6;
export const MAX_DISPLAY_NAME_LENGTH = 40;
export const MAX_TEXT_LENGTH = 2000;
export const MIN_SPEECH_RATE = 0.5;
export const MAX_SPEECH_RATE = 2;

/** Counts as the server does: code points after NFC normalisation, without surrounding white space. */
export function countCharacters(text: string): number {
  return [...text.normalize("NFC").trim()].length;
}

export function isValidLength(text: string, maxLength: number): boolean {
  const characterCount = countCharacters(text);
  return characterCount > 0 && characterCount <= maxLength;
}
