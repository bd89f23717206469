import { normalizeSpeech, normalizeWithoutAccents } from "./normalizeSpeech";

/** In a phrase, `*` stands for any ending of a word. */
export type SpokenOption<Value> = { value: Value; phrases: string[] };
type Normalizer = (text: string) => string;

const MAX_ENDING_LENGTH = 5;
const MAX_CONSECUTIVE_IGNORED_WORDS = 6;

/** Returns the option of which `text` is a whole phrase, apart from `ignoredWords`. Null when none or several are. */
export function matchOption<Value>(text: string, options: SpokenOption<Value>[], ignoredWords: string[]): Value | null {
  // Accents count first, because they alone separate some words, such as Vietnamese "dừng" (stop) and "đúng" (yes).
  for (const normalize of [normalizeSpeech, normalizeWithoutAccents]) {
    const normalizedText = normalize(text);
    const ignoredPattern = `${buildPattern(ignoredWords, "", normalize)}{0,${MAX_CONSECUTIVE_IGNORED_WORDS}}`;
    const [match, ...otherMatches] = options.filter(({ phrases }) => {
      const phrasePattern = buildPattern(phrases, ignoredPattern, normalize);
      return new RegExp(`^${ignoredPattern}${phrasePattern}${ignoredPattern}$`).test(normalizedText);
    });
    if (match) return otherMatches.length === 0 ? match.value : null;
  }
  return null;
}

/** Ignores word boundaries, so it only selects candidates for `matchOption`. */
export function containsPhrase(text: string, phrases: string[]): boolean {
  return new RegExp(buildPattern(phrases, "", normalizeWithoutAccents)).test(normalizeWithoutAccents(text));
}

// Normalized words hold only letters and digits, so they need no escaping.
function buildPattern(phrases: string[], wordSeparator: string, normalize: Normalizer): string {
  const alternatives = phrases.filter(normalize).map((phrase) =>
    phrase
      .split(/\s+/)
      .filter(normalize)
      .map((word) => word.split("*").map(normalize).join(`.{0,${MAX_ENDING_LENGTH}}`))
      .join(wordSeparator),
  );
  const unmatchablePattern = "(?!)";
  return `(?:${[...new Set(alternatives)].join("|") || unmatchablePattern})`;
}
