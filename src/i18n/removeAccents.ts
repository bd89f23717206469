/** Only Latin and Cyrillic accents: Japanese voicing marks and Thai vowels distinguish words. */
const ACCENTS = /[\u0300-\u036f]/g;
/** Letters that NFD does not decompose. */
const BASE_LETTERS: Record<string, string> = { ı: "i", đ: "d", ł: "l", ß: "ss", œ: "oe" };

export function removeAccents(lowercaseText: string): string {
  const letters = [...lowercaseText.normalize("NFD").replace(ACCENTS, "").normalize("NFC")];
  return letters.map((letter) => BASE_LETTERS[letter] ?? letter).join("");
}
