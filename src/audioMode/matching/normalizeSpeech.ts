import { removeAccents } from "../../i18n/removeAccents";

/** U+02BC, the Ukrainian apostrophe, is a letter in Unicode. */
const SPACE_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]|\u02bc/gu;

/** Drops case, punctuation and spaces, so that scripts with and without spaces compare alike. */
export function normalizeSpeech(text: string): string {
  return text.normalize("NFKC").replace(/İ/g, "i").toLowerCase().replace(SPACE_AND_PUNCTUATION, "");
}

export function normalizeWithoutAccents(text: string): string {
  return removeAccents(normalizeSpeech(text));
}
