import { matchAnswer, matchCommand, matchCommandWithLanguage, matchLanguage, matchRoom } from "./matchSpeech";

it("ignores case, punctuation and polite words", () => {
  expect(matchCommand("Read the document, please.", "en")).toBe("readDocument");
});

it("does not match a sentence that contains a command", () => {
  expect(matchCommand("I can't read the document you sent", "en")).toBeNull();
});

it.each(["帮助", "幫助"])("takes %s as help", (text) => {
  expect(matchCommand(text, "zh")).toBe("help");
});

it.each([
  ["en", "Yes, send it.", "send"],
  ["en", "Yeah, sure.", "yes"],
  ["en", "Okay, go on please.", "continue"],
  ["en", "No, don't send it.", "no"],
  ["nl", "Prima, verstuur.", "send"],
  ["de", "Nein, lieber nicht.", "no"],
  ["zh", "对，发出去。", "send"],
])("combines the %s answers in “%s”", (homeLanguage, text, expectedAnswer) => {
  expect(matchAnswer(text, homeLanguage)).toBe(expectedAnswer);
});

it.each([
  ["en", "Yes, no."],
  ["en", "No, send it."],
  ["es", "No enviar."],
  ["vi", "Đừng gởi."],
  ["zh", "不要停"],
])("does not guess at the contradictory or negated %s answer “%s”", (homeLanguage, text) => {
  expect(matchAnswer(text, homeLanguage)).toBeNull();
});

it.each([
  ["en", "Please translate to German."],
  ["de", "Übersetze auf Deutsch"],
  ["de", "Ins Deutsche übersetzen"],
  ["pl", "Przetłumacz na niemiecki"],
  ["hu", "Fordítsd németre"],
  ["tr", "Almancaya çevir"],
  ["vi", "Dịch sang tiếng Đức"],
  ["zh", "翻譯成德文"],
  ["ja", "ドイツ語に翻訳して"],
])("finds the target in the %s command “%s”", (homeLanguage, text) => {
  expect(matchCommandWithLanguage(text, homeLanguage)).toEqual({ command: "translate", language: "de" });
});

it.each([
  ["en", "Translate from German"],
  ["es", "Traduce del alemán"],
  ["ru", "Переведи с немецкого"],
  ["vi", "Dịch từ tiếng Đức"],
  ["ja", "ドイツ語から翻訳して"],
])("finds the source in the %s command “%s”", (homeLanguage, text) => {
  expect(matchCommandWithLanguage(text, homeLanguage)).toEqual({ command: "translate", sourceLanguage: "de" });
});

it.each([
  ["en", "Translate from German to French."],
  ["en", "Translate to French from German."],
  ["bg", "Преведи от немски на френски"],
  ["ca", "Tradueix de l'alemany al francès"],
  ["de", "Übersetze aus dem Deutschen ins Französische"],
  ["es", "Traduce del alemán al francés"],
  ["fr", "Traduis de l'allemand vers le français"],
  ["hu", "Fordíts németről franciára"],
  ["hy", "Թարգմանիր գերմաներենից ֆրանսերեն"],
  ["id", "Terjemahkan dari bahasa Jerman ke bahasa Prancis"],
  ["it", "Traduci dal tedesco al francese"],
  ["ja", "ドイツ語からフランス語に翻訳して"],
  ["ko", "독일어에서 프랑스어로 번역해 줘"],
  ["lv", "Tulko no vācu valodas uz franču valodu"],
  ["nl", "Vertaal van het Duits naar het Frans"],
  ["pl", "Przetłumacz z niemieckiego na francuski"],
  ["pt", "Traduz do alemão para o francês"],
  ["ro", "Tradu din germană în franceză"],
  ["ru", "Переведи с немецкого на французский"],
  ["th", "แปลจากภาษาเยอรมันเป็นภาษาฝรั่งเศส"],
  ["tr", "Almancadan Fransızcaya çevir"],
  ["uk", "Переклади з німецької на французьку"],
  ["vi", "Dịch từ tiếng Đức sang tiếng Pháp"],
  ["zh", "把德语翻译成法语"],
])("finds the source and the target in the %s command “%s”", (homeLanguage, text) => {
  expect(matchCommandWithLanguage(text, homeLanguage)).toEqual({
    command: "translate",
    sourceLanguage: "de",
    language: "fr",
  });
});

it.each(["translate to Klingon", "translate to", "translate German to French", "translate from German to German"])(
  "finds no language in “%s”",
  (text) => {
    expect(matchCommandWithLanguage(text, "en")).toBeNull();
  },
);

it.each(["German.", "into German please", "from German", "Deutsch", "translate to German"])(
  "takes “%s” as German",
  (text) => {
    expect(matchLanguage(text, "en")).toBe("de");
  },
);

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
