import { CATALOG_LOADERS } from "../../i18n/catalogs";
import { matchCommand, matchCommandWithLanguage, matchLanguage, matchRoom } from "./matchSpeech";

afterEach(() => jest.restoreAllMocks());

it("ignores case, punctuation and polite words", () => {
  expect(matchCommand("Read the document, please.", "en")).toBe("readDocument");
});

it("does not match a sentence that contains a command", () => {
  expect(matchCommand("I can't read the document you sent", "en")).toBeNull();
});

it.each([
  ["Please translate to German.", "translate", "to", "German"],
  ["Übersetze auf Deutsch", "übersetze", "auf", "deutsch*"],
  ["Ins Deutsche übersetzen", "übersetzen", "ins", "deutsch*"],
  ["Przetłumacz na niemiecki", "przetłumacz", "na", "niemieck*"],
  ["Fordítsd németre", "fordítsd", "nyelvre", "német*"],
  ["Almancaya çevir", "çevir", "diline", "Almanca*"],
  ["翻譯成德文", "翻译，翻譯", "成", "德语、德文"],
  ["ドイツ語に翻訳して", "翻訳して", "に", "ドイツ語"],
])("finds the language in %s", (text, translate, languageWords, de) => {
  const catalog = JSON.parse(JSON.stringify(CATALOG_LOADERS.en()));
  const { vocabulary } = catalog.audioMode;
  Object.assign(vocabulary.commands, { translate });
  Object.assign(vocabulary, { languageWords, languages: { ...vocabulary.languages, de } });
  jest.spyOn(CATALOG_LOADERS, "en").mockReturnValue(catalog);

  expect(matchCommandWithLanguage(text, "en")).toEqual({ command: "translate", language: "de" });
});

it.each(["translate to Klingon", "translate to", "translate German to French"])("finds no language in “%s”", (text) => {
  expect(matchCommandWithLanguage(text, "en")).toBeNull();
});

it.each(["German.", "into German please", "Deutsch", "translate to German"])("takes “%s” as German", (text) => {
  expect(matchLanguage(text, "en")).toBe("de");
});

it.each([
  ["Night shift.", "Night shift"],
  ["open room number two", "Day shift"],
  ["3", "Kowalski family 🎉"],
  ["family", "Kowalski family 🎉"],
  ["C++ (a*)", "C++ (a*)"],
  ["shift", undefined],
  ["five", undefined],
])("resolves “%s” to the room %s", (text, expectedName) => {
  const rooms = ["Night shift", "Day shift", "Kowalski family 🎉", "C++ (a*)"].map((name) => ({ name }));

  expect(matchRoom(text, "en", rooms)?.name).toBe(expectedName);
});
