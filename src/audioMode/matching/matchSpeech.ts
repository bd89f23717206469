import type { LangCode } from "../../api/types";
import { getTranslator } from "../../i18n/i18n";
import { LANG_CODES, NATIVE_LANGUAGE_NAMES } from "../../i18n/languages";
import { matchOption } from "./matchOption";
import { type Command, COMMANDS, getVocabulary, splitPhrases, type Vocabulary } from "./vocabulary";

const COMMANDS_WITH_LANGUAGE = ["translate", "conversation", "listen"] as const;

export type CommandWithLanguage = { command: (typeof COMMANDS_WITH_LANGUAGE)[number]; language: LangCode };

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

function matchAmongCommands<Candidate extends Command>(
  text: string,
  homeLanguage: LangCode,
  candidates: readonly Candidate[],
  ignoredWords: string[],
): Candidate | null {
  const options = candidates.map((value) => ({
    value,
    phrases: listPhrases(homeLanguage, (vocabulary) => vocabulary.commands[value]),
  }));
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

/** Matches "translate to German", in any word order. */
export function matchCommandWithLanguage(text: string, homeLanguage: LangCode): CommandWithLanguage | null {
  const ignoredWords = listIgnoredWords(homeLanguage, "languageWords");
  const [match, ...otherMatches] = LANG_CODES.flatMap((language) => {
    const otherWords = [...ignoredWords, ...listLanguageNames(homeLanguage, language)];
    const command = matchAmongCommands(text, homeLanguage, COMMANDS_WITH_LANGUAGE, otherWords);
    return command ? [{ command, language }] : [];
  });
  return match && otherMatches.length === 0 ? match : null;
}

export function matchLanguage(text: string, homeLanguage: LangCode): LangCode | null {
  const options = LANG_CODES.map((value) => ({ value, phrases: listLanguageNames(homeLanguage, value) }));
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
