import { LANG_CODES } from "../../i18n/languages";
import { buildPrompt } from "../dialogue/speaking";
import { matchCommand, matchCommandWithLanguage, matchLanguage, matchRoom } from "./matchSpeech";
import { normalizeSpeech } from "./normalizeSpeech";
import { COMMANDS, CONTROL_COMMANDS, getCommandNames, getVocabulary, splitPhrases, TASK_COMMANDS } from "./vocabulary";

function listEntries(phraseLists) {
  return Object.entries(phraseLists).flatMap(([key, list]) => splitPhrases(list).map((phrase) => ({ key, phrase })));
}

describe.each(LANG_CODES)("the %s vocabulary", (language) => {
  const { commands, ignoredWords, languages, numbers } = getVocabulary(language);
  const commandNames = getCommandNames(language);

  it("has a phrase for every command", () => {
    expect(COMMANDS.filter((command) => !commandNames[command])).toEqual([]);
  });

  it("matches every phrase, and every English one, to its own command", () => {
    const entries = [...listEntries(commands), ...listEntries(getVocabulary("en").commands)];

    expect(entries.filter(({ key, phrase }) => matchCommand(phrase, language) !== key)).toEqual([]);
  });

  it("shares no phrase between two commands, English ones included", () => {
    const entries = [...listEntries(commands), ...listEntries(getVocabulary("en").commands)];
    const commandByPhrase = new Map(entries.map(({ key, phrase }) => [normalizeSpeech(phrase), key]));

    expect(entries.filter(({ key, phrase }) => commandByPhrase.get(normalizeSpeech(phrase)) !== key)).toEqual([]);
  });

  it("matches every command that has its first polite word on both sides", () => {
    const [politeWord] = splitPhrases(ignoredWords);
    const matches = COMMANDS.map((command) =>
      matchCommand(`${politeWord} ${commandNames[command]} ${politeWord}`, language),
    );

    expect(matches).toEqual(COMMANDS);
  });

  it("names every command in the greeting or in help, in words that match it", () => {
    const help = ["audioMode.greeting", "audioMode.help.commands", "audioMode.help.controls"]
      .map((key) => buildPrompt(language, key).text)
      .join();
    const namedPhrases = Object.values(commandNames).filter((name) => help.includes(name) && !name.includes("*"));

    expect(namedPhrases.map((phrase) => matchCommand(phrase, language))).toEqual(
      expect.arrayContaining([...TASK_COMMANDS, ...CONTROL_COMMANDS]),
    );
  });

  it("matches every name of a language", () => {
    expect(listEntries(languages).filter(({ key, phrase }) => matchLanguage(phrase, language) !== key)).toEqual([]);
  });

  it("matches a command that names a language", () => {
    const text = `${commandNames.translate} ${splitPhrases(languages.de)[0]}`;

    expect(matchCommandWithLanguage(text, language)).toEqual({ command: "translate", language: "de" });
  });

  it("matches every number", () => {
    const rooms = Object.keys(numbers).map((key) => ({ key, name: "" }));

    expect(listEntries(numbers).filter(({ key, phrase }) => matchRoom(phrase, language, rooms)?.key !== key)).toEqual(
      [],
    );
  });
});
