import type { LangCode } from "../../api/types";
import { getTranslator } from "../../i18n/i18n";
import { LANG_CODES, NATIVE_LANGUAGE_NAMES } from "../../i18n/languages";
import { containsPhrase, matchOption } from "./matchOption";
import { type Command, COMMANDS, getVocabulary, splitPhrases, type Vocabulary } from "./vocabulary";

const COMMANDS_WITH_LANGUAGE = ["translate", "conversation", "listen"] as const;

/** `language` is the target of "translate", the only command that also takes a `sourceLanguage`. */
type NamedLanguages = { language?: LangCode; sourceLanguage?: LangCode };
type CommandWithLanguage = NamedLanguages & { command: (typeof COMMANDS_WITH_LANGUAGE)[number] };

/** Reads one phrase list in `homeLanguage` and in English. */
function listPhrases(homeLanguage: LangCode, selectList: (vocabulary: Vocabulary) => string | undefined): string[] {
  return [getVocabulary(homeLanguage), getVocabulary("en")].flatMap((vocabulary) =>
    splitPhrases(selectList(vocabulary) ?? ""),
  );
}

function listIgnoredWords(homeLanguage: LangCode, extraList?: "languageWords" | "roomWords"): string[] {
  return [
    ...listPhrases(homeLanguage, (vocabulary) => vocabulary.ignoredWords),
    ...listPhrases(homeLanguage, (vocabulary) => extraList && vocabulary[extraList]),
  ];
}

function listLanguageNames(homeLanguage: LangCode, language: LangCode): string[] {
  return [
    getTranslator(homeLanguage)(`languages.${language}`),
    NATIVE_LANGUAGE_NAMES[language],
    ...listPhrases(homeLanguage, (vocabulary) => vocabulary.languages[language]),
  ];
}

function listSourcePhrases(homeLanguage: LangCode, language: LangCode): string[] {
  const names = listLanguageNames(homeLanguage, language);
  const templates = listPhrases(homeLanguage, (vocabulary) => vocabulary.sourceLanguage);
  return templates.flatMap((template) => names.map((name) => template.replace("{{language}}", name)));
}

function listCommandPhrases(homeLanguage: LangCode, command: Command): string[] {
  return listPhrases(homeLanguage, (vocabulary) => vocabulary.commands[command]);
}

function matchAmongCommands<Candidate extends Command>(
  text: string,
  homeLanguage: LangCode,
  candidates: readonly Candidate[],
  ignoredWords: string[],
): Candidate | null {
  const options = candidates.map((value) => ({ value, phrases: listCommandPhrases(homeLanguage, value) }));
  return matchOption(text, options, ignoredWords);
}

export function matchCommand(text: string, homeLanguage: LangCode): Command | null {
  return (
    matchBareCommand(text, homeLanguage) ??
    matchAmongCommands(text, homeLanguage, COMMANDS, listIgnoredWords(homeLanguage))
  );
}

/** Matches a phrase that has no polite word around it. */
export function matchBareCommand(text: string, homeLanguage: LangCode): Command | null {
  return matchAmongCommands(text, homeLanguage, COMMANDS, []);
}

/** Also matches answers that agree with each other, such as "Yes, send it" and "No, not now". */
export function matchAnswer(text: string, homeLanguage: LangCode): Command | null {
  function matchCommandIgnoringAnswer(ignoredAnswer: Command, candidates: Command[]): Command | null {
    const ignoredWords = [...listIgnoredWords(homeLanguage), ...listCommandPhrases(homeLanguage, ignoredAnswer)];
    return matchAmongCommands(text, homeLanguage, candidates, ignoredWords);
  }

  const command = matchCommand(text, homeLanguage) ?? matchCommandIgnoringAnswer("no", ["no"]);
  if (command) return command;

  // "no" can negate a verb, and without accents Vietnamese "đừng" (don't) equals "đúng" (yes).
  const affirmativeCommands = COMMANDS.filter((candidate) => candidate !== "no");
  const isNegated = matchCommandIgnoringAnswer("no", affirmativeCommands) !== null;
  return isNegated ? null : matchCommandIgnoringAnswer("yes", affirmativeCommands);
}

/** Matches "conversation in German" and "translate from German to French", in any word order. */
export function matchCommandWithLanguage(text: string, homeLanguage: LangCode): CommandWithLanguage | null {
  // A short name can occur inside another word, so a language counts only if `text` does not match without it.
  if (matchCommandIgnoringLanguages(text, homeLanguage, {})) return null;

  for (const namedLanguages of listLanguageCandidates(text, homeLanguage)) {
    const match = matchCommandIgnoringLanguages(text, homeLanguage, namedLanguages);
    if (match) return match;
  }
  return null;
}

function listNamedLanguages(text: string, homeLanguage: LangCode): LangCode[] {
  return LANG_CODES.filter((language) => containsPhrase(text, listLanguageNames(homeLanguage, language)));
}

/** A lone source comes first, because `languageWords` can include the word for "from". */
function listLanguageCandidates(text: string, homeLanguage: LangCode): NamedLanguages[] {
  const languages = listNamedLanguages(text, homeLanguage);
  const sources = languages.filter((language) => containsPhrase(text, listSourcePhrases(homeLanguage, language)));
  const pairs = sources.flatMap((sourceLanguage) => languages.map((language) => ({ sourceLanguage, language })));
  return [
    ...sources.map((sourceLanguage) => ({ sourceLanguage })),
    ...languages.map((language) => ({ language })),
    ...pairs.filter(({ sourceLanguage, language }) => sourceLanguage !== language),
  ];
}

function matchCommandIgnoringLanguages(
  text: string,
  homeLanguage: LangCode,
  { language, sourceLanguage }: NamedLanguages,
): CommandWithLanguage | null {
  const candidates = sourceLanguage ? (["translate"] as const) : COMMANDS_WITH_LANGUAGE;
  const command = matchAmongCommands(text, homeLanguage, candidates, [
    ...listIgnoredWords(homeLanguage, "languageWords"),
    ...(language ? listLanguageNames(homeLanguage, language) : []),
    ...(sourceLanguage ? listSourcePhrases(homeLanguage, sourceLanguage) : []),
  ]);
  return command && { command, language, sourceLanguage };
}

export function matchLanguage(text: string, homeLanguage: LangCode): LangCode | null {
  const options = listNamedLanguages(text, homeLanguage).map((value) => ({
    value,
    phrases: [...listLanguageNames(homeLanguage, value), ...listSourcePhrases(homeLanguage, value)],
  }));
  const language = matchOption(text, options, listIgnoredWords(homeLanguage, "languageWords"));
  return language ?? matchCommandWithLanguage(text, homeLanguage)?.language ?? null;
}

/** Matches a room's whole name, else its number in `rooms` counted from 1, else a word that only its name has. */
export function matchRoom<Room extends { name: string }>(
  text: string,
  homeLanguage: LangCode,
  rooms: Room[],
): Room | null {
  const ignoredWords = listIgnoredWords(homeLanguage, "roomWords");

  function matchPhrases(getPhrases: (name: string, index: number) => string[]): Room | null {
    const options = rooms.map((value, index) => ({ value, phrases: getPhrases(value.name.replace(/\*/g, ""), index) }));
    return matchOption(text, options, ignoredWords);
  }

  return (
    matchPhrases((name) => [name]) ??
    matchPhrases((_, index) => [
      String(index + 1),
      ...listPhrases(homeLanguage, (vocabulary) => Object.values(vocabulary.numbers)[index]),
    ]) ??
    matchPhrases((name) => name.split(/\s+/))
  );
}
