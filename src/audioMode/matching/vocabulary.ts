import type { LangCode } from "../../api/types";
import { type Catalog, CATALOG_LOADERS } from "../../i18n/catalogs";

export type Vocabulary = Catalog["audioMode"]["vocabulary"];
export type Command = keyof Vocabulary["commands"];

/** Commands that start a dialogue from the main prompt. */
export const TASK_COMMANDS = [
  "translate",
  "conversation",
  "readDocument",
  "rooms",
  "readNewMessages",
  "reply",
  "listen",
  "joinRoom",
  "createRoom",
] as const;
/** Commands that work at any prompt. */
export const CONTROL_COMMANDS = ["repeat", "stop", "faster", "slower", "help", "exit"] as const;
const ANSWER_COMMANDS = ["yes", "no", "continue", "next", "previous", "send", "save"] as const;
export const COMMANDS: Command[] = [...TASK_COMMANDS, ...CONTROL_COMMANDS, ...ANSWER_COMMANDS];

export type TaskCommand = (typeof TASK_COMMANDS)[number];
export type ControlCommand = (typeof CONTROL_COMMANDS)[number];

export function isOneOf<Member extends Command>(
  command: Command | null,
  members: readonly Member[],
): command is Member {
  return members.some((member) => member === command);
}

export function getVocabulary(language: LangCode): Vocabulary {
  return CATALOG_LOADERS[language]().audioMode.vocabulary;
}

export function splitPhrases(phraseList: string): string[] {
  return phraseList
    .split(/[,，、]/)
    .map((phrase) => phrase.trim())
    .filter(Boolean);
}

/** Each command's first phrase. Prompts name a command through a placeholder, so that what they teach always matches. */
export function getCommandNames(language: LangCode): Record<string, string | undefined> {
  const { commands } = getVocabulary(language);
  return Object.fromEntries(COMMANDS.map((command) => [command, splitPhrases(commands[command])[0]]));
}
