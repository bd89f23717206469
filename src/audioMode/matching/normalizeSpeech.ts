/** U+02BC, the Ukrainian apostrophe, is a letter in Unicode. */
const SPACE_AND_PUNCTUATION = /[^\p{L}\p{M}\p{N}]|\u02bc/gu;
/** Only Latin and Cyrillic accents: Japanese voicing marks and Thai vowels distinguish words. */
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that NFD does not decompose. */
const BASE_LETTERS: Record<string, string> = { ı: "i", đ: "d", ł: "l", ß: "ss", œ: "oe" };

/** Drops case, punctuation and spaces, so that scripts with and without spaces compare alike. */
export function normalizeSpeech(text: string): string {
  return text.normalize("NFKC").replace(/İ/g, "i").toLowerCase().replace(SPACE_AND_PUNCTUATION, "");
}

export function normalizeWithoutAccents(text: string): string {
  const letters = [...normalizeSpeech(text).normalize("NFD").replace(ACCENTS, "").normalize("NFC")];
  return letters.map((letter) => BASE_LETTERS[letter] ?? letter).join("");
}
